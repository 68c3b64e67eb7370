import { findEvent } from '../records';
import { rejectInput, type Rule } from '../rule';
import type { RentalEvent } from '../schema';
import { hasReturnCounts } from './counts';
import { acceptEvent, findLine } from './eventRule';

export interface UndoInput {
  eventBefore: RentalEvent;
  eventAfter: RentalEvent;
}

/** Reverts Load all or Rest are good. A line edited since then keeps its edit. */
export const undoCounts: Rule<UndoInput> = (
  { eventBefore, eventAfter },
  { records },
) => {
  const event = findEvent(records, eventAfter.id);
  if (event?.status !== eventAfter.status) {
    return rejectInput('The event has moved on to its next step.');
  }
  const revertedEvent = {
    ...event,
    lines: event.lines.map(line =>
      eventAfter.lines.includes(line)
        ? (findLine(eventBefore, line.id) ?? line)
        : line,
    ),
  };
  return acceptEvent(
    hasReturnCounts(revertedEvent)
      ? revertedEvent
      : { ...revertedEvent, status: eventBefore.status },
  );
};
