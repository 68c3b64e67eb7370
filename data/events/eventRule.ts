import { findEvent } from '../records';
import {
  acceptChanges,
  rejectInput,
  type Rule,
  type RuleContext,
  type RuleResult,
} from '../rule';
import type { EventLine, EventStatus, RentalEvent } from '../schema';

export interface EventInput {
  eventId: string;
}

export interface LineInput extends EventInput {
  lineId: string;
}

/** The statuses in which an action is allowed, and what the user reads otherwise. */
export interface StatusGuard {
  statuses: EventStatus[];
  message: string;
}

export const MISSING_EVENT_MESSAGE = 'This event no longer exists.';

/** Creates a rule that runs only when the event exists and `guard` allows it. */
export function createEventRule<Input extends EventInput = EventInput>(
  guard: StatusGuard,
  handleEvent: (
    event: RentalEvent,
    input: Input,
    context: RuleContext,
  ) => RuleResult,
): Rule<Input> {
  return (input, context) => {
    const event = findEvent(context.records, input.eventId);
    if (!event) {
      return rejectInput(MISSING_EVENT_MESSAGE);
    }
    return guard.statuses.includes(event.status)
      ? handleEvent(event, input, context)
      : rejectInput(guard.message);
  };
}

/** Like `createEventRule`, for an action on one line. */
export function createLineRule<Input extends LineInput = LineInput>(
  guard: StatusGuard,
  handleLine: (
    target: { event: RentalEvent; line: EventLine },
    input: Input,
    context: RuleContext,
  ) => RuleResult,
): Rule<Input> {
  return createEventRule<Input>(guard, (event, input, context) => {
    const line = findLine(event, input.lineId);
    return line
      ? handleLine({ event, line }, input, context)
      : rejectInput('This item is no longer on the packing list.');
  });
}

export function findLine(
  event: RentalEvent,
  lineId: string,
): EventLine | undefined {
  return event.lines.find(line => line.id === lineId);
}

/** The other lines keep their references, so their rows do not re-render. */
export function replaceLine(
  event: RentalEvent,
  updatedLine: EventLine,
): RentalEvent {
  return {
    ...event,
    lines: event.lines.map(line =>
      line.id === updatedLine.id ? updatedLine : line,
    ),
  };
}

export function acceptEvent(event: RentalEvent): RuleResult {
  return acceptChanges({ events: { upsert: [event] } });
}
