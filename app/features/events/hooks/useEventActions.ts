import { useToast } from '@app/components/ToastProvider';
import { useFormatter } from '@app/hooks/useFormatter';
import { useRuleAction } from '@app/hooks/useRuleAction';
import { useAppStore } from '@app/redux/hooks';
import {
  selectEvent,
  selectItemsById,
  selectRecords,
} from '@app/redux/selectors';
import { useServices } from '@app/services/ServicesContext';
import {
  closeEvent,
  listEventConditionRecords,
  reopenEvent,
} from '@data/events/closing';
import { getEventTotals } from '@data/events/counts';
import { deleteEvent } from '@data/events/editing';
import type { EventInput } from '@data/events/eventRule';
import {
  loadAllLines,
  markDelivered,
  returnToLoading,
  startLoading,
} from '@data/events/loading';
import { countRestAsGood, startReturn } from '@data/events/returns';
import { undoCounts } from '@data/events/undo';
import type { Rule } from '@data/rule';
import type { RentalEvent } from '@data/schema';

import {
  createDeleteConfirmation,
  createReopenConfirmation,
  createShortDeliveryConfirmation,
} from '../confirmations';

export type EventActionName =
  | 'startLoading'
  | 'markDelivered'
  | 'returnToLoading'
  | 'startReturn'
  | 'closeEvent'
  | 'reopenEvent'
  | 'deleteEvent'
  | 'loadAll'
  | 'countRestAsGood';

/** The actions on a whole event, each with its confirmation and feedback. */
export function useEventActions(
  event: RentalEvent,
): Record<EventActionName, () => Promise<void>> {
  const store = useAppStore();
  const formatter = useFormatter();
  const applyRuleAction = useRuleAction();
  const showToast = useToast();
  const { dialogs, triggerHaptic } = useServices();
  const eventId = event.id;

  async function changeStatus(
    rule: Rule<EventInput>,
    rejectionTitle: string,
  ): Promise<void> {
    // An Undo from the previous status no longer applies.
    showToast(undefined);
    if (await applyRuleAction(rule, { eventId }, rejectionTitle)) {
      triggerHaptic('success');
    }
  }

  async function changeCounts(
    rule: Rule<EventInput>,
    message: string,
  ): Promise<void> {
    const eventBefore = event;
    const result = applyRuleAction(rule, { eventId }, 'Not changed');
    // The store holds the change before its write settles.
    const eventAfter = selectEvent(store.getState(), eventId);
    if ((await result) && eventAfter) {
      triggerHaptic('success');
      showToast({
        message,
        action: {
          label: 'Undo',
          onPress: () =>
            applyRuleAction(
              undoCounts,
              { eventBefore, eventAfter },
              'Can’t undo',
            ),
        },
      });
    }
  }

  return {
    startLoading: () => changeStatus(startLoading, 'Nothing to load'),
    returnToLoading: () =>
      changeStatus(returnToLoading, 'Can’t go back to loading'),
    startReturn: () => changeStatus(startReturn, 'Can’t start the return'),
    closeEvent: () => changeStatus(closeEvent, 'Can’t close yet'),
    loadAll: () => changeCounts(loadAllLines, 'Marked all as loaded'),
    countRestAsGood: () =>
      changeCounts(countRestAsGood, 'Counted the rest as good'),

    async markDelivered() {
      const { qty, loadedQty } = getEventTotals(event);
      const isShort = loadedQty > 0 && loadedQty < qty;
      const confirmation = createShortDeliveryConfirmation(
        event,
        selectItemsById(store.getState()),
        formatter,
      );
      if (!isShort || (await dialogs.requestConfirmation(confirmation))) {
        await changeStatus(markDelivered, 'Can’t mark delivered');
      }
    },
    async reopenEvent() {
      const conditionRecords = listEventConditionRecords(
        selectRecords(store.getState()),
        eventId,
      );
      if (
        await dialogs.requestConfirmation(
          createReopenConfirmation(conditionRecords, formatter),
        )
      ) {
        await changeStatus(reopenEvent, 'Can’t reopen');
      }
    },
    async deleteEvent() {
      if (
        await dialogs.requestConfirmation(
          createDeleteConfirmation(event, formatter),
        )
      ) {
        await changeStatus(deleteEvent, 'Can’t delete');
      }
    },
  };
}
