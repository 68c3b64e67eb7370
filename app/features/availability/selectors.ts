import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

import { selectPendingByItemId } from '@app/features/conditions/selectors';
import type { RootState } from '@app/redux/createAppStore';
import {
  createAppSelector,
  selectFormatter,
  selectOpenEventsById,
  selectSettings,
  selectToday,
} from '@app/redux/selectors';
import type { StockIndex } from '@data/availability';
import { formatEventNames } from '@data/events/formatEventNames';
import { isOverdue } from '@data/events/status';
import type { RecordMap } from '@data/records';
import {
  groupReservationsByItemId,
  haveSameReservations,
} from '@data/reservations';
import type { RentalEvent } from '@data/schema';

// The outer cache compares each version of the events only once.
const keepWhileSameReservations = weakMapMemoize(
  lruMemoize(
    (eventsById: RecordMap<RentalEvent>) => eventsById,
    haveSameReservations,
  ),
);

/**
 * The open events as of the last change to a reservation, so that a loading
 * tick recomputes no availability. Read only statuses, dates and reserved units.
 */
export function selectReservingEventsById(
  state: RootState,
): RecordMap<RentalEvent> {
  return keepWhileSameReservations(selectOpenEventsById(state));
}

export const selectStockIndex = createAppSelector(
  [
    selectReservingEventsById,
    selectPendingByItemId,
    selectToday,
    state => selectSettings(state).turnaroundDays,
  ],
  (eventsById, pendingByItemId, today, turnaroundDays): StockIndex => ({
    reservationsByItemId: groupReservationsByItemId(Object.values(eventsById), {
      today,
      turnaroundDays,
    }),
    pendingByItemId,
    turnaroundDays,
  }),
);

/** Returns a new array on each call, so it is not for `useAppSelector`. */
export function listOpenEvents(
  state: RootState,
  eventIds: string[],
): RentalEvent[] {
  return eventIds.flatMap(
    eventId => selectOpenEventsById(state)[eventId] ?? [],
  );
}

/** A string, so that a line update in one of the events re-renders no caption. */
export const selectEventNames = (
  state: RootState,
  eventIds: string[],
): string =>
  formatEventNames(listOpenEvents(state, eventIds), selectFormatter(state));

export const selectHasOverdueEvent = (
  state: RootState,
  eventIds: string[],
): boolean =>
  listOpenEvents(state, eventIds).some(event =>
    isOverdue(event, selectToday(state)),
  );
