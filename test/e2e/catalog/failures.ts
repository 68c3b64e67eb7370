import {
  answerDialog,
  getText,
  pressButton,
  pressClosingButton,
  selectMenuAction,
  selectTab,
} from '../support/controls';
import { openNewItem, openRecord } from '../support/steps';
import type { Scenario } from './scenario';

export const FAILURE_SCENARIOS: Scenario[] = [
  {
    name: 'photo failures',
    options: { camera: 'denied', library: 'denied' },
    async run({ page, updateOptions, captureState }) {
      await openNewItem(page);
      await pressButton(page, 'Camera');
      await captureState('camera-denied');
      await pressButton(page, 'Library');
      await captureState('library-denied');
      await updateOptions({ camera: 'unavailable' });
      await pressButton(page, 'Camera');
      await captureState('camera-unavailable');
      await updateOptions({ camera: undefined, disk: 'full' });
      await pressButton(page, 'Camera');
      await captureState('camera-disk-full');
    },
  },
  {
    name: 'storage and PDF failures',
    options: { dataset: 'sample' },
    async run({ page, updateOptions, captureState }) {
      await openRecord(page, 'Baby shower');
      await updateOptions({ pdf: 'fail' });
      await pressButton(page, 'Export PDF');
      await getText(page, 'Couldn’t create PDF').waitFor();
      await captureState('pdf-failed');
      await updateOptions({ pdf: undefined, disk: 'full' });
      await pressButton(page, 'Try again');
      await getText(page, 'out of space').waitFor();
      await captureState('pdf-disk-full');
      await pressClosingButton(page, 'Done');

      await selectTab(page, 'Settings');
      await pressButton(page, /^Export backup/);
      await getText(page, 'Try again').waitFor();
      await captureState('backup-disk-full');
      await pressClosingButton(page, 'Cancel');
      await pressButton(page, /^Spreadsheets/);
      await pressButton(page, 'Share inventory');
      await captureState('spreadsheet-disk-full-dialog');
      await answerDialog(page, 'OK');

      await selectTab(page, 'Events');
      await updateOptions({ disk: undefined, writes: 'fail' });
      await pressButton(page, /^Gold chair/);
      await pressButton(page, 'Increase Good units');
      await pressButton(page, 'Save');
      await captureState('write-failed-sheet');
      await pressButton(page, 'Cancel');
      await captureState('write-failed-dialog');
      await answerDialog(page, 'Leave');
      await captureState('write-failed-checklist');
      await selectMenuAction(page, 'Edit details');
      await captureState('write-failed-editor');
    },
  },
];
