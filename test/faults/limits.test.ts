import { exportBackup } from '@app/features/backup/exportBackup';
import { createAppStore } from '@app/redux/createAppStore';
import { recordsReplaced } from '@app/redux/recordsSlice';
import { applyRule } from '@app/redux/thunks';
import { saveReturnEntry } from '@data/events/returns';
import { saveItem } from '@data/items/saveItem';
import { LIMITS } from '@data/limits';
import { acceptChanges } from '@data/rule';
import { updateSettings } from '@data/settings';
import {
  buildEvent,
  buildItem,
  buildLine,
  buildPhoto,
  buildRecords,
  getDefaultCategoryId,
} from '@test/builders';
import { buildEventScenario, LINE_INPUT } from '@test/eventScenario';
import { createFakeServices } from '@test/fakes/createFakeServices';
import {
  launchSeededStore,
  readStoredRecords,
} from '@test/fakes/storedRecords';
import { getRuleIssues } from '@test/rules';

const buildPhotos = length => Array.from({ length }, () => buildPhoto());

function getItemIssues(values, photos = []) {
  return getRuleIssues(buildRecords(), saveItem, {
    itemId: 'arch',
    isNew: true,
    photos,
    values: {
      name: 'White arch',
      categoryId: getDefaultCategoryId('Arches'),
      tags: [],
      tagText: '',
      notes: '',
      replacementValue: '',
      storageLocation: '',
      ...values,
    },
  });
}

function getReturnEntryIssues(values) {
  return getRuleIssues(
    buildEventScenario('out', { qty: 1, loadedQty: 1 }),
    saveReturnEntry,
    {
      ...LINE_INPUT,
      counts: { goodQty: 0, dirtyQty: 0, damagedQty: 0, missingQty: 0 },
      returnNote: '',
      photos: [],
      ...values,
    },
  );
}

describe.each([
  ['photos on an item', 10, 1, count => getItemIssues({}, buildPhotos(count))],
  [
    'photos on a line',
    10,
    1,
    count => getReturnEntryIssues({ photos: buildPhotos(count) }),
  ],
  [
    'tags on an item',
    30,
    1,
    length =>
      getItemIssues({
        tags: Array.from({ length }, (_, index) => `tag ${index}`),
      }),
  ],
  [
    'characters in a location',
    80,
    1,
    length => getItemIssues({ storageLocation: 'x'.repeat(length) }),
  ],
  [
    'characters in a new category',
    80,
    1,
    length => getItemIssues({ newCategoryName: 'x'.repeat(length) }),
  ],
  [
    'characters in a return note',
    2_000,
    1,
    length => getReturnEntryIssues({ returnNote: 'x'.repeat(length) }),
  ],
  [
    'replacement value',
    9_999_999.99,
    0.01,
    amount => getItemIssues({ replacementValue: amount.toFixed(2) }),
  ],
  [
    'turnaround days',
    30,
    1,
    turnaroundDays =>
      getRuleIssues(buildRecords(), updateSettings, { turnaroundDays }),
  ],
])('the limit on %s', (_name, limit, increment, getIssues) => {
  test('can be reached', () => {
    expect(getIssues(limit)).toEqual([]);
  });

  test('is named when it is passed', () => {
    expect(getIssues(limit + increment)).toMatchObject([
      { message: expect.stringContaining(limit.toLocaleString('en-US')) },
    ]);
  });
});

describe('the size limit of an event', () => {
  const item = buildItem();

  async function saveEventOfSize(byteCount: number) {
    const lines = Array.from({ length: 239 }, (_, index) =>
      buildLine(item, { id: `line-${index}`, returnNote: '花'.repeat(2_000) }),
    );
    const baseEvent = buildEvent({ lines, notes: '' });
    const paddingLength =
      byteCount - Buffer.byteLength(JSON.stringify(baseEvent));
    const event = { ...baseEvent, notes: 'x'.repeat(paddingLength) };
    const { services, store } = await launchSeededStore(
      buildRecords({ items: [item] }),
    );
    const result = await store.dispatch(
      applyRule(
        () => acceptChanges({ events: { upsert: [event] } }),
        undefined,
      ),
    );
    const { openEvents } = await readStoredRecords(services);
    return { result, storedEvents: Object.values(openEvents) };
  }

  test('can be reached, and the row loads again', async () => {
    const { storedEvents } = await saveEventOfSize(LIMITS.recordBytes);

    expect(Buffer.byteLength(JSON.stringify(storedEvents[0]))).toBe(
      LIMITS.recordBytes,
    );
  });

  test('refuses one byte more and stores nothing', async () => {
    expect(await saveEventOfSize(LIMITS.recordBytes + 1)).toMatchObject({
      result: { issues: [{ message: expect.stringContaining('1.5 MB') }] },
      storedEvents: [],
    });
  });
});

test('an export of more JSON than one string can hold names the limit and writes no file', async () => {
  const item = buildItem();
  // The events share their lines, so 1.2 GB of JSON takes little memory.
  const lines = Array.from({ length: 300 }, () =>
    buildLine(item, { returnNote: 'x'.repeat(2_000) }),
  );
  const events = Array.from({ length: 1_800 }, () => buildEvent({ lines }));
  const services = createFakeServices();
  const store = createAppStore(services);
  store.dispatch(recordsReplaced(buildRecords({ items: [item], events })));

  await expect(store.dispatch(exportBackup(() => {}))).rejects.toMatchObject({
    code: 'overLimit',
    detail: expect.stringContaining('250 MB'),
  });
  expect(services.files.listPaths()).toEqual([]);
});
