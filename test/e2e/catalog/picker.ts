import {
  fillSearch,
  pressButton,
  selectChip,
  toggleCheckbox,
  typeQuantity,
} from '../support/controls';
import { openRecord } from '../support/steps';
import type { Scenario } from './scenario';

export const PICKER_SCENARIOS: Scenario[] = [
  {
    name: 'item picker',
    options: { dataset: 'sample' },
    async run({ page, captureScreen, captureState }) {
      await openRecord(page, 'Vineyard engagement');
      await pressButton(page, 'Add items');
      await captureState('picker');
      await toggleCheckbox(page, 'Ball pit');
      await toggleCheckbox(page, 'Brass lantern');
      await typeQuantity(page, 'Brass lantern quantity', 99);
      await captureScreen('picker-selected');

      await selectChip(page, 'Kits');
      await toggleCheckbox(page, 'Toddler party');
      await captureScreen('picker-kits');
      await selectChip(page, 'All');
      await fillSearch(page, 'Trampoline');
      await captureState('picker-no-matches');

      await pressButton(page, 'Review selection');
      await captureScreen('picker-review');
      await pressButton(page, /^Add \d+ items/);
      await captureState('picker-overbooking-dialog');
    },
  },
];
