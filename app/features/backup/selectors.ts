import {
  createAppSelector,
  selectRecords,
  selectToday,
} from '@app/redux/selectors';
import { countRecords } from '@data/backup/recordCounts';
import { isBackupReminderDue } from '@data/backup/reminder';

export const selectRecordCounts = createAppSelector(
  [selectRecords],
  countRecords,
);

export const selectIsBackupReminderDue = createAppSelector(
  [selectRecords, selectToday],
  isBackupReminderDue,
);
