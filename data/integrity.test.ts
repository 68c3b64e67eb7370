import {
  buildConditionRecord,
  buildDeliveredLine,
  buildEvent,
  buildItem,
  buildKit,
  buildLine,
} from '@test/builders';
import {
  ARCH,
  CHAIR,
  COMPLETE_RECORDS,
  PARTY,
} from '@test/fixtures/storageRecords';

import { checkIntegrity } from './integrity';
import { applyChanges } from './records';

const DELETED_ITEM = buildItem();

const addEvent = overrides => ({ events: { upsert: [buildEvent(overrides)] } });
const addKit = (...itemIds) => ({
  kits: {
    upsert: [
      buildKit({ entries: itemIds.map(itemId => ({ itemId, qty: 1 })) }),
    ],
  },
});
const addCondition = (item, overrides?) => ({
  conditionRecords: { upsert: [buildConditionRecord(item, overrides)] },
});
const listProblemKinds = changes =>
  checkIntegrity(applyChanges(COMPLETE_RECORDS, changes)).map(
    ({ kind }) => kind,
  );

test.each([
  ['consistent records', {}],
  [
    'a deleted item on a closed event',
    addEvent({
      status: 'closed',
      lines: [buildDeliveredLine(DELETED_ITEM, { goodQty: 1 })],
    }),
  ],
  [
    'a deleted item on a reopened event',
    addEvent({
      status: 'returning',
      lines: [buildDeliveredLine(DELETED_ITEM)],
    }),
  ],
  ['a condition record of a deleted event', { events: { remove: [PARTY.id] } }],
  [
    'repairs that outnumber a reopened record',
    addCondition(CHAIR, { qty: 0, resolvedQty: 2 }),
  ],
])('accepts %s', (_name, changes) => {
  expect(listProblemKinds(changes)).toEqual([]);
});

test.each([
  ['a deleted item on a draft', addEvent({ lines: [buildLine(DELETED_ITEM)] })],
  ['a deleted item in a kit', addKit(DELETED_ITEM.id)],
  ['an id that names an inherited property', addKit('constructor')],
  ['a condition record of a deleted item', addCondition(DELETED_ITEM)],
  ['a deleted category', { categories: { remove: [CHAIR.categoryId] } }],
  [
    'a photo file with two owners',
    { items: { upsert: [{ ...CHAIR, photos: ARCH.photos }] } },
  ],
])('reports %s as a broken reference', (_name, changes) => {
  expect(listProblemKinds(changes)).toEqual(['brokenReference']);
});

test.each([
  [
    'more loaded than packed',
    addEvent({ lines: [buildLine(ARCH, { loadedQty: 2 })] }),
  ],
  [
    'a return count on a draft',
    addEvent({ lines: [buildLine(ARCH, { goodQty: 1 })] }),
  ],
  [
    'more returned than delivered',
    addEvent({
      status: 'returning',
      lines: [buildDeliveredLine(ARCH, { goodQty: 2 })],
    }),
  ],
  [
    'an uncounted unit on a closed event',
    addEvent({ status: 'closed', lines: [buildDeliveredLine(ARCH)] }),
  ],
  ['an end date before the start date', addEvent({ endDate: '2027-01-01' })],
  [
    'an item twice on an event',
    addEvent({ lines: [buildLine(ARCH), buildLine(ARCH)] }),
  ],
  ['an item twice in a kit', addKit(ARCH.id, ARCH.id)],
  ['more written off than resolved', addCondition(CHAIR, { writtenOffQty: 1 })],
  [
    'a repeated category name',
    { categories: { upsert: [{ id: 'other', name: 'SEATING', sort: 9 }] } },
  ],
])('reports %s as an invalid value', (_name, changes) => {
  expect(listProblemKinds(changes)).toEqual(['invalidValue']);
});

test('reports an event in the wrong collection', () => {
  const records = {
    ...COMPLETE_RECORDS,
    openEvents: { [PARTY.id]: PARTY },
    closedEvents: {},
  };

  expect(checkIntegrity(records)).toEqual([
    {
      kind: 'invalidValue',
      message: '“Graduation party” is both open and closed.',
    },
  ]);
});
