import {
  acceptChanges,
  rejectInput,
  type Rule,
  type RuleContext,
  type RuleResult,
} from '../rule';
import type { ConditionRecord } from '../schema';
import { getPendingQty } from './pending';

export interface ResolutionInput {
  /**
   * The record before this action. `qty` counts from it, so a retry after a
   * failed write replaces the first attempt instead of adding to it.
   */
  record: ConditionRecord;
  qty: number;
}

function resolveUnits(
  { record, qty }: ResolutionInput,
  isWriteOff: boolean,
  { records, now, formatter }: RuleContext,
): RuleResult {
  const storedRecord = records.conditionRecords[record.id];
  const item = records.items[record.itemId];
  const pendingQty = getPendingQty(record);
  if (!item || storedRecord?.qty !== record.qty || pendingQty === 0) {
    return rejectInput('These units no longer need attention.');
  }
  if (!Number.isInteger(qty) || qty < 1) {
    return rejectInput('Enter 1 or more.', 'qty');
  }
  if (qty > pendingQty) {
    const pendingText = formatter.formatCount(pendingQty, 'is', 'are');
    return rejectInput(`Only ${pendingText} ${record.condition}.`, 'qty');
  }

  const ownedQty =
    item.totalQty + storedRecord.writtenOffQty - record.writtenOffQty;
  // Reopen adds `writtenOffQty` back, so it counts only units that were owned.
  const removedQty = isWriteOff ? Math.min(qty, ownedQty) : 0;
  const totalQty = ownedQty - removedQty;
  return acceptChanges({
    conditionRecords: {
      upsert: [
        {
          ...storedRecord,
          resolvedQty: record.resolvedQty + qty,
          writtenOffQty: record.writtenOffQty + removedQty,
        },
      ],
    },
    items: {
      upsert:
        totalQty === item.totalQty
          ? []
          : [{ ...item, totalQty, updatedAt: now }],
    },
  });
}

/** Marks `qty` units as cleaned, repaired or found. */
export const resolveCondition: Rule<ResolutionInput> = (input, context) =>
  resolveUnits(input, false, context);

/** Resolves `qty` units and removes them from the item's `totalQty`. */
export const writeOffUnits: Rule<ResolutionInput> = (input, context) =>
  resolveUnits(input, true, context);

export const markAllCleaned: Rule<undefined> = (_input, { records }) =>
  acceptChanges({
    conditionRecords: {
      upsert: Object.values(records.conditionRecords)
        .filter(
          record => record.condition === 'dirty' && getPendingQty(record) > 0,
        )
        .map(record => ({ ...record, resolvedQty: record.qty })),
    },
  });
