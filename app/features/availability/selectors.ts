import { selectPendingByItemId } from '@app/features/conditions/selectors';
import {
  createAppSelector,
  selectOpenEventsById,
  selectSettings,
  selectToday,
} from '@app/redux/selectors';
import type { StockIndex } from '@data/availability';
import { groupReservationsByItemId } from '@data/reservations';

/** Recomputes on every change to an open event; keep it out of checklist rows. */
export const selectStockIndex = createAppSelector(
  [
    selectOpenEventsById,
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
