import path from 'node:path';
import type { Page } from '@playwright/test';

import { waitForAnimations } from '../e2e/support/controls';

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Writes `screenshots/<size>-<colorScheme>/<name>.png` for both sizes. */
export async function saveScreenshots(
  page: Page,
  colorScheme: (typeof COLOR_SCHEMES)[number],
  name: string,
) {
  for (const viewport of [REGULAR_VIEWPORT, SMALL_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await waitForAnimations(page);
    const variant = `${viewport.width}x${viewport.height}-${colorScheme}`;
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`),
    });
  }
  await page.setViewportSize(REGULAR_VIEWPORT);
}
