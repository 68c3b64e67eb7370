import { getButton, pressButton, selectTab } from './support/controls';
import { downloadFile, SPREADSHEET_DIRECTORY } from './support/files';
import { expect, test } from './support/fixtures';
import { chooseSpreadsheet } from './support/steps';

test('imports a sheet of a workbook and keeps it across a reload', async ({
  page,
  openApp,
}) => {
  await openApp();
  await selectTab(page, 'Inventory');

  await chooseSpreadsheet(page, `${SPREADSHEET_DIRECTORY}/sheets.xlsx`);
  await pressButton(page, /^Stock/);
  await page
    .getByRole('combobox', { name: 'Category' })
    .selectOption({ label: 'None' });
  await pressButton(page, 'Preview import');
  await expect(page.getByText('Other · $24.50 each')).toBeVisible();
  await pressButton(page, 'Import 3 items');
  await expect(page.getByText('3 items imported')).toBeVisible();
  await pressButton(page, 'Done');

  await openApp();
  await selectTab(page, 'Inventory');
  await expect(getButton(page, /Crêpe backdrop/)).toBeVisible();
});

test('finds nothing to change in its own export', async ({ page, openApp }) => {
  await openApp({ dataset: 'sample' });
  await selectTab(page, 'Settings');
  await pressButton(page, /^Spreadsheets/);

  const { path } = await downloadFile(page, 'Share inventory');
  await chooseSpreadsheet(page, path);
  await pressButton(page, 'Preview import');

  await expect(getButton(page, 'Nothing to import')).toBeDisabled();
  await expect(page.getByRole('radio', { name: '0 rejected' })).toBeVisible();
});
