import {
  answerDialog,
  fillField,
  getButton,
  getText,
  pressButton,
  pressClosingButton,
  selectTab,
  toggleCheckbox,
  typeQuantity,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { createEvent, fillItem, openRecord, takePhoto } from './support/steps';

const RETURN_NOTE = 'One leg is bent.';

test('takes an event from an empty install to its close and keeps it across a reload', async ({
  page,
  openApp,
}) => {
  await openApp();

  await test.step('enter items from the empty picker', async () => {
    await createEvent(page, 'Garden wedding');
    await pressButton(page, 'Add items');
    await pressButton(page, 'Add your first piece');
    await fillItem(page, 'White arch', 2);
    await takePhoto(page);
    await pressClosingButton(page, 'Save');
    await pressButton(page, 'New item');
    await fillItem(page, 'Gold chair', 40);
    await pressClosingButton(page, 'Save');
  });

  await test.step('plan the packing list', async () => {
    await toggleCheckbox(page, 'White arch');
    await toggleCheckbox(page, 'Gold chair');
    await typeQuantity(page, 'Gold chair quantity', 30);
    await pressClosingButton(page, 'Add 2 items');
  });

  await test.step('load short and deliver', async () => {
    await pressButton(page, 'Start loading');
    await toggleCheckbox(page, 'White arch');
    await typeQuantity(page, 'Gold chair loaded', 24);
    await expect(getText(page, '25/31 loaded')).toBeVisible();
    await pressButton(page, 'Mark delivered');
    await expect(page.getByRole('alertdialog')).toContainText(
      'Gold chair: 24 of 30 loaded',
    );
    await answerDialog(page, 'Deliver anyway');
  });

  await test.step('count a split return and close', async () => {
    await pressButton(page, 'Start return');
    await pressButton(page, /^Good, White arch/);
    await pressButton(page, /^Gold chair/);
    await typeQuantity(page, 'Good units', 20);
    await typeQuantity(page, 'Dirty units', 3);
    await pressButton(page, 'Increase Damaged units');
    await fillField(page, 'Return note', RETURN_NOTE);
    await pressClosingButton(page, 'Save');
    await pressButton(page, 'Close');
    await expect(getText(page, /Counts are locked/)).toBeVisible();
  });

  await test.step('find the event after a reload', async () => {
    await openApp();
    await expect(getButton(page, /^Garden wedding/)).toContainText('Closed');
    await openRecord(page, 'Garden wedding');
    await expect(getButton(page, /^Gold chair/)).toHaveAccessibleName(
      `Gold chair 20 good 3 dirty 1 damaged ${RETURN_NOTE}`,
    );
    await selectTab(page, 'Packing');
    await expect(getText(page, '30 planned')).toBeVisible();
  });

  await test.step('find the stock after a reload', async () => {
    await selectTab(page, 'Inventory');
    await expect(
      getButton(page, /^White arch/).locator('img'),
    ).not.toHaveJSProperty('naturalWidth', 0);
    await pressButton(page, 'Check availability');
    await expect(getButton(page, /^Gold chair/)).toContainText('39 of 40 free');
    await expect(getButton(page, /^Gold chair/)).toContainText(
      '3 need washing',
    );
  });
});
