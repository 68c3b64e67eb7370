import path from 'node:path';
import type { Page } from '@playwright/test';

import { waitForAnimations } from '../e2e/support/controls';

export const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

/** Covers the render that follows a `prefers-color-scheme` change. */
const RENDER_DURATION_MS = 150;

// The default comes last, which restores it.
const COLOR_SCHEMES = ['dark', 'light'] as const;

/** Writes `screenshots/<size>-<scheme>/<name>.png` for both sizes and color schemes. */
export async function saveScreenshots(page: Page, name: string) {
  await page.mouse.move(0, 0);
  for (const viewport of [REGULAR_VIEWPORT, SMALL_VIEWPORT]) {
    await page.setViewportSize(viewport);
    await waitForAnimations(page);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RENDER_DURATION_MS);
      const variant = `${viewport.width}x${viewport.height}-${colorScheme}`;
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`),
      });
    }
  }
  await page.setViewportSize(REGULAR_VIEWPORT);
}
