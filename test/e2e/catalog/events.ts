import {
  answerDialog,
  fillField,
  fillSearch,
  goBack,
  pressButton,
  pressClosingButton,
  scrollBy,
  selectMenuAction,
  selectTab,
  toggleCheckbox,
  typeQuantity,
} from '../support/controls';
import { openRecord } from '../support/steps';
import type { Scenario } from './scenario';

export const EVENT_SCENARIOS: Scenario[] = [
  {
    name: 'event list and editor',
    options: { dataset: 'sample' },
    async run({ page, captureScreen, captureState }) {
      await captureScreen('event-list');
      await toggleCheckbox(page, 'Overdue');
      await captureState('event-list-overdue');
      await toggleCheckbox(page, 'Overdue');
      await scrollBy(page, 2000);
      await captureState('event-list-closed');
      await fillSearch(page, 'Regatta');
      await captureState('event-list-no-matches');

      await pressButton(page, 'New event');
      await captureScreen('event-editor-new');
      await fillField(page, 'Venue', 'Elm Barn');
      await pressButton(page, 'Save');
      await captureState('event-editor-invalid');
      await pressButton(page, 'Cancel');
      await captureScreen('discard-dialog');
      await answerDialog(page, 'Discard');

      await openRecord(page, 'First birthday');
      await pressButton(page, 'More actions');
      await captureScreen('event-menu');
      await pressClosingButton(page, 'Edit details');
      await captureState('event-editor-edit');
      await pressButton(page, 'Delete event');
      await captureState('event-delete-dialog');
      await answerDialog(page, 'Cancel');
      await pressClosingButton(page, 'Cancel');
      await selectMenuAction(page, 'Repeat on new dates');
      await captureState('event-editor-repeat');
    },
  },
  {
    name: 'packing and loading',
    options: { dataset: 'sample' },
    async run({ page, captureScreen, captureState }) {
      await openRecord(page, 'First birthday');
      await captureScreen('packing-draft');
      await typeQuantity(page, 'Gold chair quantity', 500);
      await captureState('packing-overbooking-dialog');
      await answerDialog(page, 'Cancel');
      await selectTab(page, 'Loading');
      await captureState('loading-before-start');
      await selectTab(page, 'Return');
      await captureState('return-before-delivery');
      await selectTab(page, 'Packing');
      await pressButton(page, /^Ball pit/);
      await captureState('packing-line-menu');
      await pressClosingButton(page, 'Remove from event');
      await captureScreen('packing-undo-toast');
      await goBack(page);

      await openRecord(page, 'Garden wedding');
      await captureScreen('loading');
      await fillSearch(page, 'Trampoline');
      await captureState('loading-no-matches');
      await pressButton(page, 'Clear search');
      await scrollBy(page, 400);
      await captureState('loading-pinned-progress');
      await pressButton(page, 'Mark delivered');
      await captureState('loading-short-delivery-dialog');
      await answerDialog(page, 'Deliver anyway');
      await selectTab(page, 'Packing');
      await captureState('packing-locked');
      await selectTab(page, 'Loading');
      await captureState('loading-locked');
    },
  },
];
