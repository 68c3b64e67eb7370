import { CONDITIONS } from '../conditions/pending';
import { LIMITS } from '../limits';
import type { BusinessRecords } from '../records';
import { acceptChanges, type RuleContext } from '../rule';
import type { ConditionRecord, Item, RentalEvent } from '../schema';
import { getConditionQty, getUncountedQty } from './counts';
import { createEventRule } from './eventRule';
import { getLineName, getLineValue } from './lineDetails';

export function listEventConditionRecords(
  records: BusinessRecords,
  eventId: string,
): ConditionRecord[] {
  return Object.values(records.conditionRecords).filter(
    record => record.eventId === eventId,
  );
}

/**
 * Returns one record per line and non-good condition. A record from an earlier
 * close is reused, so that its repairs are kept.
 */
export function createConditionRecords(
  event: RentalEvent,
  { records, createId, now }: RuleContext,
): ConditionRecord[] {
  const earlierRecords = listEventConditionRecords(records, event.id);
  return event.lines
    .filter(line => line.itemId in records.items)
    .flatMap(line =>
      CONDITIONS.filter(condition => getConditionQty(line, condition) > 0).map(
        condition => {
          const record = earlierRecords.find(
            earlier =>
              earlier.lineId === line.id && earlier.condition === condition,
          ) ?? {
            id: createId(),
            itemId: line.itemId,
            condition,
            resolvedQty: 0,
            writtenOffQty: 0,
            eventId: event.id,
            lineId: line.id,
            createdAt: now,
          };
          return {
            ...record,
            qty: getConditionQty(line, condition),
            eventName: event.name,
          };
        },
      ),
    );
}

export const closeEvent = createEventRule(
  { statuses: ['returning'], message: 'Start the return first.' },
  (event, _input, context) => {
    const { records, formatter, now } = context;
    const issues = event.lines
      .filter(line => getUncountedQty(line) > 0)
      .map(line => ({
        message: `${getLineName(event, line, records.items)}: ${formatter.formatNumber(getUncountedQty(line))} not counted`,
      }));
    if (issues.length > 0) {
      return { isAccepted: false, issues };
    }

    const lines = event.lines.map(line => ({
      ...line,
      itemName: getLineName(event, line, records.items),
      replacementValue: getLineValue(event, line, records.items),
    }));
    return acceptChanges({
      events: {
        upsert: [{ ...event, status: 'closed', closedAt: now, lines }],
      },
      conditionRecords: { upsert: createConditionRecords(event, context) },
    });
  },
);

/** Returns the items with their written-off units added back. */
function reverseWriteOffs(
  conditionRecords: ConditionRecord[],
  { records, now }: RuleContext,
): Item[] {
  const itemsById = new Map<string, Item>();
  for (const { itemId, writtenOffQty } of conditionRecords) {
    const item = itemsById.get(itemId) ?? records.items[itemId];
    if (item && writtenOffQty > 0) {
      const totalQty = Math.min(LIMITS.quantity, item.totalQty + writtenOffQty);
      itemsById.set(itemId, { ...item, totalQty, updatedAt: now });
    }
  }
  return [...itemsById.values()];
}

export const reopenEvent = createEventRule(
  { statuses: ['closed'], message: 'This event is already open.' },
  (event, _input, context) => {
    const conditionRecords = listEventConditionRecords(
      context.records,
      event.id,
    );
    return acceptChanges({
      events: {
        upsert: [{ ...event, status: 'returning', closedAt: undefined }],
      },
      items: { upsert: reverseWriteOffs(conditionRecords, context) },
      conditionRecords: {
        upsert: conditionRecords.map(record => ({
          ...record,
          qty: 0,
          resolvedQty: record.resolvedQty - record.writtenOffQty,
          writtenOffQty: 0,
        })),
      },
    });
  },
);
