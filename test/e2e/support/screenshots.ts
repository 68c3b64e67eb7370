import path from 'node:path';
import type { Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');

/** Covers a screen or sheet animation, which exposes no completion event. */
const ANIMATION_DURATION_MS = 500;

// The default viewport and colour scheme come last, which restores them.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;

/** Writes `screenshots/<size>-<scheme>/<name>.png` for both sizes and colour schemes. */
export async function saveScreenshots(page: Page, name: string) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const variant = `${viewport.width}x${viewport.height}-${colorScheme}`;
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`),
      });
    }
  }
}
