import { screen } from '@testing-library/react-native';

import { getPhotoPath } from '@app/services/paths';
import { FORMAT_VERSION } from '@data/migrations';
import { buildItem, buildRecords } from '@test/builders';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { readStoredRecords, seedRecords } from '@test/fakes/storedRecords';
import { buildBackupFiles, zipFiles } from '@test/fixtures/backupArchives';
import { COMPLETE_RECORDS } from '@test/fixtures/storageRecords';
import {
  getOpenDialog,
  launchApp,
  openTab,
  performAction,
  press,
  pressDialogButton,
  pressTwice,
  restartApp,
} from '@test/renderApp';

const BACKUP_FILES = buildBackupFiles();
const OTHER_RECORDS = buildRecords({
  items: [buildItem({ name: 'Neon sign' })],
});

let services;

const listCacheFiles = () =>
  services.files.listPaths(services.files.cacheDirectory);
const readLastBackupAt = async () =>
  (await readStoredRecords(services)).settings.lastBackupAt;

async function openSettingsRow(title) {
  await launchApp(services);
  await openTab('Settings');
  await press(new RegExp(title));
}

beforeEach(() => {
  services = createFakeServices({ today: '2027-06-05' });
});

describe('export', () => {
  beforeEach(() => seedRecords(services, COMPLETE_RECORDS));

  test('a double tap on Save saves one file and updates Settings', async () => {
    await openSettingsRow('Export backup');
    await pressTwice('Save backup');
    await press('Done');

    expect(services.documents.savedFiles).toMatchObject([
      { name: 'Bunting-backup-2027-06-05.zip' },
    ]);
    expect(screen.getByText('Last exported Jun 5')).toBeOnTheScreen();
    expect(listCacheFiles()).toEqual([]);
  });

  test('a canceled save does not count as a backup', async () => {
    services.documents.cancelNextSave();
    await openSettingsRow('Export backup');
    await press('Save backup');

    expect(await readLastBackupAt()).toBe(
      COMPLETE_RECORDS.settings.lastBackupAt,
    );
  });

  test('a failed save is reported and does not count as a backup', async () => {
    services.documents.failNext('saveDocument');
    await openSettingsRow('Export backup');
    await press('Save backup');
    expect(getOpenDialog().title).toBe('Couldn’t save the backup');

    await pressDialogButton('OK');
    expect(await readLastBackupAt()).toBe(
      COMPLETE_RECORDS.settings.lastBackupAt,
    );
  });

  test('a share counts as a backup only when the user confirms it', async () => {
    await openSettingsRow('Export backup');
    await press('Share');
    await pressDialogButton('Not yet');
    expect(await readLastBackupAt()).toBe(
      COMPLETE_RECORDS.settings.lastBackupAt,
    );

    await press('Share');
    await pressDialogButton('I sent it');
    expect(await readLastBackupAt()).toBe(
      services.getCurrentTime().toISOString(),
    );
  });

  test('a shared file outlives the screen', async () => {
    await openSettingsRow('Export backup');
    await press('Share');
    await pressDialogButton('I sent it');
    await press('Done');

    expect(listCacheFiles()).toEqual([services.share.sharedFiles[0].path]);
  });

  test('shows progress, and Cancel leaves no file', async () => {
    const resumeArchive = services.archive.pause('createArchive');
    await openSettingsRow('Export backup');
    expect(
      screen.getByRole('progressbar', { name: 'Writing the backup…' }),
    ).toBeOnTheScreen();

    await press('Cancel');
    await performAction(resumeArchive);
    expect(listCacheFiles()).toEqual([]);
  });

  test('explains a full disk and can be tried again', async () => {
    services.files.setFreeSpace(0);
    await openSettingsRow('Export backup');
    expect(screen.getByText('Not enough space')).toBeOnTheScreen();

    services.files.setFreeSpace(1_000_000);
    await press('Try again');
    expect(screen.getByText('Ready to save')).toBeOnTheScreen();
  });

  test('says how many photos it could not include', async () => {
    await services.files.remove(getPhotoPath(services.files, 'bent-leg.jpg'));
    await openSettingsRow('Export backup');

    expect(
      screen.getByText(/1 photo is no longer on this phone/),
    ).toBeOnTheScreen();
  });
});

describe('import', () => {
  async function chooseBackup(files = BACKUP_FILES) {
    services.documents.queueDocument('backup.zip', zipFiles(files));
    await openSettingsRow('Import backup');
    await press('Choose backup file');
  }

  beforeEach(() => seedRecords(services, OTHER_RECORDS));

  test('previews, asks, and then replaces the inventory', async () => {
    await chooseBackup();
    expect(screen.getByText('Petal & Arch')).toBeOnTheScreen();
    expect(screen.getByText('Replaces 1 on this phone')).toBeOnTheScreen();

    await press('Restore this backup');
    await pressDialogButton('Replace everything');
    await press('Done');
    await openTab('Inventory');

    expect(screen.getByText('White arch')).toBeOnTheScreen();
    expect(screen.queryByText('Neon sign')).toBeNull();
    expect(listCacheFiles()).toEqual([]);
  });

  test('declining changes nothing and leaves no file', async () => {
    await chooseBackup();
    await press('Restore this backup');
    await pressDialogButton('Cancel');
    await press('Cancel');

    expect(await readStoredRecords(services)).toEqual(OTHER_RECORDS);
    expect(listCacheFiles()).toEqual([]);
  });

  test('says how many photos the backup lacks', async () => {
    await chooseBackup({ 'backup.json': BACKUP_FILES['backup.json'] });

    expect(screen.getByText(/3 photos are missing/)).toBeOnTheScreen();
  });

  test('names the record with a broken reference', async () => {
    await chooseBackup(
      buildBackupFiles({ ...COMPLETE_RECORDS, categories: {} }),
    );

    expect(
      screen.getByText(/The category of “White arch” is missing/),
    ).toBeOnTheScreen();
  });

  test('cannot be canceled while it restores', async () => {
    await chooseBackup();
    services.databases.pause('setMany');
    await press('Restore this backup');
    await pressDialogButton('Replace everything');

    expect(
      screen.getByRole('progressbar', { name: 'Restoring records…' }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });

  test('a failed write is reported and changes nothing', async () => {
    await chooseBackup();
    services.databases.failNext('setMany');
    await press('Restore this backup');
    await pressDialogButton('Replace everything');

    expect(screen.getByText('Couldn’t import the backup')).toBeOnTheScreen();
    expect(await readStoredRecords(services)).toEqual(OTHER_RECORDS);
  });
});

describe('reminder', () => {
  beforeEach(async () => {
    await seedRecords(services, COMPLETE_RECORDS);
    await launchApp(services);
  });

  test('leads to an export, which removes it', async () => {
    expect(screen.getByText('No backup since May 1')).toBeOnTheScreen();
    await press('Back up');
    await press('Save backup');
    await press('Done');

    expect(screen.queryByText(/No backup/)).toBeNull();
  });

  test('stays dismissed after a restart', async () => {
    await press('Dismiss');
    await restartApp();

    expect(screen.queryByText(/No backup/)).toBeNull();
  });
});

describe('recovery', () => {
  async function launchWithRow(key, value) {
    services.databases.overwriteRow(key, value);
    await launchApp(services);
  }

  beforeEach(() => seedRecords(services, COMPLETE_RECORDS));

  test('Try again reports another failure, and opens the app once the read works', async () => {
    services.databases.failAlways('getMany');
    await launchApp(services);
    await press('Try again');
    expect(getOpenDialog().title).toBe('Still can’t open your data');

    await pressDialogButton('OK');
    services.databases.clearFaults();
    await press('Try again');
    expect(screen.getByText('Garden wedding')).toBeOnTheScreen();
  });

  test('a failed load hides the splash screen', async () => {
    await launchWithRow('items/arch', '{');

    expect(services.splashScreen.isVisible).toBe(false);
  });

  test('data from a newer version asks for an update', async () => {
    await launchWithRow(
      'manifest',
      JSON.stringify({ formatVersion: FORMAT_VERSION + 1 }),
    );

    expect(screen.getByText('Update Bunting to continue')).toBeOnTheScreen();
  });

  test('shares the stored rows, the corrupt one included', async () => {
    await launchWithRow('items/arch', '{"id":"ar');
    await press(/Share a copy/);

    const copy = JSON.parse(
      Buffer.from(services.share.sharedFiles[0].bytes).toString(),
    );
    expect(copy.databases).toMatchObject(services.databases.getContents());
  });

  test('a refused file leads back to the options', async () => {
    services.documents.queueDocument('photo.jpg', 'not a zip');
    await launchWithRow('items/arch', '{');
    await press(/Restore a backup/);
    expect(screen.getByText('This isn’t a Bunting backup')).toBeOnTheScreen();

    await press('Cancel');
    expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();
  });

  test('restoring a backup opens the app, also after a restart', async () => {
    services.documents.queueDocument('backup.zip', zipFiles(BACKUP_FILES));
    await launchWithRow('items/arch', '{');
    await press(/Restore a backup/);
    await press('Restore this backup');
    await pressDialogButton('Restore backup');
    expect(screen.getByText('Garden wedding')).toBeOnTheScreen();

    await restartApp();
    expect(screen.getByText('Garden wedding')).toBeOnTheScreen();
  });
});
