import { LIMITS } from '@data/limits';
import { updateSettings } from '@data/settings';
import { buildRecords } from '@test/builders';
import {
  launchSeededStore,
  launchStore,
  readStoredPhotos,
  readStoredRecords,
} from '@test/fakes/storedRecords';
import {
  ARCH,
  buildManyItems,
  COMPLETE_RECORDS,
} from '@test/fixtures/storageRecords';

import { selectHasWriteFailed, selectLoadStatus } from './storageSlice';
import { applyRule, replaceRecords } from './thunks';

const LARGE_RECORDS = buildRecords({ items: [ARCH, ...buildManyItems(1_200)] });
const LARGE_WRITE_OPERATIONS = [
  'clear',
  'setMany',
  'setMany',
  'setMany',
  'setMany',
  'clear',
];
const MANIFEST_OPERATION_INDEX = 4;

let services;
let store;

const renameBusiness = () =>
  store.dispatch(applyRule(updateSettings, { businessName: 'Other' }));

beforeEach(async () => {
  ({ services, store } = await launchSeededStore(COMPLETE_RECORDS));
  services.databases.resetCounters();
});

test('a large write fills the standby database, switches the manifest and clears the old one', async () => {
  const onProgress = jest.fn();
  await store.dispatch(replaceRecords(LARGE_RECORDS, { onProgress }));

  expect(services.databases.operations).toEqual(LARGE_WRITE_OPERATIONS);
  expect(onProgress.mock.calls.flat()).toEqual([1 / 3, 2 / 3, 1]);
  expect(Object.keys(services.databases.getContents())).toHaveLength(2);
  expect(await readStoredRecords(services)).toEqual(LARGE_RECORDS);
});

describe.each([...LARGE_WRITE_OPERATIONS.keys()])(
  'an interruption before operation %i of a large write',
  operationIndex => {
    const isSwitched = operationIndex > MANIFEST_OPERATION_INDEX;
    let result;

    beforeEach(async () => {
      services.databases.failAfter(operationIndex);
      result = await store.dispatch(replaceRecords(LARGE_RECORDS));
      services.databases.clearFaults();
    });

    test('leaves one complete set of records, which the result reports', async () => {
      const expectedRecords = isSwitched ? LARGE_RECORDS : COMPLETE_RECORDS;

      expect(result.status).toBe(isSwitched ? 'saved' : 'rejected');
      expect(store.getState().records).toEqual(expectedRecords);
      expect(await readStoredRecords(services)).toEqual(expectedRecords);
      expect(selectHasWriteFailed(store.getState())).toBe(false);
    });

    test('leaks no row into the next large write', async () => {
      const nextRecords = buildRecords({ items: buildManyItems(600) });
      store = await launchStore(services);
      await store.dispatch(replaceRecords(nextRecords));

      expect(await readStoredRecords(services)).toEqual(nextRecords);
    });
  },
);

test('changes the state and deletes dropped photos only after the write', async () => {
  const resumeWrite = services.databases.pause('setMany');
  const replacing = store.dispatch(replaceRecords(LARGE_RECORDS));
  await new Promise(resolve => setImmediate(resolve));
  expect(store.getState().records).toEqual(COMPLETE_RECORDS);
  expect(Object.keys(readStoredPhotos(services))).toHaveLength(3);

  resumeWrite();
  await replacing;
  expect(Object.keys(readStoredPhotos(services))).toEqual(['arch-front.jpg']);
});

test('an action dispatched meanwhile applies to the new records', async () => {
  await Promise.all([
    store.dispatch(replaceRecords(LARGE_RECORDS)),
    renameBusiness(),
  ]);

  expect(await readStoredRecords(services)).toEqual({
    ...LARGE_RECORDS,
    settings: { ...LARGE_RECORDS.settings, businessName: 'Other' },
  });
});

test('an action dispatched during a failing replacement applies to the old records', async () => {
  services.databases.failNext('setMany');
  await Promise.all([
    store.dispatch(replaceRecords(LARGE_RECORDS)),
    renameBusiness(),
  ]);

  expect(await readStoredRecords(services)).toEqual({
    ...COMPLETE_RECORDS,
    settings: { ...COMPLETE_RECORDS.settings, businessName: 'Other' },
  });
});

test('supersedes a failed write', async () => {
  services.databases.failNext('setMany');
  await renameBusiness();
  await store.dispatch(replaceRecords(LARGE_RECORDS));

  expect(selectHasWriteFailed(store.getState())).toBe(false);
  expect(await readStoredRecords(services)).toEqual(LARGE_RECORDS);
});

test('rejects records past a limit without writing', async () => {
  const records = buildRecords({ items: buildManyItems(LIMITS.itemCount + 1) });

  expect((await store.dispatch(replaceRecords(records))).status).toBe(
    'rejected',
  );
  expect(services.databases.operations).toEqual([]);
});

describe('after a failed load', () => {
  beforeEach(async () => {
    services.databases.overwriteRow('items/arch', '{');
    store = await launchStore(services);
  });

  test('makes the store ready and writable', async () => {
    await store.dispatch(replaceRecords(LARGE_RECORDS));

    expect(await renameBusiness()).toEqual({ status: 'saved' });
    expect(await readStoredRecords(services)).toEqual(store.getState().records);
  });

  test('keeps the unreadable database and its photos, also through later large writes', async () => {
    const { manifest, ...expectedContents } = services.databases.getContents();
    const expectedPhotos = readStoredPhotos(services);

    for (const itemCount of [600, 700, 800]) {
      await store.dispatch(
        replaceRecords(buildRecords({ items: buildManyItems(itemCount) })),
      );
    }

    expect(services.databases.getContents()).toMatchObject(expectedContents);
    expect(services.databases.getContents().manifest).not.toEqual(manifest);
    expect(readStoredPhotos(services)).toEqual(expectedPhotos);
  });

  test('changes nothing when its write fails', async () => {
    const expectedContents = services.databases.getContents();
    services.databases.failNext('setMany', 1);
    await store.dispatch(replaceRecords(LARGE_RECORDS));

    expect(selectLoadStatus(store.getState())).toBe('failed');
    expect(services.databases.getContents()).toEqual(expectedContents);
  });
});
