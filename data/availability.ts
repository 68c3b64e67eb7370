import {
  getOutOfServiceQty,
  type PendingQuantities,
  sumPendingByItemId,
} from './conditions/pending';
import { addDaysToDate, type DateRange } from './dates';
import {
  findBusiestDay,
  groupReservationsByItemId,
  type Reservation,
  type ReservationOptions,
} from './reservations';
import type { ConditionRecord, Item, RentalEvent } from './schema';

export interface Availability {
  /** Free units on the busiest day of the range. Never negative. */
  freeQty: number;
  /** Units by which the busiest day exceeds the stock. */
  shortageQty: number;
  /** Events that reserve the item on any day of the range. */
  conflictingEventIds: string[];
  /** Overdue events that hold the item and that the range assumes are back. */
  overdueEventIds: string[];
}

/** What is reserved or out of service, grouped by item. Derived, never stored. */
export interface StockIndex {
  reservationsByItemId: Map<string, Reservation[]>;
  pendingByItemId: Map<string, PendingQuantities>;
  turnaroundDays: number;
}

interface AvailabilityRange extends DateRange {
  /** The event being edited, which does not conflict with itself. */
  excludedEventId?: string;
}

interface StockSource extends ReservationOptions {
  events: readonly RentalEvent[];
  conditionRecords: readonly ConditionRecord[];
}

interface AvailabilityQuery extends AvailabilityRange, StockSource {
  items: readonly Item[];
}

export type AvailabilityLookup = (item: Item) => Availability;

export function createStockIndex(source: StockSource): StockIndex {
  return {
    reservationsByItemId: groupReservationsByItemId(source.events, source),
    pendingByItemId: sumPendingByItemId(source.conditionRecords),
    turnaroundDays: source.turnaroundDays,
  };
}

/** Returns a function that computes one item's availability over `range`. */
export function createAvailabilityLookup(
  stock: StockIndex,
  range: AvailabilityRange,
): AvailabilityLookup {
  // A booking of `range` would need its own turnaround.
  const endDate = addDaysToDate(range.endDate, stock.turnaroundDays);

  return item => {
    const reservations = (stock.reservationsByItemId.get(item.id) ?? []).filter(
      reservation => reservation.eventId !== range.excludedEventId,
    );
    // Reservations that overlap each other and the range do so inside the
    // range, so the busiest day needs no clipping.
    const conflicts = reservations.filter(
      reservation =>
        reservation.startDate <= endDate &&
        reservation.endDate >= range.startDate,
    );
    const balanceQty =
      item.totalQty -
      getOutOfServiceQty(stock.pendingByItemId.get(item.id)) -
      (findBusiestDay(conflicts)?.reservedQty ?? 0);

    return {
      freeQty: Math.max(0, balanceQty),
      shortageQty: Math.max(0, -balanceQty),
      conflictingEventIds: conflicts.map(conflict => conflict.eventId),
      overdueEventIds: reservations
        .filter(
          reservation =>
            reservation.isOverdue && reservation.endDate < range.startDate,
        )
        .map(reservation => reservation.eventId),
    };
  };
}

/**
 * Returns the availability of each of `query.items`, by item id. Screens call
 * `createAvailabilityLookup` instead, so that they share one `StockIndex`.
 */
export function getAvailability(
  query: AvailabilityQuery,
): Record<string, Availability> {
  const lookUpAvailability = createAvailabilityLookup(
    createStockIndex(query),
    query,
  );
  return Object.fromEntries(
    query.items.map(item => [item.id, lookUpAvailability(item)]),
  );
}
