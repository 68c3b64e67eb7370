import {
  buildEventScenario,
  EVENT_INPUT,
  getScenarioEvent,
  getScenarioLine,
  LINE_INPUT,
} from '@test/eventScenario';
import { getRuleIssues, runRule } from '@test/rules';

import {
  countCondition,
  countRestAsGood,
  saveReturnEntry,
  setConditionQty,
} from './returns';
import { undoCounts } from './undo';

const NO_COUNTS = { goodQty: 0, dirtyQty: 0, damagedQty: 0, missingQty: 0 };

function countConditions(records, conditions) {
  return conditions.reduce(
    (current, condition) =>
      runRule(current, countCondition, { ...LINE_INPUT, condition }),
    records,
  );
}

function buildEntry(values) {
  return {
    ...LINE_INPUT,
    counts: NO_COUNTS,
    returnNote: '',
    photos: [],
    ...values,
  };
}

test.each([
  [['damaged', 'good'], { goodQty: 4, damagedQty: 1 }],
  [['good', 'dirty'], { goodQty: 4, dirtyQty: 1 }],
  [['dirty'], { dirtyQty: 5 }],
  [['missing', 'missing'], { missingQty: 2 }],
  [['good', 'good'], { goodQty: 5 }],
  [['damaged', 'dirty', 'good'], { goodQty: 1, dirtyQty: 3, damagedQty: 1 }],
])('on a line of 5, tapping %j gives %j', (conditions, expectedCounts) => {
  const records = countConditions(
    buildEventScenario('returning', { qty: 5 }),
    conditions,
  );

  expect(getScenarioLine(records)).toMatchObject({
    ...NO_COUNTS,
    ...expectedCounts,
  });
});

test('counting a unit on an Out event starts the return', () => {
  const records = countConditions(buildEventScenario('out', { qty: 5 }), [
    'missing',
  ]);

  expect(getScenarioEvent(records).status).toBe('returning');
});

test('a note without counts leaves the event Out', () => {
  const records = runRule(
    buildEventScenario('out', { qty: 5 }),
    saveReturnEntry,
    buildEntry({ returnNote: 'Call first' }),
  );

  expect(getScenarioEvent(records).status).toBe('out');
});

test('a typed count takes its excess from the other counts in order', () => {
  const counts = { ...NO_COUNTS, goodQty: 2, dirtyQty: 3 };

  expect(setConditionQty(counts, 5, 'missing', 3)).toEqual({
    ...NO_COUNTS,
    dirtyQty: 2,
    missingQty: 3,
  });
});

test('an entry cannot count more than was delivered', () => {
  const entry = buildEntry({ counts: { ...NO_COUNTS, goodQty: 6 } });

  expect(
    getRuleIssues(
      buildEventScenario('out', { qty: 5 }),
      saveReturnEntry,
      entry,
    ),
  ).toEqual([{ field: 'counts', message: 'Only 5 were delivered.' }]);
});

test('a note over 2,000 characters is refused', () => {
  const entry = buildEntry({ returnNote: 'x'.repeat(2001) });

  expect(
    getRuleIssues(
      buildEventScenario('out', { qty: 5 }),
      saveReturnEntry,
      entry,
    )[0].field,
  ).toBe('returnNote');
});

test('Rest are good keeps the counts already made', () => {
  const records = runRule(
    buildEventScenario('returning', { qty: 5, damagedQty: 2 }),
    countRestAsGood,
    EVENT_INPUT,
  );

  expect(getScenarioLine(records)).toMatchObject({ goodQty: 3, damagedQty: 2 });
});

describe('undoing Rest are good on an Out event', () => {
  const recordsBefore = buildEventScenario('out', { qty: 5 });
  const recordsAfter = runRule(recordsBefore, countRestAsGood, EVENT_INPUT);
  const undoInput = {
    eventBefore: getScenarioEvent(recordsBefore),
    eventAfter: getScenarioEvent(recordsAfter),
  };

  test('restores its counts and status', () => {
    expect(runRule(recordsAfter, undoCounts, undoInput)).toEqual(recordsBefore);
  });

  test('keeps a line that was edited since', () => {
    const records = runRule(
      countConditions(recordsAfter, ['damaged']),
      undoCounts,
      undoInput,
    );

    expect(getScenarioLine(records)).toMatchObject({
      goodQty: 4,
      damagedQty: 1,
    });
  });
});
