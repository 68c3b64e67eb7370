import type { Page } from '@playwright/test';

import { downloadFile, selectFiles } from './support/files';
import { expect, test } from './support/fixtures';

const FIXTURE_DIRECTORY = 'test/fixtures/spreadsheets';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

async function chooseFile(page: Page, path: string) {
  await getButton(page, 'Import spreadsheet').click();
  await selectFiles(getButton(page, 'Choose file'), path);
}

test('imports a sheet of a workbook and keeps it across a reload', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByRole('tab', { name: 'Inventory' }).click();

  await chooseFile(page, `${FIXTURE_DIRECTORY}/sheets.xlsx`);
  await getButton(page, /^Stock/).click();
  await page
    .getByRole('combobox', { name: 'Category' })
    .selectOption({ label: 'None' });
  await getButton(page, 'Preview import').click();
  await expect(page.getByText('Other · $24.50 each')).toBeVisible();
  await getButton(page, 'Import 3 items').click();
  await expect(page.getByText('3 items imported')).toBeVisible();
  await getButton(page, 'Done').click();

  await openApp();
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await expect(getButton(page, /Crêpe backdrop/)).toBeVisible();
});

test('finds nothing to change in its own export', async ({ page, openApp }) => {
  await openApp({ dataset: 'sample' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Spreadsheets').click();

  const { path } = await downloadFile(getButton(page, 'Share inventory'));
  await chooseFile(page, path);
  await getButton(page, 'Preview import').click();

  await expect(getButton(page, 'Nothing to import')).toBeDisabled();
  await expect(page.getByRole('radio', { name: '0 rejected' })).toBeVisible();
});
