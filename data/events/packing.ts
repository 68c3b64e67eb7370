import { LIMITS } from '../limits';
import type { RecordMap } from '../records';
import {
  rejectInput,
  rejectSchemaError,
  type RuleContext,
  type RuleResult,
} from '../rule';
import {
  boundedIntegerSchema,
  type EventLine,
  type Item,
  type KitEntry,
  type RentalEvent,
} from '../schema';
import { getPlannedQty } from './counts';
import {
  acceptEvent,
  createEventRule,
  createLineRule,
  type EventInput,
  type LineInput,
  replaceLine,
  type StatusGuard,
} from './eventRule';
import { getLineName } from './lineDetails';

const PACKING_GUARD: StatusGuard = {
  statuses: ['draft', 'loading'],
  message: 'The packing list can’t change after delivery.',
};

const lineQtySchema = boundedIntegerSchema.min(
  1,
  'Enter 1 or more, or remove the item.',
);

function createLine(item: Item, { createId, now }: RuleContext): EventLine {
  return {
    id: createId(),
    itemId: item.id,
    itemName: item.name,
    replacementValue: item.replacementValue,
    qty: 0,
    loadedQty: 0,
    goodQty: 0,
    dirtyQty: 0,
    damagedQty: 0,
    missingQty: 0,
    photos: [],
    updatedAt: now,
  };
}

/** An item appears once on an event, so adding it again raises its line. */
export function addEntries(
  event: RentalEvent,
  entries: KitEntry[],
  context: RuleContext,
): RuleResult {
  const linesByItemId = new Map(event.lines.map(line => [line.itemId, line]));
  for (const entry of entries) {
    const item = context.records.items[entry.itemId];
    if (!item || item.archived) {
      return rejectInput('One of these items is no longer in your inventory.');
    }
    const line = linesByItemId.get(item.id) ?? createLine(item, context);
    const qty = line.qty + entry.qty;
    const result = lineQtySchema.safeParse(qty);
    if (!result.success) {
      return rejectSchemaError(result.error);
    }
    linesByItemId.set(item.id, { ...line, qty, updatedAt: context.now });
  }
  if (linesByItemId.size > LIMITS.linesPerEvent) {
    return rejectInput(
      `An event can have up to ${LIMITS.linesPerEvent} different items.`,
    );
  }
  return acceptEvent({ ...event, lines: [...linesByItemId.values()] });
}

export const addLines = createEventRule<EventInput & { entries: KitEntry[] }>(
  PACKING_GUARD,
  (event, { entries }, context) => addEntries(event, entries, context),
);

export const setLineQty = createLineRule<LineInput & { qty: number }>(
  PACKING_GUARD,
  ({ event, line }, { qty }, { now, formatter }) => {
    const result = lineQtySchema.safeParse(qty);
    if (!result.success) {
      return rejectSchemaError(result.error);
    }
    if (qty < line.loadedQty) {
      return rejectInput(
        `${formatter.formatNumber(line.loadedQty)} are already loaded. Unload ${formatter.formatNumber(line.loadedQty - qty)} first.`,
      );
    }
    return acceptEvent(replaceLine(event, { ...line, qty, updatedAt: now }));
  },
);

export const removeLine = createLineRule(PACKING_GUARD, ({ event, line }) =>
  acceptEvent({
    ...event,
    lines: event.lines.filter(({ id }) => id !== line.id),
  }),
);

/** Undoes `removeLine`: adds the line's units again, at its former index. */
export const restoreLine = createEventRule<
  EventInput & { entry: KitEntry; index: number }
>(PACKING_GUARD, (event, { entry, index }, context) => {
  const item = context.records.items[entry.itemId];
  const isListed = event.lines.some(line => line.itemId === entry.itemId);
  const lines =
    item && !isListed
      ? event.lines.toSpliced(index, 0, createLine(item, context))
      : event.lines;
  return addEntries({ ...event, lines }, [entry], context);
});

export interface PlannedEntries {
  entries: KitEntry[];
  /** Names of the lines whose item is archived or deleted. */
  skippedNames: string[];
}

/** Returns the packing list as planned, for a repeated event or a kit. */
export function getPlannedEntries(
  event: RentalEvent,
  itemsById: RecordMap<Item>,
): PlannedEntries {
  const isActive = (line: EventLine): boolean =>
    itemsById[line.itemId]?.archived === false;
  return {
    entries: event.lines
      .filter(isActive)
      .map(line => ({ itemId: line.itemId, qty: getPlannedQty(line) })),
    skippedNames: event.lines
      .filter(line => !isActive(line))
      .map(line => getLineName(event, line, itemsById)),
  };
}
