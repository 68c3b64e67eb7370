import { pressButton, selectTab } from '../support/controls';
import { openRecord, waitForPdf } from '../support/steps';
import type { Scenario } from './scenario';

export const REPORT_SCENARIOS: Scenario[] = [
  {
    name: 'PDF preview',
    options: { dataset: 'sample' },
    async run({ page, captureScreen, captureState }) {
      await openRecord(page, 'Graduation party');
      await pressButton(page, 'Export PDF');
      await waitForPdf(page);
      await captureScreen('pdf-record');
      await selectTab(page, 'Packing list');
      await waitForPdf(page);
      await captureState('pdf-packing-list');
      await selectTab(page, 'Customer');
      await waitForPdf(page);
      await captureState('pdf-customer-report');
    },
  },
];
