import {
  getText,
  pressButton,
  selectChip,
  selectTab,
} from '../support/controls';
import { selectFiles, SPREADSHEET_DIRECTORY } from '../support/files';
import type { Scenario } from './scenario';

const MIXED_OUTCOME_CSV = [
  'Item,Category,Qty,Unit price',
  'Festoon lights,Lighting,8,35',
  'Festoon lights,Lighting,4,35',
  'Rattan screen,Backdrops,2,140',
  'Gold chair,Furniture,150,48',
  'Sandbag,,,',
  'Table runner,Linens,a few,6',
].join('\n');

function createCsvFile(text: string) {
  return { name: 'stock.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

export const SPREADSHEET_SCENARIOS: Scenario[] = [
  {
    name: 'spreadsheets',
    options: { dataset: 'sample' },
    async run({ page, captureScreen, captureState }) {
      await selectTab(page, 'Settings');
      await pressButton(page, /^Spreadsheets/);
      await captureScreen('spreadsheets');
      await pressButton(page, 'Import spreadsheet');
      await captureScreen('spreadsheet-file');
      await selectFiles(page, 'Choose file', createCsvFile(''));
      await getText(page, 'Can’t import this file').waitFor();
      await captureState('spreadsheet-file-invalid');

      await selectFiles(
        page,
        'Choose another file',
        `${SPREADSHEET_DIRECTORY}/sheets.xlsx`,
      );
      await getText(page, 'Which sheet lists your items?').waitFor();
      await captureScreen('spreadsheet-sheets');
      await pressButton(page, 'Back');

      await selectFiles(page, 'Choose file', createCsvFile(MIXED_OUTCOME_CSV));
      await getText(page, 'Match your columns').waitFor();
      await captureScreen('spreadsheet-columns');
      await pressButton(page, 'Preview import');
      await getText(page, 'New items').waitFor();
      await captureScreen('spreadsheet-preview');
      await selectChip(page, /updated/);
      await captureState('spreadsheet-preview-updated');
      await pressButton(page, /^Import \d+ items/);
      await getText(page, /items imported/).waitFor();
      await captureScreen('spreadsheet-report');
    },
  },
];
