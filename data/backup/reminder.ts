import { startOfDay } from 'date-fns/startOfDay';

import { addDaysToDate, convertDateToInstant } from '../dates';
import { type BusinessRecords, listEvents } from '../records';
import type { Rule } from '../rule';
import { updateSettings } from '../settings';

const REMINDER_INTERVAL_DAYS = 30;

// Changes are read from the records' own timestamps: a stored "changed" flag
// would add a second row to a write.
function hasTimestamp(
  records: BusinessRecords,
  isMatch: (timestamp: string) => boolean,
): boolean {
  return (
    Object.values(records.items).some(
      item => isMatch(item.createdAt) || isMatch(item.updatedAt),
    ) ||
    listEvents(records).some(
      event =>
        isMatch(event.createdAt) ||
        isMatch(event.closedAt ?? event.createdAt) ||
        event.lines.some(line => isMatch(line.updatedAt)),
    ) ||
    Object.values(records.conditionRecords).some(record =>
      isMatch(record.createdAt),
    )
  );
}

export function isBackupReminderDue(
  records: BusinessRecords,
  today: string,
): boolean {
  const { lastBackupAt, backupReminderDismissedAt } = records.settings;
  const intervalStart = startOfDay(
    convertDateToInstant(addDaysToDate(today, 1 - REMINDER_INTERVAL_DAYS)),
  ).toISOString();
  const isRecent = (timestamp = ''): boolean => timestamp >= intervalStart;

  if (isRecent(lastBackupAt) || isRecent(backupReminderDismissedAt)) {
    return false;
  }
  return lastBackupAt
    ? hasTimestamp(records, timestamp => timestamp > lastBackupAt)
    : hasTimestamp(records, timestamp => !isRecent(timestamp));
}

export const dismissBackupReminder: Rule<undefined> = (_input, context) =>
  updateSettings({ backupReminderDismissedAt: context.now }, context);
