import {
  buildEventScenario,
  EVENT_INPUT,
  getScenarioEvent,
  getScenarioFreeQty,
  getScenarioLine,
  ITEM_ID,
  LINE_INPUT,
} from '@test/eventScenario';
import { getRuleIssues, runRule } from '@test/rules';

import { closeEvent } from './closing';
import {
  loadAllLines,
  markDelivered,
  returnToLoading,
  setLoadedQty,
  startLoading,
} from './loading';
import { addLines, removeLine } from './packing';

test('loading needs at least one line', () => {
  const records = runRule(
    buildEventScenario('draft', { qty: 1 }),
    removeLine,
    LINE_INPUT,
  );

  expect(
    getRuleIssues(records, startLoading, EVENT_INPUT)[0].message,
  ).toContain('at least one item');
});

test('loading more than the line holds names the quantity', () => {
  const records = buildEventScenario('loading', { qty: 5 });

  expect(
    getRuleIssues(records, setLoadedQty, { ...LINE_INPUT, loadedQty: 7 })[0]
      .message,
  ).toBe('Only 5 are on the packing list.');
});

test.each(['draft', 'out', 'returning', 'closed'])(
  'ticks are locked in %s',
  status => {
    expect(
      getRuleIssues(buildEventScenario(status, { qty: 5 }), setLoadedQty, {
        ...LINE_INPUT,
        loadedQty: 1,
      }),
    ).toHaveLength(1);
  },
);

test('delivering with nothing loaded is refused', () => {
  expect(
    getRuleIssues(
      buildEventScenario('loading', { qty: 5 }),
      markDelivered,
      EVENT_INPUT,
    )[0].message,
  ).toContain('Nothing is loaded');
});

describe('delivering 90 of 100', () => {
  const records = runRule(
    buildEventScenario('loading', { qty: 100, loadedQty: 90 }),
    markDelivered,
    EVENT_INPUT,
  );

  test('leaves 90 due back and keeps the plan', () => {
    expect(getScenarioLine(records)).toMatchObject({
      qty: 90,
      plannedQty: 100,
    });
  });

  test('frees the other 10', () => {
    expect(getScenarioFreeQty(records)).toBe(10);
  });

  test('is undone by going back to loading', () => {
    const line = getScenarioLine(
      runRule(records, returnToLoading, EVENT_INPUT),
    );

    expect([line.qty, line.loadedQty, line.plannedQty]).toEqual([
      100,
      90,
      undefined,
    ]);
  });
});

test('a line that was not sent needs no return', () => {
  const records = runRule(
    buildEventScenario('returning', { qty: 0, plannedQty: 3 }),
    closeEvent,
    EVENT_INPUT,
  );

  expect(getScenarioEvent(records).status).toBe('closed');
});

test('a second trip adds to what is due back', () => {
  let records = runRule(
    buildEventScenario('out', { qty: 10 }),
    returnToLoading,
    EVENT_INPUT,
  );
  records = runRule(records, addLines, {
    ...EVENT_INPUT,
    entries: [{ itemId: ITEM_ID, qty: 2 }],
  });
  records = runRule(records, loadAllLines, EVENT_INPUT);
  records = runRule(records, markDelivered, EVENT_INPUT);

  expect(getScenarioLine(records).qty).toBe(12);
});

test('going back to loading is refused once a return is counted', () => {
  const records = buildEventScenario('returning', { qty: 5, goodQty: 1 });

  expect(
    getRuleIssues(records, returnToLoading, EVENT_INPUT)[0].message,
  ).toContain('already counted');
});

test('going back to loading is refused when an item was deleted', () => {
  const records = { ...buildEventScenario('returning', { qty: 5 }), items: {} };

  expect(
    getRuleIssues(records, returnToLoading, EVENT_INPUT)[0].message,
  ).toContain('Gold chair');
});
