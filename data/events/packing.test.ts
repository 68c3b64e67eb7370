import { buildEvent, buildItem, buildLine, buildRecords } from '@test/builders';
import {
  buildEventScenario,
  EVENT_INPUT,
  getScenarioEvent,
  getScenarioLine,
  ITEM_ID,
  LINE_INPUT,
} from '@test/eventScenario';
import { getRuleIssues, runRule } from '@test/rules';

import { indexById } from '../records';
import {
  addLines,
  getPlannedEntries,
  removeLine,
  restoreLine,
  setLineQty,
} from './packing';

const ADDITION = { ...EVENT_INPUT, entries: [{ itemId: ITEM_ID, qty: 3 }] };

function buildAdditionOfItems(itemCount) {
  const items = Array.from({ length: itemCount }, () => buildItem());
  return [
    buildRecords({ items, events: [buildEvent({ id: EVENT_INPUT.eventId })] }),
    addLines,
    {
      ...EVENT_INPUT,
      entries: items.map(item => ({ itemId: item.id, qty: 1 })),
    },
  ];
}

test('adding an item again raises its line', () => {
  const records = runRule(
    buildEventScenario('draft', { qty: 2 }),
    addLines,
    ADDITION,
  );

  expect(getScenarioEvent(records).lines).toMatchObject([{ qty: 5 }]);
});

test('an archived item cannot be added', () => {
  const records = buildEventScenario('draft', { qty: 2 }, { archived: true });

  expect(getRuleIssues(records, addLines, ADDITION)).toHaveLength(1);
});

test('an event takes 300 lines', () => {
  expect(
    getScenarioEvent(runRule(...buildAdditionOfItems(300))).lines,
  ).toHaveLength(300);
});

test('the 301st line is refused with the limit', () => {
  expect(getRuleIssues(...buildAdditionOfItems(301))[0].message).toContain(
    '300',
  );
});

test('adding past the quantity limit is refused', () => {
  const records = buildEventScenario('draft', { qty: 99_997 });

  expect(getRuleIssues(records, addLines, ADDITION)[0].message).toContain(
    '99,999',
  );
});

test.each([0, -1, 1.5, 100_000])('a line quantity of %d is refused', qty => {
  expect(
    getRuleIssues(buildEventScenario('draft', { qty: 2 }), setLineQty, {
      ...LINE_INPUT,
      qty,
    }),
  ).toHaveLength(1);
});

test('a line quantity of 99,999 is saved', () => {
  const records = runRule(buildEventScenario('draft', { qty: 2 }), setLineQty, {
    ...LINE_INPUT,
    qty: 99_999,
  });

  expect(getScenarioLine(records).qty).toBe(99_999);
});

test('lowering below the loaded quantity says how many to unload', () => {
  const records = buildEventScenario('loading', { qty: 10, loadedQty: 8 });

  expect(
    getRuleIssues(records, setLineQty, { ...LINE_INPUT, qty: 5 })[0].message,
  ).toBe('8 are already loaded. Unload 3 first.');
});

test.each(['draft', 'loading'])('a line can be removed in %s', status => {
  const records = runRule(
    buildEventScenario(status, { qty: 2 }),
    removeLine,
    LINE_INPUT,
  );

  expect(getScenarioEvent(records).lines).toEqual([]);
});

test('a restored line takes its former index', () => {
  const items = [buildItem(), buildItem()];
  const event = buildEvent({
    id: EVENT_INPUT.eventId,
    lines: [buildLine(items[1])],
  });
  const input = {
    ...EVENT_INPUT,
    entry: { itemId: items[0].id, qty: 4 },
    index: 0,
  };

  const records = runRule(
    buildRecords({ items, events: [event] }),
    restoreLine,
    input,
  );

  expect(getScenarioEvent(records).lines).toMatchObject([
    input.entry,
    { itemId: items[1].id },
  ]);
});

describe.each(['out', 'returning', 'closed'])('in status %s', status => {
  test.each([
    ['addLines', addLines, ADDITION],
    ['setLineQty', setLineQty, { ...LINE_INPUT, qty: 9 }],
    ['removeLine', removeLine, LINE_INPUT],
  ])('%s is locked', (_name, rule, input) => {
    expect(
      getRuleIssues(buildEventScenario(status, { qty: 2 }), rule, input)[0]
        .message,
    ).toContain('after delivery');
  });
});

test('planned entries use the quantity from before a short delivery', () => {
  const records = buildEventScenario('closed', { qty: 0, plannedQty: 4 });

  expect(
    getPlannedEntries(getScenarioEvent(records), records.items).entries,
  ).toEqual([{ itemId: ITEM_ID, qty: 4 }]);
});

test('planned entries skip archived and deleted items by name', () => {
  const archivedItem = buildItem({ name: 'Old sign', archived: true });
  const deletedItem = buildItem({ name: 'Sold arch' });
  const event = buildEvent({
    status: 'closed',
    lines: [buildLine(archivedItem), buildLine(deletedItem)],
  });

  expect(getPlannedEntries(event, indexById([archivedItem]))).toEqual({
    entries: [],
    skippedNames: ['Old sign', 'Sold arch'],
  });
});
