import {
  answerDialog,
  discardChanges,
  goBack,
  pressButton,
  pressClosingButton,
  typeQuantity,
} from '../support/controls';
import { openRecord } from '../support/steps';
import type { Scenario } from './scenario';

export const RETURN_SCENARIOS: Scenario[] = [
  {
    name: 'returns',
    options: { dataset: 'sample' },
    async run({ page, captureScreen, captureState }) {
      await openRecord(page, 'Store opening');
      await captureState('return-overdue');
      await goBack(page);

      await openRecord(page, 'Baby shower');
      await captureScreen('return');
      await pressButton(page, 'Close');
      await captureState('return-close-blocked-dialog');
      await answerDialog(page, 'OK');
      await pressButton(page, /^Cake stand/);
      await captureScreen('return-entry');
      await typeQuantity(page, 'Good units', 9);
      await pressButton(page, 'Save');
      await captureState('return-entry-invalid');
      await discardChanges(page);
      await pressButton(page, 'Rest are good');
      await captureState('return-all-counted');
      await goBack(page);

      await openRecord(page, 'Graduation party');
      await captureScreen('return-closed');
      await pressButton(page, /^Brass lantern/);
      await captureScreen('return-entry-locked');
      await pressClosingButton(page, 'Done');
      await pressButton(page, 'Reopen');
      await captureState('return-reopen-dialog');
    },
  },
];
