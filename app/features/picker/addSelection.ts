import { addLines } from '@data/events/packing';
import { applyChanges } from '@data/records';
import type { Rule } from '@data/rule';
import type { KitEntry, RentalEvent } from '@data/schema';

/**
 * Adds `entries` to the lines of `baseEvent` rather than to the stored ones, so
 * that a second Add after a failed write does not raise a line twice.
 */
export const addSelection: Rule<{
  baseEvent: RentalEvent;
  entries: KitEntry[];
}> = ({ baseEvent, entries }, context) => {
  const storedEvent = context.records.openEvents[baseEvent.id];
  const records = applyChanges(context.records, {
    events: {
      upsert: storedEvent && [{ ...storedEvent, lines: baseEvent.lines }],
    },
  });
  return addLines({ eventId: baseEvent.id, entries }, { ...context, records });
};
