import { weakMapMemoize } from '@reduxjs/toolkit';

import type { RootState } from '@app/redux/createAppStore';
import {
  createAppSelector,
  selectConditionRecordsById,
  selectEvent,
} from '@app/redux/selectors';
import {
  getPendingQty,
  type PendingQuantities,
  sumPendingByItemId,
} from '@data/conditions/pending';
import { compareDates } from '@data/dates';
import type { RecordMap } from '@data/records';
import type { ConditionRecord, EventLine } from '@data/schema';

/** Records with pending units, newest first. */
export const selectPendingRecords = createAppSelector(
  [selectConditionRecordsById],
  recordsById =>
    Object.values(recordsById)
      .filter(record => getPendingQty(record) > 0)
      .sort((first, second) => compareDates(second.createdAt, first.createdAt)),
);

export const selectItemPendingRecords = createAppSelector(
  [selectPendingRecords, (_state, itemId: string) => itemId],
  (records, itemId) => records.filter(record => record.itemId === itemId),
);

export const getPendingByItemId = weakMapMemoize(
  (recordsById: RecordMap<ConditionRecord>) =>
    sumPendingByItemId(Object.values(recordsById)),
);

export function selectPendingByItemId(
  state: RootState,
): Map<string, PendingQuantities> {
  return getPendingByItemId(selectConditionRecordsById(state));
}

/** Returns the line that holds the record's evidence, unless its event was deleted. */
export function selectSourceLine(
  state: RootState,
  { eventId, lineId }: ConditionRecord,
): EventLine | undefined {
  return eventId === undefined
    ? undefined
    : selectEvent(state, eventId)?.lines.find(line => line.id === lineId);
}
