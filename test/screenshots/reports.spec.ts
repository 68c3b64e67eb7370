import { cp } from 'node:fs/promises';
import path from 'node:path';

import { pressButton, selectTab } from '../e2e/support/controls';
import { downloadFile } from '../e2e/support/files';
import { test } from '../e2e/support/fixtures';
import { openRecord, waitForPdf } from '../e2e/support/steps';
import { OUTPUT_DIRECTORY } from './saveScreenshots';

const REPORTS = [
  { name: 'record', eventName: 'Graduation party', label: 'Full record' },
  { name: 'packing-list', eventName: 'Garden wedding', label: 'Packing list' },
  { name: 'customer-report', eventName: 'Graduation party', label: 'Customer' },
];

for (const { name, eventName, label } of REPORTS) {
  test(`PDF: ${name}`, async ({ page, openApp }) => {
    await openApp({ dataset: 'sample' });
    await openRecord(page, eventName);
    await pressButton(page, 'Export PDF');
    await selectTab(page, label);
    await waitForPdf(page);

    const file = await downloadFile(page, 'Share');
    await cp(file.path, path.join(OUTPUT_DIRECTORY, 'pdf', `${name}.pdf`));
  });
}
