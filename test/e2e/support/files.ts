import type { FileChooser, Page } from '@playwright/test';

import { pressButton } from './controls';

export const SPREADSHEET_DIRECTORY = 'test/fixtures/spreadsheets';

/** Presses `buttonName` and answers the file chooser that it opens with `files`. */
export async function selectFiles(
  page: Page,
  buttonName: string | RegExp,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, buttonName),
  ]);
  await fileChooser.setFiles(files);
}

/** Presses `buttonName` and returns the file that the app shares or saves. */
export async function downloadFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), path: await download.path() };
}
