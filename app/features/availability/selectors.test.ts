import { applyRule } from '@app/redux/thunks';
import { updateEvent } from '@data/events/editing';
import { markDelivered, setLoadedQty } from '@data/events/loading';
import { removeLine, setLineQty } from '@data/events/packing';
import { buildEventScenario, LINE_INPUT } from '@test/eventScenario';
import { launchSeededStore } from '@test/fakes/storedRecords';

import { selectStockIndex } from './selectors';

const MOVED_VALUES = {
  name: 'Gala',
  customerName: '',
  customerContact: '',
  venue: '',
  notes: '',
  startDate: '2027-07-01',
  endDate: '2027-07-01',
};

async function isIndexReplacedBy(rule, input) {
  const { store } = await launchSeededStore(
    buildEventScenario('loading', { qty: 5, loadedQty: 1 }),
  );
  const stockBefore = selectStockIndex(store.getState());
  await store.dispatch(applyRule(rule, { ...LINE_INPUT, ...input }));
  return selectStockIndex(store.getState()) !== stockBefore;
}

test('a loading tick keeps the stock index', async () => {
  expect(await isIndexReplacedBy(setLoadedQty, { loadedQty: 2 })).toBe(false);
});

test.each([
  ['a new quantity', setLineQty, { qty: 6 }],
  ['a removed line', removeLine, {}],
  ['a delivery', markDelivered, {}],
  ['a moved date', updateEvent, { values: MOVED_VALUES }],
])('%s replaces the stock index', async (_description, rule, input) => {
  expect(await isIndexReplacedBy(rule, input)).toBe(true);
});
