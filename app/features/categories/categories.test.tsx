import { screen } from '@testing-library/react-native';

import { buildItem, buildRecords, getDefaultCategoryId } from '@test/builders';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { seedRecords } from '@test/fakes/storedRecords';
import {
  chooseMenuAction,
  getOpenDialog,
  launchApp,
  openTab,
  press,
  pressDialogButton,
  typeText,
} from '@test/renderApp';

async function openCategories(
  records = buildRecords({ items: [buildItem()] }),
) {
  const services = createFakeServices();
  await seedRecords(services, records);
  await launchApp(services);
  await openTab('Settings');
  await press(/^Categories/);
}

test('adds a category', async () => {
  await openCategories();
  await press('New category');
  await typeText('Name', 'Tableware');
  await press('Save');

  expect(screen.getByRole('button', { name: /^Tableware/ })).toBeVisible();
});

test('renames a category and keeps its items', async () => {
  await openCategories();
  await press(/^Arches/);
  await typeText('Name', 'Frames');
  await press('Save');

  expect(screen.getByRole('button', { name: /^Frames/ })).toHaveTextContent(
    /1 item/,
  );
});

test('shows a duplicate name beside the field', async () => {
  await openCategories();
  await press('New category');
  await typeText('Name', 'signs');
  await press('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /You already have a category called “Signs”/,
  );
});

test('moves a category to the top', async () => {
  await openCategories();
  await press('Move Backdrops up');

  expect(
    screen.getByRole('button', { name: 'Move Backdrops up' }),
  ).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Move Arches up' })).toBeEnabled();
});

test('deletes an empty category after confirmation', async () => {
  await openCategories();
  await press(/^Signs/);
  await press('Delete category');
  await pressDialogButton('Delete category');

  expect(screen.queryByText('Signs')).toBeNull();
});

test('asks where the items of a deleted category go', async () => {
  await openCategories();
  await press(/^Arches/);
  await press('Delete category');
  await chooseMenuAction('Props');
  expect(getOpenDialog()?.message).toBe('1 item moves to “Props”.');
  await pressDialogButton('Delete category');

  expect(screen.getByRole('button', { name: /^Props/ })).toHaveTextContent(
    /1 item/,
  );
});

test('explains why the last category cannot be deleted', async () => {
  const records = buildRecords();
  const categoryId = getDefaultCategoryId('Other');
  await openCategories({
    ...records,
    categories: { [categoryId]: records.categories[categoryId] },
  });
  await press(/^Other/);

  expect(screen.getByText(/your last one can’t be deleted/)).toBeVisible();
  expect(screen.queryByText('Delete category')).toBeNull();
});
