import { Platform } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import { getPhotoDirectory, getPhotoPath } from '@app/services/paths';
import {
  buildConditionRecord,
  buildEvent,
  buildItem,
  buildLine,
  buildPhoto,
  getDefaultCategoryId,
  type RecordLists,
} from '@test/builders';
import { readStoredItems, readStoredRecords } from '@test/fakes/storedRecords';
import {
  chooseMenuAction,
  getOpenDialog,
  openTab,
  performAction,
  press,
  pressDialogButton,
  pressTwice,
  renderApp,
  typeQuantity,
  typeText,
} from '@test/renderApp';

const chair = buildItem({
  name: 'Gold chair',
  totalQty: 120,
  storageLocation: 'Garage',
  photos: [buildPhoto()],
});

async function openNewItem(lists?: RecordLists) {
  const services = await renderApp(lists);
  await openTab('Inventory');
  await press('New item');
  return services;
}

async function openChair(lists?: RecordLists) {
  const services = await renderApp({ items: [chair], ...lists });
  await openTab('Inventory');
  await press(/Gold chair/);
  return services;
}

async function chooseCategory(label: string) {
  if (Platform.OS === 'ios') {
    await press(/^Category/);
  }
  const picker = screen.getByLabelText('Category');
  const options: { label: string; value: string }[] = picker.props.items;
  const index = options.findIndex(option => option.label === label);
  await performAction(() =>
    Platform.OS === 'ios'
      ? fireEvent(picker, 'change', {
          nativeEvent: { newValue: options[index]?.value, newIndex: index },
        })
      : fireEvent(picker, 'select', { nativeEvent: { position: index } }),
  );
}

describe('new item', () => {
  test('every field is stored, including a tag that is still being typed', async () => {
    const services = await openNewItem();

    await typeText('Name', 'Sage napkin');
    await chooseCategory('Linens');
    await typeQuantity('Total quantity', 200);
    await typeText(/^Replacement value/, '3,50');
    await typeText('Stored at', 'Shelf B');
    await typeText('Tags', 'green, cotton');
    await typeText('Notes', 'Wash cold');
    await press('Save');

    expect(screen.getByText('Sage napkin')).toBeVisible();
    expect(await readStoredItems(services)).toMatchObject([
      {
        name: 'Sage napkin',
        categoryId: getDefaultCategoryId('Linens'),
        totalQty: 200,
        replacementValue: 3.5,
        storageLocation: 'Shelf B',
        tags: ['green', 'cotton'],
        notes: 'Wash cold',
      },
    ]);
  });

  test('invalid fields show their errors and nothing is stored', async () => {
    const services = await openNewItem();

    await typeQuantity('Total quantity', 0);
    await typeText(/^Replacement value/, 'a lot');
    await press('Save');

    expect(screen.getByText('Enter a name.')).toBeVisible();
    expect(screen.getByText('Enter 1 or more.')).toBeVisible();
    expect(
      screen.getByText('Enter a number, such as 45 or 12.50.'),
    ).toBeVisible();
    expect(await readStoredItems(services)).toEqual([]);
  });

  test('“Save and add another” keeps the new category and the suggested location', async () => {
    const services = await openNewItem({ items: [chair] });
    await typeText('Name', 'Festoon');
    await chooseCategory('New category…');
    await typeText('New category name', 'Lighting');
    await press('Use location Garage');

    await press('Save and add another');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
    await typeText('Name', 'Uplight');
    await press('Save');

    const { items, categories } = await readStoredRecords(services);
    const lighting = Object.values(categories).find(
      ({ name }) => name === 'Lighting',
    );
    expect(
      Object.values(items).filter(item => item.categoryId === lighting?.id),
    ).toMatchObject([
      { name: 'Festoon', storageLocation: 'Garage' },
      { name: 'Uplight', storageLocation: 'Garage' },
    ]);
  });

  test('a double tap on Save stores one item', async () => {
    const services = await openNewItem();
    await typeText('Name', 'Festoon');
    await pressTwice('Save');

    expect(await readStoredItems(services)).toHaveLength(1);
  });

  test('after a failed write the form stays open, and Save stores one item', async () => {
    const services = await openNewItem();
    await typeText('Name', 'Festoon');
    services.databases.failNext('setMany');

    await press('Save');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
    await press('Save');

    expect(await readStoredItems(services)).toMatchObject([
      { name: 'Festoon' },
    ]);
  });

  test('Cancel asks before discarding typed text', async () => {
    await openNewItem();
    await typeText('Name', 'Festoon');

    await press('Cancel');
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Festoon');
  });
});

describe('existing item', () => {
  test('a tag chip removes its tag', async () => {
    const services = await openChair({
      items: [{ ...chair, tags: ['gold', 'wedding'] }],
    });
    await press('Edit');

    await press('Remove tag gold');
    await press('Save');

    expect(await readStoredItems(services)).toMatchObject([
      { tags: ['wedding'] },
    ]);
  });

  test('a quantity below the committed units shows the minimum and the reason', async () => {
    await openChair({
      events: [buildEvent({ lines: [buildLine(chair, { qty: 110 })] })],
    });
    await press('Edit');

    await typeQuantity('Total quantity', 100);
    await press('Save');

    expect(
      screen.getByText(
        '“Garden wedding” needs 110 on Jun 10. Keep at least 110.',
      ),
    ).toBeVisible();
  });

  test('Save keeps a write-off that was made from the open editor', async () => {
    const services = await openChair({
      conditionRecords: [buildConditionRecord(chair, { qty: 3 })],
    });
    await press('Edit');
    await typeText('Name', 'Chiavari chair');

    await press('Mark repaired: 3 damaged');
    await press('Write off 3');
    await pressDialogButton('Write off');
    await press('Save');

    expect(await readStoredItems(services)).toMatchObject([
      { name: 'Chiavari chair', totalQty: 117 },
    ]);
  });

  test('deleting removes the item and its photo files, and returns to the inventory', async () => {
    const services = await openChair();
    await press('Edit');

    await press('Delete item');
    expect(getOpenDialog()?.title).toBe('Delete “Gold chair”?');
    await pressDialogButton('Delete item');

    expect(screen.getByText('Add your first piece')).toBeVisible();
    expect(
      await services.files.listFiles(getPhotoDirectory(services.files)),
    ).toEqual([]);
  });

  test('a duplicate opens after Save', async () => {
    await openChair();

    await press('More actions');
    await chooseMenuAction('Duplicate');
    await press('Save');

    expect(
      screen.getByRole('heading', { name: 'Gold chair copy' }),
    ).toBeVisible();
  });

  test('a duplicate has the same fields and its own photo files', async () => {
    const services = await openChair();

    await press('More actions');
    await chooseMenuAction('Duplicate');
    await press('Save');

    const duplicate = (await readStoredItems(services)).find(
      item => item.id !== chair.id,
    );
    expect(duplicate).toMatchObject({
      name: 'Gold chair copy',
      totalQty: 120,
      storageLocation: 'Garage',
    });
    const [originalPath, copyPath] = [chair, duplicate!].map(item =>
      getPhotoPath(services.files, item.photos[0]!.fileUri),
    );
    expect(copyPath).not.toBe(originalPath);
    expect(services.files.getBytes(copyPath!)).toEqual(
      services.files.getBytes(originalPath!),
    );
  });
});

test('a name that another item has is pointed out', async () => {
  await openNewItem({ items: [chair] });

  await typeText('Name', 'gold chair');

  expect(screen.getByText(/already have an item with this name/)).toBeVisible();
});
