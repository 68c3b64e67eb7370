import {
  buildEventScenario,
  EVENT_INPUT,
  getScenarioFreeQty,
  getScenarioLine,
  ITEM_ID,
} from '@test/eventScenario';
import { getRuleIssues, runRule } from '@test/rules';

import { getOutOfServiceQty, sumPendingByItemId } from '../conditions/pending';
import {
  resolveCondition,
  writeOffUnits,
} from '../conditions/resolveCondition';
import { applyChanges } from '../records';
import { closeEvent, reopenEvent } from './closing';

const getPending = records =>
  sumPendingByItemId(Object.values(records.conditionRecords)).get(ITEM_ID);
const getFirstRecord = records => Object.values(records.conditionRecords)[0];

function closeScenario(lineValues, itemValues) {
  return runRule(
    buildEventScenario('returning', lineValues, itemValues),
    closeEvent,
    EVENT_INPUT,
  );
}

test('a blocked close names the line and its uncounted units', () => {
  const records = buildEventScenario('returning', { qty: 5, goodQty: 2 });

  expect(getRuleIssues(records, closeEvent, EVENT_INPUT)).toEqual([
    { message: 'Gold chair: 3 not counted' },
  ]);
});

test('close writes one record per non-good condition', () => {
  const records = closeScenario({
    qty: 10,
    goodQty: 5,
    dirtyQty: 3,
    missingQty: 2,
  });

  expect(Object.values(records.conditionRecords)).toMatchObject([
    { condition: 'dirty', qty: 3 },
    { condition: 'missing', qty: 2 },
  ]);
});

test('150 dirty of 200 leaves 200 free', () => {
  expect(
    getScenarioFreeQty(
      closeScenario({ qty: 150, dirtyQty: 150 }, { totalQty: 200 }),
    ),
  ).toBe(200);
});

test('close keeps the name and value that the item has at that time', () => {
  let records = buildEventScenario(
    'returning',
    { qty: 1, goodQty: 1 },
    { replacementValue: 10 },
  );
  records = applyChanges(records, {
    items: {
      upsert: [
        { ...records.items[ITEM_ID], name: 'Renamed', replacementValue: 20 },
      ],
    },
  });

  expect(
    getScenarioLine(runRule(records, closeEvent, EVENT_INPUT)),
  ).toMatchObject({ itemName: 'Renamed', replacementValue: 20 });
});

test('close skips a line whose item is gone', () => {
  const records = {
    ...buildEventScenario('returning', { qty: 1, damagedQty: 1 }),
    items: {},
  };

  expect(runRule(records, closeEvent, EVENT_INPUT).conditionRecords).toEqual(
    {},
  );
});

test('a repair survives reopening and closing again', () => {
  const closed = closeScenario({ qty: 3, damagedQty: 3 });
  const repaired = runRule(closed, resolveCondition, {
    record: getFirstRecord(closed),
    qty: 2,
  });
  const reopened = runRule(repaired, reopenEvent, EVENT_INPUT);
  const closedAgain = runRule(reopened, closeEvent, EVENT_INPUT);

  expect(
    [closed, repaired, reopened, closedAgain].map(records =>
      getOutOfServiceQty(getPending(records)),
    ),
  ).toEqual([3, 1, 0, 1]);
});

test('reopening reverses a write-off', () => {
  let records = closeScenario({ qty: 6, missingQty: 6 }, { totalQty: 200 });
  records = runRule(records, writeOffUnits, {
    record: getFirstRecord(records),
    qty: 6,
  });
  records = runRule(records, reopenEvent, EVENT_INPUT);
  records = runRule(records, closeEvent, EVENT_INPUT);

  expect({
    totalQty: records.items[ITEM_ID].totalQty,
    missingQty: getPending(records).missing,
    freeQty: getScenarioFreeQty(records),
  }).toEqual({ totalQty: 200, missingQty: 6, freeQty: 194 });
});
