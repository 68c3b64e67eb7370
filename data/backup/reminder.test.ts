import {
  buildConditionRecord,
  buildEvent,
  buildItem,
  buildLine,
  buildRecords,
  TODAY,
} from '@test/builders';
import { runRule } from '@test/rules';

import { addDaysToDate, convertDateToInstant } from '../dates';
import { dismissBackupReminder, isBackupReminderDue } from './reminder';

const getTimestamp = daysAgo =>
  convertDateToInstant(addDaysToDate(TODAY, -daysAgo)).toISOString();
const buildOldItem = (createdDaysAgo, updatedDaysAgo = createdDaysAgo) =>
  buildItem({
    createdAt: getTimestamp(createdDaysAgo),
    updatedAt: getTimestamp(updatedDaysAgo),
  });
const isDue = lists => isBackupReminderDue(buildRecords(lists), TODAY);

const OLD_ITEM = buildOldItem(90);
const OLD_BACKUP = { lastBackupAt: getTimestamp(30) };

test('an empty business is not reminded', () => {
  expect(isDue({})).toBe(false);
});

test.each([
  [29, false],
  [30, true],
])(
  'without a backup, an oldest record of %i days gives %s',
  (daysAgo, expected) => {
    expect(isDue({ items: [buildOldItem(1), buildOldItem(daysAgo, 0)] })).toBe(
      expected,
    );
  },
);

test('a backup of 29 days ago is recent enough', () => {
  expect(
    isDue({
      items: [buildOldItem(90, 0)],
      settings: { lastBackupAt: getTimestamp(29) },
    }),
  ).toBe(false);
});

test('an old backup without later changes is enough', () => {
  expect(isDue({ items: [OLD_ITEM], settings: OLD_BACKUP })).toBe(false);
});

test.each([
  ['an edited item', { items: [buildOldItem(90, 5)] }],
  ['a new event', { events: [buildEvent()] }],
  [
    'a tick',
    {
      events: [
        buildEvent({
          createdAt: getTimestamp(90),
          lines: [buildLine(OLD_ITEM)],
        }),
      ],
    },
  ],
  [
    'a close',
    {
      events: [
        buildEvent({
          createdAt: getTimestamp(90),
          status: 'closed',
          closedAt: getTimestamp(5),
        }),
      ],
    },
  ],
  ['reported damage', { conditionRecords: [buildConditionRecord(OLD_ITEM)] }],
])('%s after an old backup makes it due', (_name, lists) => {
  expect(isDue({ ...lists, settings: OLD_BACKUP })).toBe(true);
});

test('dismissal hides it for 30 days', () => {
  const records = runRule(
    buildRecords({ items: [OLD_ITEM] }),
    dismissBackupReminder,
    undefined,
  );

  expect(isBackupReminderDue(records, addDaysToDate(TODAY, 28))).toBe(false);
  expect(isBackupReminderDue(records, addDaysToDate(TODAY, 31))).toBe(true);
});
