import type { Page } from '@playwright/test';

import {
  getButton,
  getText,
  pressButton,
  scrollBy,
  selectTab,
  toggleCheckbox,
  waitForAnimations,
} from './support/controls';
import { expect, test } from './support/fixtures';
import { openRecord } from './support/steps';

async function swipeLeft(page: Page, itemName: string) {
  const row = getButton(page, new RegExp(`^${itemName}`));
  await row.hover({ position: { x: 190, y: 20 } });
  const { y } = await row.evaluate(element => element.getBoundingClientRect());
  await page.mouse.down();
  await page.mouse.move(10, y + 20, { steps: 12 });
  await page.mouse.up();
}

test.beforeEach(({ openApp }) => openApp({ dataset: 'sample' }));

test('a swipe removes a line in Draft, and Undo restores it', async ({
  page,
}) => {
  await openRecord(page, 'First birthday');

  await swipeLeft(page, 'Ball pit');
  await expect(getButton(page, /^Ball pit/)).toBeHidden();

  await pressButton(page, 'Undo');
  await expect(getButton(page, /^Ball pit/)).toBeInViewport();
});

test('a swipe keeps the line once loading has started', async ({ page }) => {
  await openRecord(page, 'First birthday');
  await pressButton(page, 'Start loading');
  await selectTab(page, 'Packing');

  await swipeLeft(page, 'Ball pit');
  await waitForAnimations(page);

  await expect(getText(page, '6 items')).toBeVisible();
});

test('progress stays visible and current while the checklist scrolls', async ({
  page,
}) => {
  await openRecord(page, 'Garden wedding');

  await scrollBy(page, 600);
  await expect(page.getByRole('tab', { name: 'Packing' })).not.toBeInViewport();
  await toggleCheckbox(page, 'Sage napkin');

  await expect(getText(page, '234/264 loaded')).toBeInViewport();
  await expect(getButton(page, 'Mark delivered')).toBeInViewport();
});
