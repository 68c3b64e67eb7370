import { readFileSync } from 'node:fs';

import { INITIAL_RECORDS } from '@data/initialRecords';
import { listPhotoFileNames } from '@data/photoReferences';
import { buildRecords } from '@test/builders';
import {
  launchSeededStore,
  launchStore,
  readStoredPhotos,
  readStoredRecords,
} from '@test/fakes/storedRecords';
import { buildBackupFiles, zipFiles } from '@test/fixtures/backupArchives';
import {
  ARCH,
  buildManyItems,
  COMPLETE_RECORDS,
} from '@test/fixtures/storageRecords';

import { exportBackup } from './exportBackup';
import { inspectBackup } from './inspectBackup';
import { restoreBackup } from './restoreBackup';

const BACKUP_FILES = buildBackupFiles();
const BACKUP_BYTES = zipFiles(BACKUP_FILES);

let services;
let store;

async function inspectFile(content, name = 'backup.zip') {
  services.documents.queueDocument(name, content);
  const selection = await services.documents.selectDocument('backup');
  return store.dispatch(inspectBackup(selection, () => {}));
}

const runRestore = backup => store.dispatch(restoreBackup(backup, () => {}));
const getRestoredRecords = ({ exportedAt }) => ({
  ...COMPLETE_RECORDS,
  settings: { ...COMPLETE_RECORDS.settings, lastBackupAt: exportedAt },
});
const readDevice = async () => ({
  state: store.getState().records,
  storedRecords: await readStoredRecords(services),
  photos: readStoredPhotos(services),
});

describe('on an empty install', () => {
  beforeEach(async () => {
    ({ services, store } = await launchSeededStore(INITIAL_RECORDS));
  });

  test('an export gives equal records and identical photos, in a moved directory too', async () => {
    const source = await launchSeededStore(COMPLETE_RECORDS);
    source.services.files.moveDocumentDirectory('/updated/documents');
    const exported = await source.store.dispatch(exportBackup(() => {}));

    await runRestore(
      await inspectFile(source.services.files.getBytes(exported.file.path)),
    );
    services.files.moveDocumentDirectory('/other/documents');

    expect(await readStoredRecords(services)).toEqual(
      getRestoredRecords(exported),
    );
    expect(readStoredPhotos(services)).toEqual(
      readStoredPhotos(source.services),
    );
  });

  test('a backup of format version 1 restores', async () => {
    const backup = await inspectFile(
      readFileSync(`${__dirname}/../../../test/fixtures/backup-v1.zip`),
    );
    await runRestore(backup);

    expect(await readStoredRecords(services)).toEqual(
      getRestoredRecords(backup),
    );
    expect(Object.keys(readStoredPhotos(services))).toHaveLength(3);
  });

  test('a backup that a desktop zipped again restores, without its extra files', async () => {
    const entries = Object.entries(BACKUP_FILES).flatMap(([name, text]) => [
      [`My backup/${name}`, text],
      [`__MACOSX/My backup/._${name}`, 'metadata'],
    ]);
    const extraFiles = { 'My backup/': '', 'My backup/.DS_Store': 'metadata' };

    await runRestore(
      await inspectFile(
        zipFiles({ ...extraFiles, ...Object.fromEntries(entries) }),
      ),
    );

    expect(readStoredPhotos(services)).toEqual({
      ...BACKUP_FILES,
      'backup.json': undefined,
    });
  });

  test('a backup without its photos counts them and restores the records', async () => {
    const backup = await inspectFile(
      zipFiles({ 'backup.json': BACKUP_FILES['backup.json'] }),
    );
    await runRestore(backup);

    expect(backup.missingPhotoCount).toBe(3);
    expect(await readStoredRecords(services)).toEqual(
      getRestoredRecords(backup),
    );
  });
});

describe('over existing data', () => {
  beforeEach(async () => {
    ({ services, store } = await launchSeededStore(COMPLETE_RECORDS));
  });

  test('the photo directory ends with exactly the backup’s photos', async () => {
    await runRestore(await inspectFile(BACKUP_BYTES));
    const photos = readStoredPhotos(services);

    expect(Object.keys(photos)).toHaveLength(3);
    expect(
      listPhotoFileNames(await readStoredRecords(services)).map(
        name => photos[name],
      ),
    ).toEqual(
      listPhotoFileNames(COMPLETE_RECORDS).map(name => BACKUP_FILES[name]),
    );
  });

  test('a photo that the backup lacks is kept when the phone has it', async () => {
    const expectedPhotos = readStoredPhotos(services);
    await runRestore(
      await inspectFile(
        zipFiles({ 'backup.json': BACKUP_FILES['backup.json'] }),
      ),
    );

    expect(readStoredPhotos(services)).toEqual(expectedPhotos);
  });

  test('a restore after a failed load deletes no photo', async () => {
    const expectedPhotos = readStoredPhotos(services);
    services.databases.overwriteRow('settings', '{');
    store = await launchStore(services);

    await runRestore(await inspectFile(BACKUP_BYTES));

    expect(readStoredPhotos(services)).toMatchObject(expectedPhotos);
  });

  test.each([
    ['notABackup', 'name,quantity', 'inventory.csv'],
    ['notABackup', zipFiles({ 'notes.txt': 'text' }), 'notes.zip'],
    ['truncated', BACKUP_BYTES.slice(0, -100), 'backup.zip'],
    [
      'truncated',
      zipFiles({ 'backup.json': BACKUP_FILES['backup.json'].slice(0, 900) }),
      'cut.zip',
    ],
    [
      'unsafeFileNames',
      zipFiles({ ...BACKUP_FILES, '../a.jpg': 'text' }),
      'backup.zip',
    ],
  ])(
    'a file refused as %s changes nothing and leaves no copy (%#)',
    async (code, content, name) => {
      const expectedDevice = await readDevice();

      await expect(inspectFile(content, name)).rejects.toMatchObject({ code });
      expect(await readDevice()).toEqual(expectedDevice);
      expect(services.files.listPaths(services.files.cacheDirectory)).toEqual(
        [],
      );
    },
  );

  test('photos that would not fit are refused before they are extracted', async () => {
    services.files.setFreeSpace(100_000);
    const bytes = zipFiles({
      ...BACKUP_FILES,
      'logo.png': 'x'.repeat(200_000),
    });

    await expect(inspectFile(bytes)).rejects.toMatchObject({ code: 'noSpace' });
  });

  test('a photo that extracts to another size than declared is refused', async () => {
    const backup = await inspectFile(BACKUP_BYTES);
    backup.photoSizes.set('logo.png', 5);

    await expect(runRestore(backup)).rejects.toMatchObject({
      code: 'truncated',
    });
  });

  test.each([
    ['files', 'getFreeSpace', 0],
    ['archive', 'extractEntries', 0],
    ['files', 'listFiles', 0],
    ['files', 'listFiles', 1],
    ['files', 'move', 0],
    ['files', 'move', 1],
    ['databases', 'clear', 0],
    ['databases', 'setMany', 0],
    ['databases', 'setMany', 1],
    ['databases', 'setMany', 2],
  ])(
    'a failure of %s.%s call %i leaves the old data whole',
    async (serviceName, operation, skipCount) => {
      const records = buildRecords({
        items: [ARCH, ...buildManyItems(600)],
        settings: { logoUri: 'new-logo.png' },
      });
      const backup = await inspectFile(zipFiles(buildBackupFiles(records)));
      const expectedDevice = await readDevice();
      services[serviceName].failNext(operation, skipCount);

      await expect(runRestore(backup)).rejects.toThrow();
      expect(await readDevice()).toEqual(expectedDevice);
      expect(services.files.listPaths(services.files.cacheDirectory)).toEqual([
        backup.archivePath,
      ]);
    },
  );
});
