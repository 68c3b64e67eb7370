import type { Page } from '@playwright/test';

type Name = string | RegExp;

/** Returns the button of the topmost screen, sheet or menu. */
export function getButton(page: Page, name: Name) {
  return page.getByRole('button', { name, exact: true }).last();
}

/** Ignores covered screens, which stay in the DOM. */
export function getText(page: Page, text: Name) {
  return page.getByText(text).filter({ visible: true }).last();
}

export async function pressButton(page: Page, name: Name) {
  await getButton(page, name).click();
}

/** Presses a button that closes its screen, sheet or menu, and waits until it has closed. */
export async function pressClosingButton(page: Page, name: Name) {
  const button = await getButton(page, name).elementHandle();
  await button?.click();
  await button?.waitForElementState('hidden');
}

export async function answerDialog(page: Page, label: string) {
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: label, exact: true })
    .click();
}

export async function selectMenuAction(page: Page, label: string) {
  await pressButton(page, 'More actions');
  await pressClosingButton(page, label);
}

/** Selects a bottom tab or a segment. */
export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function selectChip(page: Page, name: Name) {
  await page.getByRole('radio', { name }).click();
}

export async function toggleCheckbox(page: Page, name: Name) {
  await page.getByRole('checkbox', { name }).last().click();
}

export async function fillField(page: Page, label: Name, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function fillSearch(page: Page, query: string) {
  const searchBox = page.getByRole('searchbox');
  await searchBox.click();
  await searchBox.fill(query);
}

export async function typeQuantity(page: Page, label: string, qty: number) {
  await page.getByRole('slider', { name: label }).click();
  const input = page.getByRole('textbox', { name: label });
  await input.fill(String(qty));
  await input.blur();
}

export async function goBack(page: Page) {
  await page.getByRole('link', { name: /back$/ }).click();
}

/** Cancels an editor that has changes. */
export async function discardChanges(page: Page) {
  await pressButton(page, 'Cancel');
  await answerDialog(page, 'Discard');
}

/** Scrolls the topmost screen or sheet by `distance` points. */
export async function scrollBy(page: Page, distance: number) {
  await waitForAnimations(page);
  // The left margin has no control that would consume the wheel event.
  await page.mouse.move(8, 450);
  await page.mouse.wheel(0, distance);
}

/** Covers a screen or sheet animation, which exposes no completion event. */
export async function waitForAnimations(page: Page) {
  await page.waitForTimeout(400);
}
