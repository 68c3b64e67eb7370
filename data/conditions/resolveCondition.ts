import { ITEM_DELETED_MESSAGE } from '../items/saveItem';
import {
  acceptChanges,
  rejectInput,
  type Rule,
  type RuleContext,
  type RuleRejection,
} from '../rule';
import type { ConditionRecord } from '../schema';
import { getPendingQty } from './pending';

export interface ResolutionInput {
  conditionRecordId: string;
  qty: number;
}

/** Returns the record with `qty` more units resolved. */
function getResolvedRecord(
  { conditionRecordId, qty }: ResolutionInput,
  { records, formatter }: RuleContext,
): ConditionRecord | RuleRejection {
  const record = records.conditionRecords[conditionRecordId];
  if (!record || getPendingQty(record) === 0) {
    return rejectInput('This has already been taken care of.');
  }
  if (!Number.isInteger(qty) || qty < 1) {
    return rejectInput('Enter 1 or more.', 'qty');
  }
  if (qty > getPendingQty(record)) {
    const pendingText = formatter.formatCount(
      getPendingQty(record),
      'is',
      'are',
    );
    return rejectInput(`Only ${pendingText} ${record.condition}.`, 'qty');
  }
  return { ...record, resolvedQty: record.resolvedQty + qty };
}

/** Marks `qty` units as cleaned, repaired or found. */
export const resolveCondition: Rule<ResolutionInput> = (input, context) => {
  const record = getResolvedRecord(input, context);
  return 'issues' in record
    ? record
    : acceptChanges({ conditionRecords: { upsert: [record] } });
};

/** Resolves `qty` units and removes them from the item's `totalQty`. */
export const writeOffUnits: Rule<ResolutionInput> = (input, context) => {
  const record = getResolvedRecord(input, context);
  if ('issues' in record) {
    return record;
  }
  const item = context.records.items[record.itemId];
  if (!item) {
    return rejectInput(ITEM_DELETED_MESSAGE);
  }
  // Reopen adds `writtenOffQty` back, so it counts only units that were owned.
  const removedQty = Math.min(input.qty, item.totalQty);
  return acceptChanges({
    conditionRecords: {
      upsert: [{ ...record, writtenOffQty: record.writtenOffQty + removedQty }],
    },
    items: {
      upsert: [
        {
          ...item,
          totalQty: item.totalQty - removedQty,
          updatedAt: context.now,
        },
      ],
    },
  });
};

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
