import {
  addDaysToDate,
  compareDates,
  type DateRange,
  getEarlierDate,
  getLaterDate,
} from './dates';
import { getReservedQty } from './events/counts';
import { isOut, isOverdue } from './events/status';
import type { RecordMap } from './records';
import type { RentalEvent } from './schema';

/** Units of one item that one event holds on each day of a range. */
export interface Reservation extends DateRange {
  eventId: string;
  qty: number;
  isOverdue: boolean;
}

export interface ReservationOptions {
  today: string;
  turnaroundDays: number;
}

function getReservedRange(
  event: RentalEvent,
  { today, turnaroundDays }: ReservationOptions,
): DateRange {
  // Delivered units are absent from storage today, whatever the event's dates.
  const { startDate, endDate } = isOut(event)
    ? {
        startDate: getEarlierDate(event.startDate, today),
        endDate: getLaterDate(event.endDate, today),
      }
    : event;
  return { startDate, endDate: addDaysToDate(endDate, turnaroundDays) };
}

/** Each item's reservations are ordered by the event's start date. */
export function groupReservationsByItemId(
  events: readonly RentalEvent[],
  options: ReservationOptions,
): Map<string, Reservation[]> {
  const openEvents = events
    .filter(event => event.status !== 'closed')
    .sort((first, second) => compareDates(first.startDate, second.startDate));

  const reservationsByItemId = new Map<string, Reservation[]>();
  for (const event of openEvents) {
    const { startDate, endDate } = getReservedRange(event, options);
    for (const line of event.lines) {
      const qty = getReservedQty(line);
      if (qty > 0) {
        const reservations = reservationsByItemId.get(line.itemId) ?? [];
        reservations.push({
          eventId: event.id,
          startDate,
          endDate,
          qty,
          isOverdue: isOverdue(event, options.today),
        });
        reservationsByItemId.set(line.itemId, reservations);
      }
    }
  }
  return reservationsByItemId;
}

export interface BusiestDay {
  date: string;
  reservedQty: number;
}

/** Returns the earliest day with the highest reserved quantity. */
export function findBusiestDay(
  reservations: readonly Reservation[],
): BusiestDay | undefined {
  const boundaries = [
    ...reservations.map(({ startDate, qty }) => ({
      date: startDate,
      qtyChange: qty,
    })),
    ...reservations.map(({ endDate, qty }) => ({
      date: endDate,
      qtyChange: -qty,
    })),
  ];
  // End dates are inclusive, so on one date the starts are applied first.
  boundaries.sort(
    (first, second) =>
      compareDates(first.date, second.date) ||
      second.qtyChange - first.qtyChange,
  );

  let busiestDay: BusiestDay | undefined;
  let reservedQty = 0;
  for (const { date, qtyChange } of boundaries) {
    reservedQty += qtyChange;
    if (reservedQty > (busiestDay?.reservedQty ?? 0)) {
      busiestDay = { date, reservedQty };
    }
  }
  return busiestDay;
}

function haveSameEventReservations(
  first: RentalEvent,
  second: RentalEvent | undefined,
): boolean {
  return (
    first === second ||
    (first.status === second?.status &&
      first.startDate === second.startDate &&
      first.endDate === second.endDate &&
      first.lines.length === second.lines.length &&
      first.lines.every((line, index) => {
        const otherLine = second.lines[index];
        return (
          line.itemId === otherLine?.itemId &&
          line.qty === otherLine.qty &&
          line.goodQty === otherLine.goodQty &&
          line.dirtyQty === otherLine.dirtyQty
        );
      }))
  );
}

/** True when the two versions differ only in what reserves nothing, such as loaded units. */
export function haveSameReservations(
  first: RecordMap<RentalEvent>,
  second: RecordMap<RentalEvent>,
): boolean {
  const firstEvents = Object.values(first);
  return (
    firstEvents.length === Object.keys(second).length &&
    firstEvents.every(event =>
      haveSameEventReservations(event, second[event.id]),
    )
  );
}
