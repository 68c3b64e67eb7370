import { buildConditionRecord, buildItem, buildRecords } from '@test/builders';
import { getRuleIssues, runRule } from '@test/rules';

import { reportCondition } from './reportCondition';

const plinth = buildItem({ name: 'Plinth', totalQty: 5 });
const records = buildRecords({
  items: [plinth],
  conditionRecords: [
    buildConditionRecord(plinth, { condition: 'missing', qty: 2 }),
    buildConditionRecord(plinth, { condition: 'dirty', qty: 1 }),
  ],
});

test('a report adds a pending record without an event', () => {
  const result = runRule(records, reportCondition, {
    itemId: plinth.id,
    condition: 'damaged',
    qty: 3,
  });

  expect(Object.values(result.conditionRecords)).toContainEqual(
    buildConditionRecord(plinth, {
      id: expect.any(String),
      condition: 'damaged',
      qty: 3,
    }),
  );
});

test.each([
  ['damaged', 4, 'You can report up to 3 as damaged.'],
  ['dirty', 3, 'You can report up to 2 as dirty.'],
  ['damaged', 0, 'Enter 1 or more.'],
] as const)(
  'a report of condition=%s, qty=%d is rejected',
  (condition, qty, message) => {
    expect(
      getRuleIssues(records, reportCondition, {
        itemId: plinth.id,
        condition,
        qty,
      }),
    ).toEqual([{ field: 'qty', message }]);
  },
);

test('a report for a deleted item is rejected', () => {
  expect(
    getRuleIssues(buildRecords(), reportCondition, {
      itemId: plinth.id,
      condition: 'damaged',
      qty: 1,
    }),
  ).toEqual([{ message: 'This item has been deleted.' }]);
});
