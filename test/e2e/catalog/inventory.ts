import {
  answerDialog,
  discardChanges,
  fillField,
  fillSearch,
  goBack,
  pressButton,
  pressClosingButton,
  scrollBy,
  selectChip,
  selectMenuAction,
  selectTab,
  typeQuantity,
} from '../support/controls';
import { openRecord } from '../support/steps';
import type { Scenario } from './scenario';

export const INVENTORY_SCENARIOS: Scenario[] = [
  {
    name: 'inventory and item detail',
    options: { dataset: 'sample' },
    async run({ page, captureScreen, captureState }) {
      await selectTab(page, 'Inventory');
      await captureScreen('inventory-grid');
      await pressButton(page, 'Show as list');
      await captureScreen('inventory-list');
      await scrollBy(page, 5000);
      await pressButton(page, /^Archived/);
      await captureScreen('archived-items');
      await pressButton(page, /^Café chalkboard/);
      await captureState('item-detail-archived');
      await goBack(page);
      await goBack(page);
      await fillSearch(page, 'Trampoline');
      await captureState('inventory-no-matches');

      await openRecord(page, 'Brass lantern');
      await captureScreen('item-detail');
      await scrollBy(page, 2000);
      await captureState('item-detail-history');
      await pressButton(page, 'More actions');
      await captureState('item-menu');
      await pressClosingButton(page, 'Archive');
      await captureState('item-archive-blocked-dialog');
      await answerDialog(page, 'OK');
      await selectMenuAction(page, 'Report damage');
      await captureScreen('condition-report');
      await pressClosingButton(page, 'Cancel');
      await selectMenuAction(page, 'Duplicate');
      await captureState('item-editor-duplicate');
      await discardChanges(page);

      await pressButton(page, 'Edit');
      await captureScreen('item-editor-edit');
      await pressButton(page, 'Delete item');
      await captureState('item-delete-blocked-dialog');
      await answerDialog(page, 'OK');
      await captureState('item-editor-end');
      await fillField(page, 'Name', '');
      await fillField(page, /^Replacement value/, 'a lot');
      await typeQuantity(page, 'Total quantity', 1);
      await pressButton(page, 'Save');
      await captureScreen('item-editor-invalid');
    },
  },
  {
    name: 'needs attention and availability',
    options: { dataset: 'sample' },
    async run({ page, captureScreen, captureState }) {
      await selectTab(page, 'Inventory');
      await pressButton(page, /^Needs attention/);
      await captureScreen('needs-attention');
      await pressButton(page, 'Mark all cleaned');
      await captureState('mark-all-cleaned-dialog');
      await answerDialog(page, 'Cancel');
      await pressButton(page, /^Brass lantern 2 missing/);
      await captureScreen('condition-resolution');
      await pressButton(page, 'Write off 2');
      await captureState('write-off-dialog');
      await answerDialog(page, 'Cancel');
      await pressClosingButton(page, 'Cancel');
      await goBack(page);

      await pressButton(page, 'Check availability');
      await captureScreen('availability');
      await selectChip(page, 'Booked');
      await captureState('availability-booked');
      await pressButton(page, /^Blush panel set/);
      await captureState('availability-menu');
      await pressClosingButton(page, 'Cancel');
      await page.getByLabel('Start date').fill('2027-12-01');
      await captureState('availability-nothing-booked');
    },
  },
];
