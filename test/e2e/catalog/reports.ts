import { pressButton } from '../support/controls';
import { openRecord, waitForPdf } from '../support/steps';
import type { Scenario } from './scenario';

export const REPORT_SCENARIOS: Scenario[] = [
  {
    name: 'PDF preview',
    options: { dataset: 'sample' },
    async run({ page, captureScreen }) {
      await openRecord(page, 'Graduation party');
      await pressButton(page, 'Export PDF');
      await waitForPdf(page);
      await captureScreen('pdf-preview');
    },
  },
];
