import { unzipSync } from 'fflate';

import { getPhotoPath } from '@app/services/paths';
import { INITIAL_RECORDS } from '@data/initialRecords';
import { applyChanges } from '@data/records';
import { writeFakeImage } from '@test/fakes/images';
import { launchSeededStore } from '@test/fakes/storedRecords';
import { ARCH, COMPLETE_RECORDS } from '@test/fixtures/storageRecords';

import { exportBackup } from './exportBackup';

const EXPECTED_ENTRIES = [
  'arch-front.jpg',
  'backup.json',
  'bent-leg.jpg',
  'logo.png',
];

let services;
let store;

const runExport = (onProgress = () => {}) =>
  store.dispatch(exportBackup(onProgress));
const listEntries = ({ file }) =>
  Object.keys(unzipSync(services.files.getBytes(file.path))).sort();
const listCacheFiles = () =>
  services.files.listPaths(services.files.cacheDirectory);

beforeEach(async () => {
  ({ services, store } = await launchSeededStore(COMPLETE_RECORDS));
});

test('writes one flat, dated zip of the JSON, the photos and the logo', async () => {
  const backup = await runExport();

  expect(listEntries(backup)).toEqual(EXPECTED_ENTRIES);
  expect(listCacheFiles()).toEqual([
    expect.stringMatching(/\/Bunting-backup-2027-06-01\.zip$/),
  ]);
});

test('reads no photo into JavaScript', async () => {
  await runExport();

  expect(services.files.operations).not.toContain('read');
});

test('exports a business without a photo directory', async () => {
  ({ services, store } = await launchSeededStore(INITIAL_RECORDS));

  expect(listEntries(await runExport())).toEqual(['backup.json']);
});

test('leaves out a file that no record refers to', async () => {
  writeFakeImage(services.files, getPhotoPath(services.files, 'deleted.jpg'));

  expect(listEntries(await runExport())).toEqual(EXPECTED_ENTRIES);
});

test('counts the photos that the phone has lost', async () => {
  await services.files.remove(getPhotoPath(services.files, 'bent-leg.jpg'));

  expect(await runExport()).toMatchObject({
    missingPhotoCount: 1,
    counts: { photoCount: 2 },
  });
});

test('reports progress that never decreases', async () => {
  const onProgress = jest.fn();
  await runExport(onProgress);
  const fractions = onProgress.mock.calls.map(([{ fraction }]) => fraction);

  expect(fractions.length).toBeGreaterThan(3);
  expect(fractions).toEqual(
    [...fractions].sort((first, second) => first - second),
  );
});

test('refuses records that import would refuse', async () => {
  ({ services, store } = await launchSeededStore(
    applyChanges(COMPLETE_RECORDS, { items: { remove: [ARCH.id] } }),
  ));

  await expect(runExport()).rejects.toMatchObject({ code: 'brokenReferences' });
});

test('refuses before writing when space is short', async () => {
  services.files.setFreeSpace(1_000);

  await expect(runExport()).rejects.toMatchObject({ code: 'noSpace' });
  expect(services.files.operations).not.toContain('write');
});

test('deletes an archive that fails verification', async () => {
  const { createArchive } = services.archive;
  services.archive.createArchive = (sourcePaths, archivePath) =>
    createArchive(sourcePaths.slice(1), archivePath);

  await expect(runExport()).rejects.toMatchObject({ code: 'truncated' });
  expect(listCacheFiles()).toEqual([]);
});
