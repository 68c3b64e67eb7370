import type { FileChooser, Locator } from '@playwright/test';

/** Clicks `trigger` and answers the file chooser that it opens with `files`. */
export async function selectFiles(
  trigger: Locator,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const [fileChooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.click(),
  ]);
  await fileChooser.setFiles(files);
}

/** Clicks `trigger` and returns the file that the app shares or saves. */
export async function downloadFile(trigger: Locator) {
  const [download] = await Promise.all([
    trigger.page().waitForEvent('download'),
    trigger.click(),
  ]);
  return { name: download.suggestedFilename(), path: await download.path() };
}
