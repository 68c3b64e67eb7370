import {
  answerDialog,
  discardChanges,
  fillField,
  goBack,
  pressButton,
  pressClosingButton,
  scrollBy,
  selectTab,
} from '../support/controls';
import type { Scenario } from './scenario';

export const SETTINGS_SCENARIOS: Scenario[] = [
  {
    name: 'settings',
    options: { dataset: 'sample' },
    async run({ page, captureScreen, captureState }) {
      await selectTab(page, 'Settings');
      await captureScreen('settings');
      await scrollBy(page, 2000);
      await captureState('settings-end');
      await pressButton(page, /^Petal & Arch/);
      await captureScreen('business-editor');
      await pressButton(page, 'Change logo');
      await captureState('logo-menu');
      await pressClosingButton(page, 'Cancel');
      await pressClosingButton(page, 'Cancel');

      await pressButton(page, /^Categories/);
      await captureScreen('categories');
      await pressButton(page, 'New category');
      await fillField(page, 'Name', 'Arches');
      await pressButton(page, 'Save');
      await captureState('category-editor-invalid');
      await discardChanges(page);
      await pressButton(page, /^Arches/);
      await captureScreen('category-editor');
      await pressButton(page, 'Delete category');
      await captureState('category-destination-menu');
      await pressClosingButton(page, 'Props');
      await captureState('category-delete-dialog');
      await answerDialog(page, 'Cancel');
      await pressClosingButton(page, 'Cancel');
      await goBack(page);

      await pressButton(page, /^Kits/);
      await captureScreen('kits');
      await pressButton(page, /^Ceremony for 60/);
      await captureScreen('kit-editor');
      await pressButton(page, 'Delete kit');
      await captureState('kit-delete-dialog');
      await answerDialog(page, 'Cancel');
      await pressClosingButton(page, 'Cancel');
      await pressButton(page, 'New kit');
      await pressButton(page, 'Save');
      await captureState('kit-editor-invalid');
    },
  },
];
