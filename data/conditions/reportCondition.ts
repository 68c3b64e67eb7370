import { ITEM_DELETED_MESSAGE } from '../items/saveItem';
import { acceptChanges, rejectInput, type Rule } from '../rule';
import type { Condition, Item } from '../schema';
import {
  getOutOfServiceQty,
  type PendingQuantities,
  sumPendingByItemId,
} from './pending';

export interface ConditionReportInput {
  /** The id of the new record. A retry with the same id replaces it. */
  conditionRecordId: string;
  itemId: string;
  condition: Condition;
  qty: number;
}

/** Returns the units in service, less those already dirty when `condition` is `dirty`. */
export function getReportableQty(
  item: Item,
  condition: Condition,
  pending?: PendingQuantities,
): number {
  const dirtyQty = condition === 'dirty' ? (pending?.dirty ?? 0) : 0;
  return Math.max(0, item.totalQty - getOutOfServiceQty(pending) - dirtyQty);
}

/** Records a condition that was found in storage, outside any event. */
export const reportCondition: Rule<ConditionReportInput> = (
  { conditionRecordId, itemId, condition, qty },
  { records, now, formatter },
) => {
  const item = records.items[itemId];
  if (!item) {
    return rejectInput(ITEM_DELETED_MESSAGE);
  }
  if (!Number.isInteger(qty) || qty < 1) {
    return rejectInput('Enter 1 or more.', 'qty');
  }
  const pending = sumPendingByItemId(
    Object.values(records.conditionRecords).filter(
      record => record.id !== conditionRecordId,
    ),
  ).get(itemId);
  const reportableQty = getReportableQty(item, condition, pending);
  if (qty > reportableQty) {
    return rejectInput(
      reportableQty === 0
        ? `There are none left to report as ${condition}.`
        : `You can report up to ${formatter.formatNumber(reportableQty)} as ${condition}.`,
      'qty',
    );
  }
  return acceptChanges({
    conditionRecords: {
      upsert: [
        {
          id: conditionRecordId,
          itemId,
          condition,
          qty,
          resolvedQty: 0,
          writtenOffQty: 0,
          createdAt: now,
        },
      ],
    },
  });
};
