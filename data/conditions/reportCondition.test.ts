import { buildConditionRecord, buildItem, buildRecords } from '@test/builders';
import { getRuleIssues, runRule } from '@test/rules';

import { type ConditionReportInput, reportCondition } from './reportCondition';

const plinth = buildItem({ name: 'Plinth', totalQty: 5 });
const records = buildRecords({
  items: [plinth],
  conditionRecords: [
    buildConditionRecord(plinth, { condition: 'missing', qty: 2 }),
    buildConditionRecord(plinth, { condition: 'dirty', qty: 1 }),
  ],
});
const input: ConditionReportInput = {
  conditionRecordId: 'report',
  itemId: plinth.id,
  condition: 'damaged',
  qty: 3,
};

test('a report adds a pending record without an event', () => {
  expect(
    runRule(records, reportCondition, input).conditionRecords.report,
  ).toEqual(
    buildConditionRecord(plinth, {
      id: 'report',
      condition: 'damaged',
      qty: 3,
    }),
  );
});

test('a report is idempotent', () => {
  const result = runRule(records, reportCondition, input);

  expect(runRule(result, reportCondition, input)).toEqual(result);
});

test.each([
  ['damaged', 4, 'You can report up to 3 as damaged.'],
  ['dirty', 3, 'You can report up to 2 as dirty.'],
  ['damaged', 0, 'Enter 1 or more.'],
] as const)(
  'a report of condition=%s, qty=%d is rejected',
  (condition, qty, message) => {
    expect(
      getRuleIssues(records, reportCondition, { ...input, condition, qty }),
    ).toEqual([{ field: 'qty', message }]);
  },
);

test('a report for a deleted item is rejected', () => {
  expect(getRuleIssues(buildRecords(), reportCondition, input)).toEqual([
    { message: 'This item has been deleted.' },
  ]);
});
