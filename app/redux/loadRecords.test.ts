import { getDraftPhotoPath } from '@app/services/paths';
import { INITIAL_RECORDS } from '@data/initialRecords';
import { FORMAT_VERSION } from '@data/migrations';
import { updateSettings } from '@data/settings';
import { buildRecords } from '@test/builders';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { writeFakeImage } from '@test/fakes/images';
import {
  launchStore,
  readStoredPhotos,
  seedRecords,
} from '@test/fakes/storedRecords';
import version1Contents from '@test/fixtures/storage-v1.json';
import {
  buildManyItems,
  COMPLETE_RECORDS,
} from '@test/fixtures/storageRecords';

import { createAppStore } from './createAppStore';
import { selectLoadStatus } from './storageSlice';
import { applyRule, loadRecords, retryWrite } from './thunks';

async function createSeededServices(records = COMPLETE_RECORDS) {
  const services = createFakeServices();
  await seedRecords(services, records);
  return services;
}

/** Tries every way to write, and lets redux-persist's timers run. */
async function attemptWrites(store) {
  await store.dispatch(applyRule(updateSettings, { businessName: 'Other' }));
  await store.dispatch(retryWrite());
  await jest.advanceTimersByTimeAsync(60_000);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a fresh install loads the initial records and writes nothing', async () => {
  const services = createFakeServices();
  const store = await launchStore(services);
  await jest.runAllTimersAsync();

  expect(store.getState().records).toEqual(INITIAL_RECORDS);
  expect(services.databases.getContents()).toEqual({});
});

test('launch only reads', async () => {
  const services = await createSeededServices();
  const store = await launchStore(services);
  await jest.runAllTimersAsync();

  expect(store.getState().records).toEqual(COMPLETE_RECORDS);
  expect(new Set(services.databases.operations)).toEqual(
    new Set(['getAllKeys', 'getMany']),
  );
});

test('loads more rows than one database call accepts', async () => {
  const records = buildRecords({ items: buildManyItems(2_500) });
  const store = await launchStore(await createSeededServices(records));

  expect(store.getState().records).toEqual(records);
});

test('opens the stored data of format version 1', async () => {
  const services = createFakeServices();
  services.databases.addContents(version1Contents);

  expect((await launchStore(services)).getState().records).toEqual(
    COMPLETE_RECORDS,
  );
});

test('a slow read neither times out nor lets a write through', async () => {
  const services = await createSeededServices();
  const resumeRead = services.databases.pause('getMany');
  const store = createAppStore(services);
  const loading = store.dispatch(loadRecords());

  const result = await store.dispatch(
    applyRule(updateSettings, { businessName: 'Other' }),
  );
  await jest.advanceTimersByTimeAsync(60_000);
  expect(result.status).toBe('rejected');
  expect(selectLoadStatus(store.getState())).toBe('loading');

  resumeRead();
  await loading;
  expect(store.getState().records).toEqual(COMPLETE_RECORDS);
  expect(services.databases.counters.writeCount).toBe(0);
});

test.each([0, 1, 2])(
  'a failure of read operation %i overwrites nothing and can be retried',
  async operationIndex => {
    const services = await createSeededServices();
    services.databases.failAfter(operationIndex);
    const store = await launchStore(services);
    services.databases.clearFaults();
    await attemptWrites(store);
    expect(selectLoadStatus(store.getState())).toBe('failed');

    await store.dispatch(loadRecords());
    expect(selectLoadStatus(store.getState())).toBe('ready');
    expect(store.getState().records).toEqual(COMPLETE_RECORDS);
  },
);

test.each([
  ['a truncated row', 'items/arch', '{"id":"arch","na'],
  ['an empty row', 'items/arch', ''],
  ['a row of another type', 'items/arch', '7'],
  [
    'a row with another id',
    'kits/ceremony',
    '{"id":"x","name":"Kit","entries":[]}',
  ],
  [
    'an event without lines',
    'openEvents/wedding',
    '{"id":"wedding","name":"A"}',
  ],
  ['missing settings', 'settings', 'null'],
  ['a corrupt manifest', 'manifest', '{'],
  ['an empty manifest', 'manifest', ''],
])('%s fails the load and stays untouched', async (_name, key, value) => {
  const services = await createSeededServices();
  services.databases.overwriteRow(key, value);
  const expectedContents = services.databases.getContents();

  const store = await launchStore(services);
  await attemptWrites(store);

  expect(selectLoadStatus(store.getState())).toBe('failed');
  expect(services.databases.getContents()).toEqual(expectedContents);
});

test('a newer format version is refused and stays untouched', async () => {
  const services = await createSeededServices();
  services.databases.overwriteRow(
    'manifest',
    JSON.stringify({ formatVersion: FORMAT_VERSION + 1 }),
  );
  const expectedContents = services.databases.getContents();

  const store = await launchStore(services);
  await attemptWrites(store);

  expect(selectLoadStatus(store.getState())).toBe('newerVersion');
  expect(services.databases.getContents()).toEqual(expectedContents);
});

test('a lost manifest costs neither rows nor photos', async () => {
  const services = await createSeededServices();
  await (await services.openDatabase('manifest')).clear();
  const expectedContents = services.databases.getContents();
  const expectedPhotos = readStoredPhotos(services);

  await attemptWrites(await launchStore(services));

  expect(services.databases.getContents()).toMatchObject(expectedContents);
  expect(readStoredPhotos(services)).toEqual(expectedPhotos);
});

test('a second load keeps the changes made since the first', async () => {
  const services = await createSeededServices();
  const store = await launchStore(services);
  services.databases.failNext('setMany');
  await store.dispatch(applyRule(updateSettings, { businessName: 'Other' }));

  await store.dispatch(loadRecords());

  expect(store.getState().records.settings.businessName).toBe('Other');
});

test('clearing old temporary files neither delays launch nor deletes new ones', async () => {
  const services = await createSeededServices();
  const { files } = services;
  writeFakeImage(files, getDraftPhotoPath(files, 'old.jpg'));
  const resumeRemoval = files.pause('remove');

  await launchStore(services);
  writeFakeImage(files, getDraftPhotoPath(files, 'new.jpg'));
  resumeRemoval();
  await jest.runAllTimersAsync();

  expect(files.listPaths(files.cacheDirectory)).toEqual([
    getDraftPhotoPath(files, 'new.jpg'),
  ]);
});
