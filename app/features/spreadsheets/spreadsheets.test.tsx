import { fireEvent, screen } from '@testing-library/react-native';

import { buildItem, type RecordLists } from '@test/builders';
import type { FakeServices } from '@test/fakes/createFakeServices';
import { readStoredRecords } from '@test/fakes/storedRecords';
import {
  createItemCsv,
  readFixture,
} from '@test/fixtures/spreadsheets/helpers';
import {
  getOpenDialog,
  openTab,
  performAction,
  press,
  renderApp,
} from '@test/renderApp';

let services: FakeServices;

async function openSpreadsheets(lists?: RecordLists) {
  services = await renderApp(lists);
  await openTab('Settings');
  await press('Spreadsheets');
}

async function chooseFile(content: string | Uint8Array) {
  await press('Import spreadsheet');
  services.documents.queueDocument('stock', content);
  await press('Choose file');
}

async function openPreview(content: string | Uint8Array, lists?: RecordLists) {
  await openSpreadsheets(lists);
  await chooseFile(content);
  await press('Preview import');
}

/** iOS shows the picker only after a tap on its row. */
async function selectOption(label: string, value: string) {
  if (!screen.queryByLabelText(label, { exact: true })) {
    await press(new RegExp(`^${label}`));
  }
  await performAction(() =>
    fireEvent(screen.getByLabelText(label), 'valueChange', value),
  );
}

async function readStoredItems() {
  return Object.values((await readStoredRecords(services)).items);
}

describe('import', () => {
  test('fills an empty inventory from the chosen sheet of a workbook', async () => {
    services = await renderApp();
    await openTab('Inventory');
    await chooseFile(readFixture('sheets.xlsx'));

    await press(/^Stock/);
    await press('Preview import');
    await press('Import 3 items');
    expect(screen.getByText('3 items imported')).toBeOnTheScreen();
    await press('Done');

    expect(
      screen.getByRole('button', { name: /Piñata stand/ }),
    ).toBeOnTheScreen();
    expect(await readStoredItems()).toHaveLength(3);
  });

  test('previews each outcome before it writes anything', async () => {
    const items = [buildItem({ name: 'Arch' }), buildItem({ name: 'Sign' })];
    await openPreview('Name,Qty\nArch,5\nSign,2\nVase,1\nVase,2\nEasel,lots', {
      items,
    });

    expect(screen.getByText('Rows 4, 5 combined')).toBeOnTheScreen();
    await press('1 updated', 'radio');
    expect(screen.getByText(/^Quantity 2 → \d+$/)).toBeOnTheScreen();
    await press('1 unchanged', 'radio');
    expect(screen.getByText('Sign')).toBeOnTheScreen();
    await press('1 rejected', 'radio');
    expect(
      screen.getByText('Quantity is “lots”. Enter a whole number.'),
    ).toBeOnTheScreen();
    expect(services.databases.counters.writeCount).toBe(0);
  });

  test('lets the user map a file that has no header', async () => {
    await openSpreadsheets();
    await chooseFile('7,Oak easel\n3,Glass vase');
    expect(
      screen.getByRole('button', { name: 'Preview import' }),
    ).toBeDisabled();

    await selectOption('Row 1 holds', 'item');
    await selectOption('Name', '1');
    await selectOption('Quantity', '0');
    await press('Preview import');
    await press('Import 2 items');

    expect(await readStoredItems()).toMatchObject([
      { name: 'Oak easel', totalQty: 7 },
      { name: 'Glass vase', totalQty: 3 },
    ]);
  });

  test('names the cause of a refusal and deletes its copy of the file', async () => {
    await openSpreadsheets();
    await chooseFile('%PDF-1.7');

    expect(screen.getByText(/This is a PDF/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Choose another file' }),
    ).toBeEnabled();
    expect(
      await services.files.exists(
        `${services.files.cacheDirectory}/document-1`,
      ),
    ).toBe(false);
  });

  test('shows progress without Cancel while it writes 5,000 rows', async () => {
    await openPreview(createItemCsv(5000));
    expect(screen.getAllByText(/^Item \d+$/).length).toBeLessThan(100);
    const resumeWrites = services.databases.pause('setMany');

    await press('Import 5,000 items');
    expect(
      screen.getByRole('progressbar', { name: 'Importing items' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
    await performAction(resumeWrites);

    expect(await readStoredItems()).toHaveLength(5000);
  });

  test('leaves the inventory as it was when a write fails partway', async () => {
    const items = [buildItem({ name: 'Item 1', totalQty: 9 })];
    await openPreview(createItemCsv(1200), { items });
    services.databases.failNext('setMany', 1);

    await press('Import 1,200 items');

    expect(screen.getByText(/nothing was changed/)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Import 1,200 items' }),
    ).toBeEnabled();
    expect(await readStoredItems()).toEqual(items);
  });

  test('imports once on a double tap', async () => {
    await openPreview(createItemCsv(2));
    const button = screen.getByRole('button', { name: 'Import 2 items' });

    await performAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(screen.getByText('2 items imported')).toBeOnTheScreen();
    expect(await readStoredItems()).toHaveLength(2);
  });
});

describe('export', () => {
  test('shares a file that has nothing to import', async () => {
    await openSpreadsheets({ items: [buildItem({ name: '=1+1' })] });

    await press('Share inventory');
    const [file] = services.share.sharedFiles;
    await chooseFile(file.bytes);
    await press('Preview import');

    expect(file).toMatchObject({
      name: 'Bunting-inventory-2027-06-01.csv',
      mimeType: 'text/csv',
    });
    expect(screen.getByText('=1+1')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Nothing to import' }),
    ).toBeDisabled();
  });

  test('saves a template when there are no items', async () => {
    await openSpreadsheets();

    await press('Save template to files');

    expect(
      Buffer.from(services.documents.savedFiles[0].bytes).toString(),
    ).toMatch(/^\ufeffName,.*Notes\r\n$/);
  });

  test('says so when the file cannot be written', async () => {
    await openSpreadsheets();
    services.files.failNext('write');

    await press('Share template');

    expect(getOpenDialog()).toMatchObject({ title: 'Couldn’t export' });
  });
});
