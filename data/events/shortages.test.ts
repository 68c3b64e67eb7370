import { buildEvent, buildItem, buildLine, TODAY } from '@test/builders';

import { createStockIndex } from '../availability';
import { indexById } from '../records';
import { isEnteringShortage, listShortages } from './shortages';

const arch = buildItem({ totalQty: 2 });

function listShortagesOfEach(events) {
  const stock = createStockIndex({
    events,
    conditionRecords: [],
    today: TODAY,
    turnaroundDays: 0,
  });
  return events.map(event => listShortages(event, stock, indexById([arch])));
}

test('a shortage shows on every upcoming event that shares the item', () => {
  const events = [2, 1].map(qty =>
    buildEvent({ lines: [buildLine(arch, { qty })] }),
  );
  const expectedShortages = [{ itemName: 'White arch', qty: 1 }];

  expect(listShortagesOfEach(events)).toEqual([
    expectedShortages,
    expectedShortages,
  ]);
});

test('a delivered event is never short', () => {
  const event = buildEvent({
    status: 'out',
    lines: [buildLine(arch, { qty: 3, loadedQty: 3 })],
  });

  expect(listShortagesOfEach([event])).toEqual([[]]);
});

test.each([
  ['raising past the free units', 2, 3, 2, true],
  ['raising a line that is already short', 3, 4, 2, false],
  ['raising within the free units', 1, 2, 2, false],
  ['lowering an overbooked line', 5, 1, 0, false],
])(
  '%s: confirmation for %i to %i with %i free is %s',
  (_description, currentQty, newQty, freeQty, expectedResult) => {
    expect(isEnteringShortage(currentQty, newQty, { freeQty })).toBe(
      expectedResult,
    );
  },
);
