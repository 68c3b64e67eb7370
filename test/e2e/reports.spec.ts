import type { Page } from '@playwright/test';

import { pressButton } from './support/controls';
import { downloadFile } from './support/files';
import { expect, test } from './support/fixtures';
import { readPdf } from './support/pdf';
import {
  createItemWithPhoto,
  deliverItem,
  openRecord,
  returnWithDamage,
  waitForPdf,
} from './support/steps';

async function openReport(page: Page, eventName: string) {
  await openRecord(page, eventName);
  await pressButton(page, 'Export PDF');
}

async function shareReport(page: Page) {
  await waitForPdf(page);
  const { name, path } = await downloadFile(page, 'Share');
  return { name, ...(await readPdf(path)) };
}

test('check 9: the shared PDF has the header, line table, notes and thumbnails', async ({
  page,
  openApp,
}) => {
  await openApp({ dataset: 'sample' });
  await openReport(page, 'Graduation party');

  const { name, text, imageCount } = await shareReport(page);

  expect(name).toBe('Graduation-party-Event-record-2027-06-04.pdf');
  expect(text).toContain('Petal & Arch');
  expect(text).toContain('Item Planned Loaded Good Dirty Damaged Missing');
  expect(text).toContain('Gold chair 60 planned, 50 sent');
  expect(text).toContain('The van was full');
  expect(text).toContain('Cracked top edge');
  // The logo and three evidence photos.
  expect(imageCount).toBe(4);
});

test('prints a header on every page of a 300-line table', async ({
  page,
  openApp,
}) => {
  await openApp({ dataset: 'medium' });
  await openReport(page, 'City festival');

  const { text, pageCount } = await shareReport(page);

  expect(pageCount).toBeGreaterThan(10);
  expect(text.match(/Item Quantity Loaded Returned/g)).toHaveLength(pageCount);
});

// The `networkGuard` fixture blocks every request that leaves localhost and fails the test.
test('check 11: a photo, loading and a PDF need no network', async ({
  page,
  openApp,
}) => {
  await openApp();
  await createItemWithPhoto(page, 'White arch', 2);
  await deliverItem(page, 'White arch', 2);
  await returnWithDamage(page, 'White arch', 1);
  await pressButton(page, 'Close');
  await pressButton(page, 'Export PDF');

  const { text, imageCount } = await shareReport(page);

  expect(text).toContain('Chipped <b>corner</b> & base');
  expect(imageCount).toBe(1);
});
