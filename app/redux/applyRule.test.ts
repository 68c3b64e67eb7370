import { getDraftPhotoPath } from '@app/services/paths';
import { setLoadedQty } from '@data/events/loading';
import { INITIAL_RECORDS } from '@data/initialRecords';
import { LIMITS } from '@data/limits';
import { acceptChanges, rejectInput } from '@data/rule';
import { updateSettings } from '@data/settings';
import { buildItem, buildPhoto, buildRecords } from '@test/builders';
import { writeFakeImage } from '@test/fakes/images';
import {
  launchSeededStore,
  readStoredPhotos,
  readStoredRecords,
} from '@test/fakes/storedRecords';
import {
  ARCH,
  buildManyItems,
  CHAIR,
  COMPLETE_RECORDS,
  PARTY,
  WEDDING,
} from '@test/fixtures/storageRecords';

import { selectHasWriteFailed } from './storageSlice';
import { applyRule, retryWrite } from './thunks';

let services;
let store;

const dispatchChanges = changes =>
  store.dispatch(applyRule(acceptChanges, changes));
const saveItem = item => dispatchChanges({ items: { upsert: [item] } });
const loadChairs = loadedQty =>
  store.dispatch(
    applyRule(setLoadedQty, {
      eventId: WEDDING.id,
      lineId: 'wedding-chair',
      loadedQty,
    }),
  );
const listStoredPhotos = () => Object.keys(readStoredPhotos(services));
const flushPromises = () => new Promise(resolve => setImmediate(resolve));

function createDraftPhoto() {
  const photo = buildPhoto();
  writeFakeImage(
    services.files,
    getDraftPhotoPath(services.files, photo.fileUri),
  );
  return photo;
}

async function expectStateToBeStored() {
  expect(await readStoredRecords(services)).toEqual(store.getState().records);
}

beforeEach(async () => {
  ({ services, store } = await launchSeededStore(COMPLETE_RECORDS));
  services.databases.resetCounters();
});

describe('writes', () => {
  test('a tick changes the state at once and writes exactly one row', async () => {
    const saving = loadChairs(80);
    expect(store.getState().records.openEvents.wedding.lines[1].loadedQty).toBe(
      80,
    );

    expect(await saving).toEqual({ status: 'saved' });
    expect(services.databases.operations).toEqual(['setMany']);
    expect(services.databases.counters.rowCount).toBe(1);
    await expectStateToBeStored();
  });

  test('ticks during a write share one further write', async () => {
    const resumeWrite = services.databases.pause('setMany');
    const firstSave = loadChairs(21);
    await flushPromises();
    const laterSaves = [22, 23, 24].map(loadChairs);
    resumeWrite();
    await Promise.all([firstSave, ...laterSaves]);

    expect(services.databases.counters.writeCount).toBe(2);
    await expectStateToBeStored();
  });

  test('the first write of a fresh install stores the default categories', async () => {
    ({ services, store } = await launchSeededStore(INITIAL_RECORDS));
    await saveItem(buildItem());

    await expectStateToBeStored();
  });

  test('a rejected action returns its issues and writes nothing', async () => {
    const result = await store.dispatch(
      applyRule(() => rejectInput('No.', 'name'), undefined),
    );

    expect(result).toEqual({
      status: 'rejected',
      issues: [{ field: 'name', message: 'No.' }],
    });
    expect(services.databases.operations).toEqual([]);
  });

  test('a change past a limit is rejected before it is dispatched', async () => {
    const result = await dispatchChanges({
      items: { upsert: buildManyItems(LIMITS.itemCount) },
    });

    expect(result.issues).toEqual([
      { message: expect.stringContaining('20,000 items') },
    ]);
    expect(store.getState().records).toEqual(COMPLETE_RECORDS);
  });

  test('reopening moves an event between collections in one transaction', async () => {
    services.databases.failAfter(1);
    const result = await dispatchChanges({
      events: { upsert: [{ ...PARTY, status: 'returning' }] },
    });
    services.databases.clearFaults();

    expect(result.status).toBe('saved');
    await expectStateToBeStored();
  });

  test('a deleted record leaves no row', async () => {
    await dispatchChanges({ kits: { remove: ['ceremony'] } });

    expect(JSON.stringify(services.databases.getContents())).not.toContain(
      'kits/',
    );
  });

  test('a change of more rows than one call accepts is stored whole', async () => {
    ({ services, store } = await launchSeededStore(buildRecords()));
    await dispatchChanges({ items: { upsert: buildManyItems(1_200) } });

    await expectStateToBeStored();
  });
});

describe('after a failed write', () => {
  let result;

  beforeEach(async () => {
    services.databases.failNext('setMany');
    result = await loadChairs(80);
  });

  test('the state keeps the change and the stored records are intact', async () => {
    expect(result).toEqual({ status: 'writeFailed' });
    expect(selectHasWriteFailed(store.getState())).toBe(true);
    expect(store.getState().records.openEvents.wedding.lines[1].loadedQty).toBe(
      80,
    );
    expect(await readStoredRecords(services)).toEqual(COMPLETE_RECORDS);
  });

  test.each([
    ['Retry', () => store.dispatch(retryWrite())],
    ['an empty change', () => dispatchChanges({})],
    ['a change to another record', () => saveItem({ ...CHAIR, totalQty: 121 })],
  ])('%s stores it and clears the error', async (_name, runAction) => {
    expect(await runAction()).toEqual({ status: 'saved' });
    expect(selectHasWriteFailed(store.getState())).toBe(false);
    await expectStateToBeStored();
  });

  test('an empty change reports a retry that fails too', async () => {
    services.databases.failNext('setMany');

    expect(await dispatchChanges({})).toEqual({ status: 'writeFailed' });
  });
});

describe('new photos', () => {
  test('are copied from the drafts', async () => {
    const photo = createDraftPhoto();
    await saveItem({ ...CHAIR, photos: [photo] });

    expect(listStoredPhotos()).toContain(photo.fileUri);
    await expectStateToBeStored();
  });

  test('survive a double tap on Save', async () => {
    const item = { ...CHAIR, photos: [createDraftPhoto()] };
    const results = await Promise.all([saveItem(item), saveItem(item)]);

    expect(results).toEqual([{ status: 'saved' }, { status: 'saved' }]);
    expect(listStoredPhotos()).toContain(item.photos[0].fileUri);
  });

  test('do not overwrite a change made during their copy', async () => {
    const resumeCopy = services.files.pause('copy');
    const logoUri = createDraftPhoto().fileUri;
    const savingLogo = store.dispatch(applyRule(updateSettings, { logoUri }));
    await flushPromises();
    const savingName = store.dispatch(
      applyRule(updateSettings, { businessName: 'Other' }),
    );
    resumeCopy();
    await Promise.all([savingLogo, savingName]);

    expect((await readStoredRecords(services)).settings).toMatchObject({
      logoUri,
      businessName: 'Other',
    });
  });

  test('leave no file when the rule rejects after their copy', async () => {
    const photos = [createDraftPhoto()];
    const addPhotos = (itemId, { records }) =>
      records.items[itemId]
        ? acceptChanges({ items: { upsert: [{ ...CHAIR, photos }] } })
        : rejectInput('Deleted.');
    const resumeCopy = services.files.pause('copy');
    const saving = store.dispatch(applyRule(addPhotos, CHAIR.id));
    await flushPromises();
    dispatchChanges({ items: { remove: [CHAIR.id] } });
    resumeCopy();

    expect((await saving).status).toBe('rejected');
    expect(listStoredPhotos()).not.toContain(photos[0].fileUri);
  });

  test('leave no file and no change when the disk fills up', async () => {
    const photos = [createDraftPhoto(), createDraftPhoto()];
    const expectedPhotos = listStoredPhotos();
    const photoSize = await services.files.getSize(
      getDraftPhotoPath(services.files, photos[0].fileUri),
    );
    services.files.setFreeSpace(photoSize);

    const result = await saveItem({ ...CHAIR, photos });

    expect(result.issues[0].message).toContain('Free up space');
    expect(listStoredPhotos()).toEqual(expectedPhotos);
    expect(store.getState().records).toEqual(COMPLETE_RECORDS);
  });

  test('are rejected when the system has cleared their drafts', async () => {
    const result = await saveItem({ ...CHAIR, photos: [buildPhoto()] });

    expect(result.issues[0].message).toContain('no longer available');
  });
});

describe('dropped photos', () => {
  test.each([
    ['arch-front.jpg', { items: { remove: [ARCH.id] } }],
    ['bent-leg.jpg', { events: { remove: [PARTY.id] } }],
    ['logo.png', { settings: INITIAL_RECORDS.settings }],
  ])('%s is deleted with its reference', async (fileName, changes) => {
    const expectedPhotos = listStoredPhotos().filter(name => name !== fileName);
    await dispatchChanges(changes);

    expect(listStoredPhotos()).toEqual(expectedPhotos);
  });

  test('stay until a failed write is retried', async () => {
    services.databases.failNext('setMany');
    await saveItem({ ...ARCH, photos: [] });
    expect(listStoredPhotos()).toContain('arch-front.jpg');

    await store.dispatch(retryWrite());
    expect(listStoredPhotos()).not.toContain('arch-front.jpg');
  });

  test('stay when only an earlier write is confirmed', async () => {
    const resumeWrite = services.databases.pause('setMany');
    const firstSave = loadChairs(21);
    await flushPromises();
    services.databases.failNext('setMany', 1);
    const secondSave = saveItem({ ...ARCH, photos: [] });
    resumeWrite();
    await Promise.all([firstSave, secondSave]);

    expect(listStoredPhotos()).toContain('arch-front.jpg');
  });

  test('stay when they are referenced again before the write', async () => {
    services.databases.failNext('setMany');
    await saveItem({ ...ARCH, photos: [] });

    expect(await saveItem(ARCH)).toEqual({ status: 'saved' });
    expect(listStoredPhotos()).toContain('arch-front.jpg');
  });

  test('do not fail the save when they cannot be deleted', async () => {
    services.files.failAlways('remove');

    expect(await saveItem({ ...ARCH, photos: [] })).toEqual({
      status: 'saved',
    });
  });
});
