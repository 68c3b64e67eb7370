import { formatEventNames } from '../events/formatEventNames';
import type { Formatter } from '../formatter';
import type { BusinessRecords } from '../records';
import {
  acceptChanges,
  rejectInput,
  type Rule,
  type RuleContext,
  type RuleResult,
} from '../rule';
import { ITEM_DELETED_MESSAGE } from './saveItem';
import { listItemBookings } from './schedule';

/** Returns the user-facing reason why the item can be neither deleted nor archived. */
export function getItemRemovalError(
  itemId: string,
  records: BusinessRecords,
  formatter: Formatter,
): string | undefined {
  const events = listItemBookings(records.openEvents, itemId).map(
    ({ event }) => event,
  );
  if (events.length === 0) {
    return undefined;
  }
  const advice =
    events.length === 1
      ? 'Close that event or take the item off it first.'
      : 'Close those events or take the item off them first.';
  return `It’s on ${formatEventNames(events, formatter)}. ${advice}`;
}

/** Also deletes the item's condition records and its entries in kits. */
export const deleteItem: Rule<string> = (itemId, { records, formatter }) => {
  const message = getItemRemovalError(itemId, records, formatter);
  if (message) {
    return rejectInput(message);
  }
  return acceptChanges({
    items: { remove: [itemId] },
    conditionRecords: {
      remove: Object.values(records.conditionRecords)
        .filter(record => record.itemId === itemId)
        .map(record => record.id),
    },
    kits: {
      upsert: Object.values(records.kits)
        .filter(kit => kit.entries.some(entry => entry.itemId === itemId))
        .map(kit => ({
          ...kit,
          entries: kit.entries.filter(entry => entry.itemId !== itemId),
        })),
    },
  });
};

function setArchived(
  itemId: string,
  archived: boolean,
  { records, now }: RuleContext,
): RuleResult {
  const item = records.items[itemId];
  if (!item) {
    return rejectInput(ITEM_DELETED_MESSAGE);
  }
  return acceptChanges({
    items: { upsert: [{ ...item, archived, updatedAt: now }] },
  });
}

export const archiveItem: Rule<string> = (itemId, context) => {
  const message = getItemRemovalError(
    itemId,
    context.records,
    context.formatter,
  );
  return message ? rejectInput(message) : setArchived(itemId, true, context);
};

export const restoreItem: Rule<string> = (itemId, context) =>
  setArchived(itemId, false, context);
