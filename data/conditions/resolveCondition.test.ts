import {
  buildConditionRecord,
  buildItem,
  buildRecords,
  TODAY,
} from '@test/builders';
import { getRuleIssues, runRule } from '@test/rules';

import { getAvailability } from '../availability';
import type { BusinessRecords } from '../records';
import type { ConditionRecord } from '../schema';
import { NO_PENDING_QUANTITIES, sumPendingByItemId } from './pending';
import {
  markAllCleaned,
  resolveCondition,
  writeOffUnits,
} from './resolveCondition';

const napkin = buildItem({ name: 'Sage napkin', totalQty: 200 });
const missing = buildConditionRecord(napkin, { condition: 'missing', qty: 6 });

function buildNapkinRecords(...conditionRecords: ConditionRecord[]) {
  return buildRecords({ items: [napkin], conditionRecords });
}

function getNapkinStock(records: BusinessRecords) {
  const conditionRecords = Object.values(records.conditionRecords);
  const availability = getAvailability({
    items: Object.values(records.items),
    events: [],
    conditionRecords,
    startDate: TODAY,
    endDate: TODAY,
    today: TODAY,
    turnaroundDays: 0,
  });
  return {
    totalQty: records.items[napkin.id]?.totalQty,
    freeQty: availability[napkin.id]?.freeQty,
    ...(sumPendingByItemId(conditionRecords).get(napkin.id) ??
      NO_PENDING_QUANTITIES),
  };
}

test('resolving part of a record frees that many units', () => {
  const records = runRule(buildNapkinRecords(missing), resolveCondition, {
    record: missing,
    qty: 2,
  });

  expect(getNapkinStock(records)).toMatchObject({
    totalQty: 200,
    missing: 4,
    freeQty: 196,
  });
});

test('writing off 6 missing of 200 leaves 194 owned and free', () => {
  const records = runRule(buildNapkinRecords(missing), writeOffUnits, {
    record: missing,
    qty: 6,
  });

  expect(getNapkinStock(records)).toMatchObject({
    totalQty: 194,
    missing: 0,
    freeQty: 194,
  });
  expect(records.conditionRecords[missing.id]).toMatchObject({
    resolvedQty: 6,
    writtenOffQty: 6,
  });
});

test('a write-off stops at a totalQty of 0 and records the units that it removed', () => {
  const records = runRule(
    buildRecords({
      items: [{ ...napkin, totalQty: 4 }],
      conditionRecords: [missing],
    }),
    writeOffUnits,
    { record: missing, qty: 6 },
  );

  expect(getNapkinStock(records)).toMatchObject({ totalQty: 0, missing: 0 });
  expect(records.conditionRecords[missing.id]?.writtenOffQty).toBe(4);
});

describe.each([
  ['resolveCondition', resolveCondition],
  ['writeOffUnits', writeOffUnits],
])('%s', (_name, rule) => {
  test.each([
    [0, 'Enter 1 or more.'],
    [1.5, 'Enter 1 or more.'],
    [7, 'Only 6 are missing.'],
  ])('rejects qty=%d', (qty, message) => {
    expect(
      getRuleIssues(buildNapkinRecords(missing), rule, {
        record: missing,
        qty,
      }),
    ).toEqual([{ field: 'qty', message }]);
  });

  test('is idempotent', () => {
    const input = { record: missing, qty: 2 };
    const records = runRule(buildNapkinRecords(missing), rule, input);

    expect(runRule(records, rule, input)).toEqual(records);
  });

  test('rejects a record whose event was reopened', () => {
    const records = buildNapkinRecords({ ...missing, qty: 0 });

    expect(getRuleIssues(records, rule, { record: missing, qty: 1 })).toEqual([
      { message: 'These units no longer need attention.' },
    ]);
  });
});

describe('markAllCleaned', () => {
  test('resolves dirty units only', () => {
    const records = buildNapkinRecords(
      missing,
      buildConditionRecord(napkin, { condition: 'dirty', qty: 150 }),
      buildConditionRecord(napkin, {
        condition: 'dirty',
        qty: 9,
        resolvedQty: 4,
      }),
    );

    expect(
      getNapkinStock(runRule(records, markAllCleaned, undefined)),
    ).toMatchObject({ dirty: 0, missing: 6 });
  });

  test('keeps the resolvedQty of a reopened event’s record', () => {
    const reopened = buildConditionRecord(napkin, {
      condition: 'dirty',
      qty: 0,
      resolvedQty: 4,
    });

    const records = runRule(
      buildNapkinRecords(reopened),
      markAllCleaned,
      undefined,
    );

    expect(records.conditionRecords[reopened.id]).toBe(reopened);
  });
});
