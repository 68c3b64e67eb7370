import {
  fillField,
  fillSearch,
  getButton,
  pressButton,
  selectTab,
} from './support/controls';
import { expect, test } from './support/fixtures';
import {
  createItemWithPhoto,
  deliverItem,
  openNewItem,
  returnWithDamage,
} from './support/steps';

test('check 2: creates an item with a camera photo and finds it', async ({
  page,
  openApp,
}) => {
  await openApp();

  await createItemWithPhoto(page, 'White arch', 2);
  await fillSearch(page, 'arch');

  await expect(
    getButton(page, /White arch/).locator('img'),
  ).not.toHaveJSProperty('naturalWidth', 0);
});

test('check 3: explains a denied camera and still saves the item', async ({
  page,
  openApp,
}) => {
  await openApp({ camera: 'denied' });
  await openNewItem(page);
  await fillField(page, 'Name', 'White arch');

  await pressButton(page, 'Camera');
  await expect(page.getByText(/Camera access is off/)).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await pressButton(page, 'Save');

  await expect(getButton(page, /White arch/)).toBeVisible();
});

test('check 7: a split return with a note and a photo takes one unit out of service', async ({
  page,
  openApp,
}) => {
  await openApp();
  await createItemWithPhoto(page, 'Plinth set', 5);
  await deliverItem(page, 'Plinth set', 5);

  await returnWithDamage(page, 'Plinth set', 4);

  await expect(page.getByText('5 of 5 · 1 photo · Chipped')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Complete' })).toBeVisible();

  await pressButton(page, 'Close');
  await selectTab(page, 'Inventory');
  await expect(getButton(page, /Plinth set/)).toContainText('1 damaged');
  await pressButton(page, 'Check availability');
  await expect(page.getByText(/4 of 5 free/)).toBeVisible();
});
