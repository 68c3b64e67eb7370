import {
  answerDialog,
  fillSearch,
  goBack,
  pressButton,
  pressClosingButton,
  selectChip,
  selectMenuAction,
  selectTab,
} from '../support/controls';
import { createEvent, fillItem, openRecord } from '../support/steps';
import type { Scenario } from './scenario';

export const EMPTY_SCENARIOS: Scenario[] = [
  {
    name: 'empty install',
    async run({ page, captureState }) {
      await captureState('empty-events');
      await selectTab(page, 'Inventory');
      await captureState('empty-inventory');
      await selectTab(page, 'Settings');
      await captureState('empty-settings');
      await pressButton(page, /^Your business/);
      await captureState('empty-business-editor');
      await pressClosingButton(page, 'Cancel');
      await pressButton(page, /^Kits/);
      await captureState('empty-kits');
      await goBack(page);
      await pressButton(page, /^Spreadsheets/);
      await captureState('empty-spreadsheets');

      await createEvent(page, 'Garden wedding');
      await captureState('empty-packing');
      await pressButton(page, 'Start loading');
      await captureState('empty-packing-dialog');
      await answerDialog(page, 'OK');
      await pressButton(page, 'Export PDF');
      await selectTab(page, 'Customer');
      await captureState('empty-customer-report');
      await pressClosingButton(page, 'Done');

      await pressButton(page, 'Add items');
      await captureState('empty-picker');
      await pressButton(page, 'Add your first piece');
      await captureState('empty-item-editor');
      await fillItem(page, 'White arch', 2);
      await pressClosingButton(page, 'Save');
      await selectChip(page, 'Kits');
      await captureState('empty-picker-kits');
      await pressClosingButton(page, 'Cancel');

      await selectTab(page, 'Inventory');
      await openRecord(page, 'White arch');
      await captureState('empty-item-detail');
      await selectMenuAction(page, 'Report damage');
      await pressClosingButton(page, 'Save');
      await goBack(page);
      await fillSearch(page, '');
      await pressButton(page, /^Needs attention/);
      await pressButton(page, /^White arch/);
      await pressClosingButton(page, 'Save');
      await captureState('empty-needs-attention');
      await goBack(page);

      await openRecord(page, 'White arch');
      await pressButton(page, 'Edit');
      await pressButton(page, 'Delete item');
      await captureState('item-delete-dialog');
      await answerDialog(page, 'Cancel');
      await pressClosingButton(page, 'Cancel');
      await selectMenuAction(page, 'Archive');
      await goBack(page);
      await pressButton(page, /^Archived/);
      await pressButton(page, 'Restore White arch');
      await captureState('empty-archived-items');
    },
  },
];
