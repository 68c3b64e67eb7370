import fc from 'fast-check';

import {
  buildEventScenario,
  getScenarioEvent,
  ITEM_ID,
  LINE_INPUT,
} from '@test/eventScenario';
import { buildRuleContext } from '@test/rules';

import { applyChanges } from '../records';
import { closeEvent, reopenEvent } from './closing';
import { getCountedQty, RETURN_CONDITIONS } from './counts';
import {
  loadAllLines,
  markDelivered,
  returnToLoading,
  setLoadedQty,
  startLoading,
} from './loading';
import { addLines, setLineQty } from './packing';
import {
  countCondition,
  countRestAsGood,
  saveReturnEntry,
  startReturn,
} from './returns';

const qtyArbitrary = fc.integer({ min: -2, max: 8 });

// One input carries the fields of every rule; each rule reads its own.
const actionArbitrary = fc.record({
  rule: fc.constantFrom(
    addLines,
    setLineQty,
    startLoading,
    setLoadedQty,
    loadAllLines,
    markDelivered,
    returnToLoading,
    startReturn,
    countCondition,
    countRestAsGood,
    saveReturnEntry,
    closeEvent,
    reopenEvent,
  ),
  input: fc.record({
    qty: qtyArbitrary,
    loadedQty: qtyArbitrary,
    condition: fc.constantFrom(...RETURN_CONDITIONS),
    entries: fc
      .integer({ min: 1, max: 3 })
      .map(qty => [{ itemId: ITEM_ID, qty }]),
    counts: fc.record({
      goodQty: qtyArbitrary,
      dirtyQty: qtyArbitrary,
      damagedQty: qtyArbitrary,
      missingQty: qtyArbitrary,
    }),
  }),
});

function hasValidCounts(line) {
  const counts = [
    line.qty,
    line.loadedQty,
    line.goodQty,
    line.dirtyQty,
    line.damagedQty,
    line.missingQty,
  ];
  return (
    counts.every(count => count >= 0) &&
    line.loadedQty <= line.qty &&
    getCountedQty(line) <= line.qty
  );
}

test('no sequence of actions gives a negative count or exceeds the line quantity', () => {
  fc.assert(
    fc.property(
      fc.array(actionArbitrary, { minLength: 80, maxLength: 80 }),
      actions => {
        let records = buildEventScenario('draft', { qty: 5 });
        for (const { rule, input } of actions) {
          const result = rule(
            { ...LINE_INPUT, returnNote: '', photos: [], ...input },
            buildRuleContext(records),
          );
          records = result.isAccepted
            ? applyChanges(records, result.changes)
            : records;
          expect(getScenarioEvent(records).lines.every(hasValidCounts)).toBe(
            true,
          );
        }
      },
    ),
    { seed: 20270611, numRuns: 200 },
  );
});
