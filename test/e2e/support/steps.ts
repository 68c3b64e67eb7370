import { expect, type Page } from '@playwright/test';

import {
  fillField,
  fillSearch,
  getText,
  pressButton,
  pressClosingButton,
  selectTab,
  toggleCheckbox,
  typeQuantity,
} from './controls';
import { downloadFile, selectFiles } from './files';

const PDF_TIMEOUT_MS = 60_000;

/** Opens the event or item whose row contains `name`, from the list that is showing. */
export async function openRecord(page: Page, name: string) {
  await fillSearch(page, name);
  await page.getByRole('button', { name }).first().click();
}

export async function takePhoto(page: Page) {
  await pressButton(page, 'Camera');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Use photo');
  await expect(getText(page, 'Photos · 1 of 10')).toBeVisible();
}

export async function openNewItem(page: Page) {
  await selectTab(page, 'Inventory');
  await pressButton(page, 'New item');
}

export async function fillItem(page: Page, name: string, totalQty: number) {
  await fillField(page, 'Name', name);
  await typeQuantity(page, 'Total quantity', totalQty);
}

export async function createItemWithPhoto(
  page: Page,
  name: string,
  totalQty: number,
) {
  await openNewItem(page);
  await fillItem(page, name, totalQty);
  await takePhoto(page);
  await pressClosingButton(page, 'Save');
}

/** Creates an event today and leaves its detail screen open. */
export async function createEvent(page: Page, name: string) {
  await selectTab(page, 'Events');
  await pressButton(page, 'New event');
  await fillField(page, 'Name', name);
  await pressClosingButton(page, 'Save');
}

/** Creates an event today with one line, loads the line and delivers it. */
export async function deliverItem(page: Page, itemName: string, qty: number) {
  await createEvent(page, 'Baby shower');
  await pressButton(page, 'Add items');
  await toggleCheckbox(page, itemName);
  await pressClosingButton(page, 'Add 1 item');
  await typeQuantity(page, `${itemName} quantity`, qty);
  await pressButton(page, 'Start loading');
  await toggleCheckbox(page, itemName);
  await expect(getText(page, `${qty}/${qty}`)).toBeVisible();
  await pressButton(page, 'Mark delivered');
}

/** Counts the line back with one damaged unit, a note and a camera photo. */
export async function returnWithDamage(
  page: Page,
  itemName: string,
  goodQty: number,
) {
  await selectTab(page, 'Return');
  await pressButton(page, new RegExp(`^${itemName}`));
  await typeQuantity(page, 'Good units', goodQty);
  await pressButton(page, 'Increase Damaged units');
  await fillField(page, 'Return note', 'Chipped <b>corner</b> & base');
  await takePhoto(page);
  await pressClosingButton(page, 'Save');
}

export async function waitForPdf(page: Page) {
  await page.getByAltText(/^Page 1 of/).waitFor({ timeout: PDF_TIMEOUT_MS });
}

/** Exports a backup from Settings and returns the path of the file. */
export async function exportBackup(page: Page) {
  await selectTab(page, 'Settings');
  await pressButton(page, /^Export backup/);
  const { path } = await downloadFile(page, 'Save backup');
  await pressClosingButton(page, 'Done');
  return path;
}

export async function chooseSpreadsheet(page: Page, path: string) {
  await pressButton(page, 'Import spreadsheet');
  await selectFiles(page, 'Choose file', path);
}
