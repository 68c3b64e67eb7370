import {
  answerDialog,
  getText,
  pressButton,
  pressClosingButton,
  selectTab,
} from './support/controls';
import { selectFiles } from './support/files';
import { expect, test } from './support/fixtures';
import { exportBackup, openRecord } from './support/steps';

test('restores a backup with its photos on an empty install', async ({
  page,
  context,
  openApp,
}) => {
  await openApp({ dataset: 'sample' });
  const backupPath = await exportBackup(page);

  const { origin } = new URL(page.url());
  const session = await context.newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin,
    storageTypes: 'all',
  });
  await openApp();
  await expect(getText(page, 'No events yet')).toBeVisible();

  await selectTab(page, 'Settings');
  await pressButton(page, 'Import backup');
  await selectFiles(page, 'Choose backup file', backupPath);
  await pressButton(page, 'Restore this backup');
  await answerDialog(page, 'Replace everything');
  await pressClosingButton(page, 'Done');

  await selectTab(page, 'Events');
  await openRecord(page, 'Graduation party');
  const line = page.getByRole('button', { name: /^Plinth set/ });
  await expect(line.locator('img')).toHaveJSProperty('naturalWidth', 960);
  await line.click();
  await expect(
    page.getByRole('button', { name: 'View photo 1' }).locator('img'),
  ).toHaveJSProperty('naturalWidth', 960);
});
