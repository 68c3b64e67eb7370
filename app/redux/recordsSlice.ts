import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import { INITIAL_RECORDS } from '@data/initialRecords';
import {
  applyChanges,
  type BusinessRecords,
  type RecordChanges,
} from '@data/records';

export const recordsChanged = createAction<RecordChanges>('records/changed');
export const recordsReplaced =
  createAction<BusinessRecords>('records/replaced');

// A plain reducer: Immer would deep-freeze every loaded record on first use.
export function recordsReducer(
  records: BusinessRecords = INITIAL_RECORDS,
  action: UnknownAction,
): BusinessRecords {
  if (recordsChanged.match(action)) {
    return applyChanges(records, action.payload);
  }
  if (recordsReplaced.match(action)) {
    return action.payload;
  }
  return records;
}
