import { expect, type Page } from '@playwright/test';

/** Returns the button of the topmost screen or modal. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function typeQuantity(page: Page, label: string, qty: number) {
  await page.getByRole('slider', { name: label }).click();
  const input = page.getByRole('textbox', { name: label });
  await input.fill(String(qty));
  await input.blur();
}

export async function takePhoto(page: Page) {
  await getButton(page, 'Camera').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
  await expect(page.getByText('Photos · 1 of 10')).toBeVisible();
}

export async function openNewItem(page: Page, name: string) {
  await page.getByLabel('Inventory tab').click();
  await getButton(page, 'New item').click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
}

export async function createItemWithPhoto(
  page: Page,
  name: string,
  totalQty: number,
) {
  await openNewItem(page, name);
  await typeQuantity(page, 'Total quantity', totalQty);
  await takePhoto(page);
  await getButton(page, 'Save').click();
  await expect(getButton(page, new RegExp(name))).toBeVisible();
}

/** Creates an event today with one line, loads the line and delivers it. */
export async function deliverItem(page: Page, itemName: string, qty: number) {
  await page.getByLabel('Events tab').click();
  await getButton(page, 'New event').click();
  await page
    .getByRole('textbox', { name: 'Name', exact: true })
    .fill('Baby shower');
  await getButton(page, 'Save').click();
  await getButton(page, 'Add items').click();
  await page.getByRole('checkbox', { name: itemName }).click();
  await getButton(page, 'Add 1 item').click();
  await expect(getButton(page, 'Add 1 item')).toBeHidden();
  await typeQuantity(page, `${itemName} quantity`, qty);
  await getButton(page, 'Start loading').click();
  await page.getByRole('checkbox', { name: itemName }).click();
  await expect(page.getByText(`${qty}/${qty}`).last()).toBeVisible();
  await getButton(page, 'Mark delivered').click();
}

/** Counts the line back with one damaged unit, a note and a camera photo. */
export async function returnWithDamage(
  page: Page,
  itemName: string,
  goodQty: number,
) {
  await page.getByRole('tab', { name: 'Return' }).click();
  await getButton(page, new RegExp(`^${itemName}`)).click();
  await typeQuantity(page, 'Good units', goodQty);
  await getButton(page, 'Increase Damaged units').click();
  await page.getByLabel('Return note').fill('Chipped <b>corner</b> & base');
  await takePhoto(page);
  await getButton(page, 'Save').click();
}
