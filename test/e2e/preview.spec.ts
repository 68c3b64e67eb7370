import { writeFile } from 'node:fs/promises';

import { PDF_ENDPOINT } from '../../dev/pdfEndpoint';
import { fillField, pressClosingButton, selectTab } from './support/controls';
import { expect, test } from './support/fixtures';
import { readPdf } from './support/pdf';
import { openNewItem } from './support/steps';

test('keeps records and photos after the dataset option is gone', async ({
  page,
  openApp,
}) => {
  await openApp({ dataset: 'sample' });
  await openApp();
  await selectTab(page, 'Inventory');

  await expect(page.getByText('Ball pit')).toBeVisible();
  await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty(
    'naturalWidth',
    960,
  );
});

test('keeps an edit of a dataset across a reload', async ({
  page,
  openApp,
}) => {
  await openApp({ dataset: 'sample' });
  await openNewItem(page);
  await fillField(page, 'Name', 'Acrylic stand');
  await pressClosingButton(page, 'Save');

  await page.reload();
  await selectTab(page, 'Inventory');

  await expect(page.getByText('Acrylic stand')).toBeVisible();
});

test.describe('on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('gives the app a phone-sized window', async ({ page, openApp }) => {
    await openApp();
    const appBody = page.frameLocator('iframe').locator('body');

    expect(await appBody.evaluate(() => [innerWidth, innerHeight])).toEqual([
      390, 844,
    ]);
  });

  test('loads the sample business and resets', async ({ page, openApp }) => {
    await openApp();
    const app = page.frameLocator('iframe');

    await page.getByRole('button', { name: 'Load sample business' }).click();
    await expect(app.getByText('Garden wedding')).toBeVisible();

    await page.getByRole('button', { name: 'Reset' }).click();
    await page.getByRole('button', { name: 'Erase data' }).click();
    await expect(app.getByText('No events yet')).toBeVisible();
  });
});

test.describe('the PDF endpoint', () => {
  const pageFormat = { pageWidth: 612, pageHeight: 792, pageMargin: 36 };

  test('prints text and images without running scripts', async ({
    request,
  }, testInfo) => {
    const pixelUri =
      'data:image/gif;base64,R0lGODlhAQABAIAAAAAAAP///ywAAAAAAQABAAACAUwAOw==';
    const html = `Packing list<img src="${pixelUri}" width="50"><script>document.write('script')</script>`;
    const response = await request.post(PDF_ENDPOINT, {
      headers: { origin: 'http://localhost' },
      data: { ...pageFormat, html },
    });
    const pdfPath = testInfo.outputPath('printed.pdf');
    await writeFile(pdfPath, await response.body());

    expect(await readPdf(pdfPath)).toEqual({
      text: 'Packing list',
      pageCount: 1,
      imageCount: 1,
    });
  });

  test('refuses a page from another origin', async ({ request }) => {
    const response = await request.post(PDF_ENDPOINT, {
      headers: { origin: 'https://example.com' },
      data: { ...pageFormat, html: 'Packing list' },
    });

    expect(response.status()).toBe(403);
  });
});
