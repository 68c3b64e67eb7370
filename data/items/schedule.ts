import {
  type Availability,
  createAvailabilityLookup,
  type StockIndex,
} from '../availability';
import { addDaysToDate, compareDates } from '../dates';
import type { RecordMap } from '../records';
import type { EventLine, Item, RentalEvent } from '../schema';

/** One item's line on one event. */
export interface ItemBooking {
  event: RentalEvent;
  line: EventLine;
}

/** Returns the lines that hold `itemId`, ordered by start date, earliest first. */
export function listItemBookings(
  eventsById: RecordMap<RentalEvent>,
  itemId: string,
): ItemBooking[] {
  const bookings: ItemBooking[] = [];
  for (const event of Object.values(eventsById)) {
    const line = event.lines.find(candidate => candidate.itemId === itemId);
    if (line) {
      bookings.push({ event, line });
    }
  }
  return bookings.sort((first, second) =>
    compareDates(first.event.startDate, second.event.startDate),
  );
}

export interface DayAvailability extends Availability {
  date: string;
}

export function listDailyAvailability(
  item: Item,
  stock: StockIndex,
  startDate: string,
  dayCount: number,
): DayAvailability[] {
  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const date = addDaysToDate(startDate, dayIndex);
    const range = { startDate: date, endDate: date };
    return { date, ...createAvailabilityLookup(stock, range)(item) };
  });
}
