import {
  answerDialog,
  getText,
  goBack,
  pressButton,
  pressClosingButton,
  selectTab,
} from '../support/controls';
import { openRecord } from '../support/steps';
import type { Scenario } from './scenario';

export const PHOTO_SCENARIOS: Scenario[] = [
  {
    name: 'photos',
    options: { dataset: 'sample' },
    async run({ page, captureScreen, captureState }) {
      await selectTab(page, 'Inventory');
      await openRecord(page, 'White arch');
      await pressButton(page, 'View photos');
      await captureScreen('photo-viewer');
      await pressClosingButton(page, 'Done');
      await pressButton(page, 'Edit');
      await pressButton(page, /^Photo 2/);
      await captureScreen('photo-editor');
      await pressButton(page, 'Delete photo');
      await captureState('photo-delete-dialog');
      await answerDialog(page, 'Cancel');
      await pressClosingButton(page, 'Done');

      await pressButton(page, 'Camera');
      await captureScreen('camera');
      await pressButton(page, 'Take photo');
      await getText(page, 'Use photo').waitFor();
      await captureScreen('camera-review');
      await pressClosingButton(page, 'Cancel');
      await pressClosingButton(page, 'Cancel');
      await goBack(page);

      await openRecord(page, 'Sandbag');
      await captureState('item-detail-no-photo');
      await pressButton(page, 'Add a photo');
      await captureState('photo-source-menu');
    },
  },
];
