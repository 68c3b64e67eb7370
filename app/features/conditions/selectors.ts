import {
  createAppSelector,
  selectConditionRecordsById,
} from '@app/redux/selectors';
import { sumPendingByItemId } from '@data/conditions/pending';

export const selectPendingByItemId = createAppSelector(
  [selectConditionRecordsById],
  recordsById => sumPendingByItemId(Object.values(recordsById)),
);
