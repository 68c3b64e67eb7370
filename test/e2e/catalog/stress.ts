import {
  answerDialog,
  discardChanges,
  goBack,
  pressButton,
  pressClosingButton,
  scrollBy,
  selectChip,
  selectMenuAction,
  selectTab,
  toggleCheckbox,
} from '../support/controls';
import { openRecord, waitForPdf } from '../support/steps';
import type { Scenario } from './scenario';

export const STRESS_SCENARIOS: Scenario[] = [
  {
    name: 'stress: events',
    options: { dataset: 'stress' },
    async run({ page, captureState }) {
      await captureState('stress-event-list');

      await openRecord(page, 'Draft gala');
      await captureState('stress-event-detail');
      await scrollBy(page, 450);
      await captureState('stress-packing');
      await selectMenuAction(page, 'Edit details');
      await captureState('stress-event-editor');
      await pressButton(page, 'Delete event');
      await captureState('stress-event-delete-dialog');
      await answerDialog(page, 'Cancel');
      await pressClosingButton(page, 'Cancel');
      await pressButton(page, 'Add items');
      await toggleCheckbox(page, 'Antique gold chair');
      await captureState('stress-picker');
      await selectChip(page, 'Kits');
      await toggleCheckbox(page, /^Kit/);
      await captureState('stress-picker-kits');
      await pressButton(page, 'Review selection');
      await captureState('stress-picker-review');
      await discardChanges(page);
      await goBack(page);

      await openRecord(page, 'Loading festival');
      await scrollBy(page, 450);
      await captureState('stress-loading');
      await pressButton(page, 'Mark delivered');
      await captureState('stress-short-delivery-dialog');
      await answerDialog(page, 'Keep loading');
      await goBack(page);

      await openRecord(page, 'Returning wedding');
      await scrollBy(page, 450);
      await captureState('stress-return');
      await pressButton(page, /^Antique gold chair/);
      await captureState('stress-return-entry');
      await pressClosingButton(page, 'Cancel');
      await goBack(page);

      await openRecord(page, 'Closed reception');
      await scrollBy(page, 450);
      await captureState('stress-return-closed');
      await selectTab(page, 'Packing');
      await captureState('stress-packing-locked');
      await pressButton(page, 'Export PDF');
      await waitForPdf(page);
      await captureState('stress-pdf');
    },
  },
  {
    name: 'stress: inventory and settings',
    options: { dataset: 'stress' },
    async run({ page, captureState }) {
      await selectTab(page, 'Inventory');
      await captureState('stress-inventory-grid');
      await pressButton(page, 'Show as list');
      await captureState('stress-inventory-list');
      await pressButton(page, /^Needs attention/);
      await captureState('stress-needs-attention');
      await pressButton(page, /^Antique gold chair.*damaged/);
      await captureState('stress-condition-resolution');
      await pressClosingButton(page, 'Cancel');
      await goBack(page);
      await pressButton(page, 'Check availability');
      await captureState('stress-availability');
      await goBack(page);

      await openRecord(page, 'Antique gold chair');
      await captureState('stress-item-detail');
      await scrollBy(page, 750);
      await captureState('stress-item-bookings');
      await selectMenuAction(page, 'Report damage');
      await captureState('stress-condition-report');
      await pressClosingButton(page, 'Cancel');
      await pressButton(page, 'Edit');
      await captureState('stress-item-editor');
      await scrollBy(page, 2000);
      await captureState('stress-item-editor-end');
      await pressClosingButton(page, 'Cancel');

      await selectTab(page, 'Settings');
      await captureState('stress-settings');
      await pressButton(page, /^Categories/);
      await captureState('stress-categories');
      await goBack(page);
      await pressButton(page, /^Kits/);
      await captureState('stress-kits');
      await pressButton(page, /^Kit with/);
      await captureState('stress-kit-editor');
    },
  },
];
