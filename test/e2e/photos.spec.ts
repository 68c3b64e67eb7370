import { expect, test } from './support/fixtures';
import {
  createItemWithPhoto,
  deliverItem,
  getButton,
  openNewItem,
  returnWithDamage,
} from './support/photoSteps';

test('check 2: creates an item with a camera photo and finds it', async ({
  page,
  openApp,
}) => {
  await openApp();

  await createItemWithPhoto(page, 'White arch', 2);
  await page.getByLabel('Search inventory').fill('arch');

  await expect(
    getButton(page, /White arch/).locator('img'),
  ).not.toHaveJSProperty('naturalWidth', 0);
});

test('check 3: explains a denied camera and still saves the item', async ({
  page,
  openApp,
}) => {
  await openApp({ camera: 'denied' });
  await openNewItem(page, 'White arch');

  await getButton(page, 'Camera').click();
  await expect(page.getByText(/Camera access is off/)).toBeVisible();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await getButton(page, 'Save').click();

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

  await getButton(page, 'Close').click();
  await page.getByLabel('Inventory tab').click();
  await expect(getButton(page, /Plinth set/)).toContainText('1 damaged');
  await getButton(page, 'Check availability').click();
  await expect(page.getByText(/4 of 5 free/)).toBeVisible();
});
