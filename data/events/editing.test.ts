import { buildRecords } from '@test/builders';
import {
  buildEventScenario,
  EVENT_INPUT,
  getScenarioEvent,
  getScenarioFreeQty,
} from '@test/eventScenario';
import { getRuleIssues, runRule } from '@test/rules';

import { closeEvent } from './closing';
import { createEvent, deleteEvent, updateEvent } from './editing';

function buildInput(values = {}) {
  return {
    ...EVENT_INPUT,
    entries: [],
    values: {
      name: 'Gala',
      customerName: '',
      customerContact: '',
      venue: '',
      notes: '',
      startDate: '2027-06-10',
      endDate: '2027-06-10',
      ...values,
    },
  };
}

test.each([
  ['a blank name', { name: '  ' }, 'name'],
  ['a name of 81 characters', { name: 'x'.repeat(81) }, 'name'],
  ['notes of 2,001 characters', { notes: 'x'.repeat(2001) }, 'notes'],
  ['an end before the start', { endDate: '2027-06-09' }, 'endDate'],
  ['a length of 367 days', { endDate: '2028-06-10' }, 'endDate'],
])('%s is an issue of its field', (_description, values, expectedField) => {
  expect(
    getRuleIssues(buildRecords(), createEvent, buildInput(values)),
  ).toMatchObject([{ field: expectedField }]);
});

test('values at their limits are accepted', () => {
  const values = {
    name: 'x'.repeat(80),
    notes: 'x'.repeat(2000),
    endDate: '2028-06-09',
  };

  expect(
    getScenarioEvent(runRule(buildRecords(), createEvent, buildInput(values))),
  ).toMatchObject(values);
});

test('clearing an optional field removes its value', () => {
  const records = runRule(
    buildRecords(),
    createEvent,
    buildInput({ venue: 'Elm Barn' }),
  );

  expect(
    getScenarioEvent(runRule(records, updateEvent, buildInput())).venue,
  ).toBeUndefined();
});

test('editing keeps the status and the lines', () => {
  const records = buildEventScenario('out', { qty: 5 });

  expect(
    getScenarioEvent(runRule(records, updateEvent, buildInput())),
  ).toMatchObject({ status: 'out', lines: getScenarioEvent(records).lines });
});

describe('a closed event with damage', () => {
  const records = runRule(
    buildEventScenario('returning', { qty: 5, goodQty: 3, damagedQty: 2 }),
    closeEvent,
    EVENT_INPUT,
  );

  test('passes a new name on to its condition records', () => {
    const { conditionRecords } = runRule(
      records,
      updateEvent,
      buildInput({ name: 'Renamed' }),
    );

    expect(Object.values(conditionRecords)).toMatchObject([
      { eventName: 'Renamed' },
    ]);
  });

  test('leaves the damage on the item when deleted', () => {
    expect(getScenarioFreeQty(runRule(records, deleteEvent, EVENT_INPUT))).toBe(
      98,
    );
  });
});

test('deleting a Returning event records the damage it has counted', () => {
  const records = runRule(
    buildEventScenario('returning', { qty: 5, damagedQty: 2 }),
    deleteEvent,
    EVENT_INPUT,
  );

  expect(Object.values(records.conditionRecords)).toMatchObject([
    { condition: 'damaged', qty: 2 },
  ]);
});
