import { rejectInput, rejectSchemaError } from '../rule';
import { type EventLine, quantitySchema, type RentalEvent } from '../schema';
import { getEventTotals, getPlannedQty, hasReturnCounts } from './counts';
import {
  acceptEvent,
  createEventRule,
  createLineRule,
  type LineInput,
  replaceLine,
  type StatusGuard,
} from './eventRule';
import { isOut } from './status';

const LOADING_GUARD: StatusGuard = {
  statuses: ['loading'],
  message: 'This event isn’t being loaded.',
};

export function isFullyLoaded(line: EventLine): boolean {
  return line.loadedQty === line.qty;
}

export const startLoading = createEventRule(
  { statuses: ['draft'], message: 'Loading has already started.' },
  event =>
    event.lines.length === 0
      ? rejectInput('Add at least one item to the packing list first.')
      : acceptEvent({ ...event, status: 'loading' }),
);

export const setLoadedQty = createLineRule<LineInput & { loadedQty: number }>(
  LOADING_GUARD,
  ({ event, line }, { loadedQty }, { now, formatter }) => {
    if (loadedQty > line.qty) {
      return rejectInput(
        `Only ${formatter.formatCount(line.qty, 'is', 'are')} on the packing list.`,
      );
    }
    const result = quantitySchema.safeParse(loadedQty);
    return result.success
      ? acceptEvent(replaceLine(event, { ...line, loadedQty, updatedAt: now }))
      : rejectSchemaError(result.error);
  },
);

export const loadAllLines = createEventRule(
  LOADING_GUARD,
  (event, _input, { now }) =>
    acceptEvent({
      ...event,
      lines: event.lines.map(line =>
        isFullyLoaded(line)
          ? line
          : { ...line, loadedQty: line.qty, updatedAt: now },
      ),
    }),
);

/** A line with unloaded units is reduced to what was loaded. */
export const markDelivered = createEventRule(
  LOADING_GUARD,
  (event, _input, { now }) => {
    if (getEventTotals(event).loadedQty === 0) {
      return rejectInput(
        'Nothing is loaded yet. Tick what is on the van first.',
      );
    }
    return acceptEvent({
      ...event,
      status: 'out',
      lines: event.lines.map(line =>
        isFullyLoaded(line)
          ? line
          : {
              ...line,
              plannedQty: line.qty,
              qty: line.loadedQty,
              updatedAt: now,
            },
      ),
    });
  },
);

export function canReturnToLoading(event: RentalEvent): boolean {
  return isOut(event) && !hasReturnCounts(event);
}

export const returnToLoading = createEventRule(
  { statuses: ['out', 'returning'], message: 'This event isn’t out.' },
  (event, _input, { records, now }) => {
    if (hasReturnCounts(event)) {
      return rejectInput('Some items are already counted back in.');
    }
    // A reopened event can hold an item that was archived or deleted after close.
    const inactiveLine = event.lines.find(
      line => records.items[line.itemId]?.archived !== false,
    );
    if (inactiveLine) {
      return rejectInput(
        `“${inactiveLine.itemName}” is no longer in your inventory.`,
      );
    }
    return acceptEvent({
      ...event,
      status: 'loading',
      lines: event.lines.map(line => ({
        ...line,
        qty: getPlannedQty(line),
        plannedQty: undefined,
        updatedAt: now,
      })),
    });
  },
);
