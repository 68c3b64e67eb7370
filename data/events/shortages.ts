import {
  type Availability,
  type AvailabilityLookup,
  createAvailabilityLookup,
  type StockIndex,
} from '../availability';
import type { RecordMap } from '../records';
import type { Item, KitEntry, RentalEvent } from '../schema';
import { isUpcoming } from './status';

export interface Shortage {
  itemName: string;
  qty: number;
}

/** Looks up what is free on the event's dates, ignoring its own lines. */
export function createEventAvailabilityLookup(
  stock: StockIndex,
  { id, startDate, endDate }: RentalEvent,
): AvailabilityLookup {
  return createAvailabilityLookup(stock, {
    startDate,
    endDate,
    excludedEventId: id,
  });
}

/** `availability` must exclude the line's own event. */
export function getLineShortageQty(
  qty: number,
  availability: Availability,
): number {
  return Math.max(0, qty - availability.freeQty);
}

/** Returns the items of which `entries` need more than is free. */
export function listEntryShortages(
  entries: readonly KitEntry[],
  lookUpAvailability: AvailabilityLookup,
  itemsById: RecordMap<Item>,
): Shortage[] {
  return entries.flatMap(entry => {
    const item = itemsById[entry.itemId];
    const qty = item
      ? getLineShortageQty(entry.qty, lookUpAvailability(item))
      : 0;
    return item && qty > 0 ? [{ itemName: item.name, qty }] : [];
  });
}

/** A delivered event holds its units, so only an upcoming one can be short. */
export function listShortages(
  event: RentalEvent,
  stock: StockIndex,
  itemsById: RecordMap<Item>,
): Shortage[] {
  return isUpcoming(event)
    ? listEntryShortages(
        event.lines,
        createEventAvailabilityLookup(stock, event),
        itemsById,
      )
    : [];
}

/** Only the raise that starts a shortage needs confirmation. */
export function isEnteringShortage(
  currentQty: number,
  newQty: number,
  availability: Availability,
): boolean {
  return (
    getLineShortageQty(currentQty, availability) === 0 &&
    getLineShortageQty(newQty, availability) > 0
  );
}
