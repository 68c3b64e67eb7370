import { type DateRange, getRangeError } from '../dates';
import { findEvent } from '../records';
import {
  acceptChanges,
  rejectInput,
  rejectSchemaError,
  type Rule,
} from '../rule';
import { eventSchema, type KitEntry, type RentalEvent } from '../schema';
import { createConditionRecords, listEventConditionRecords } from './closing';
import { type EventInput, MISSING_EVENT_MESSAGE } from './eventRule';
import { addEntries } from './packing';

/** The fields of the event editor. An empty text is stored as absent. */
export interface EventValues extends DateRange {
  name: string;
  customerName: string;
  customerContact: string;
  venue: string;
  notes: string;
}

const trimOptionalText = (text: string): string | undefined =>
  text.trim() || undefined;

const detailsSchema = eventSchema
  .pick({
    name: true,
    customerName: true,
    customerContact: true,
    venue: true,
    notes: true,
    startDate: true,
    endDate: true,
  })
  .superRefine((range, context) => {
    const message = getRangeError(range);
    if (message) {
      context.addIssue({ code: 'custom', path: ['endDate'], message });
    }
  });

function parseDetails(
  values: EventValues,
): ReturnType<typeof detailsSchema.safeParse> {
  return detailsSchema.safeParse({
    ...values,
    customerName: trimOptionalText(values.customerName),
    customerContact: trimOptionalText(values.customerContact),
    venue: trimOptionalText(values.venue),
    notes: trimOptionalText(values.notes),
  });
}

interface EventDetailsInput extends EventInput {
  values: EventValues;
}

/** Creates a Draft with `entries` as its lines. Repeating the call replaces it. */
export const createEvent: Rule<EventDetailsInput & { entries: KitEntry[] }> = (
  { eventId, values, entries },
  context,
) => {
  const result = parseDetails(values);
  if (!result.success) {
    return rejectSchemaError(result.error);
  }
  const event: RentalEvent = {
    ...result.data,
    id: eventId,
    status: 'draft',
    lines: [],
    createdAt: context.now,
  };
  return addEntries(event, entries, context);
};

export const updateEvent: Rule<EventDetailsInput> = (
  { eventId, values },
  { records },
) => {
  const event = findEvent(records, eventId);
  if (!event) {
    return rejectInput(MISSING_EVENT_MESSAGE);
  }
  const result = parseDetails(values);
  if (!result.success) {
    return rejectSchemaError(result.error);
  }
  const eventName = result.data.name;
  return acceptChanges({
    events: { upsert: [{ ...event, ...result.data }] },
    conditionRecords: {
      upsert: listEventConditionRecords(records, eventId)
        .filter(record => record.eventName !== eventName)
        .map(record => ({ ...record, eventName })),
    },
  });
};

/** Damage that a Returning event has already counted stays on the items. */
export const deleteEvent: Rule<EventInput> = ({ eventId }, context) => {
  const event = findEvent(context.records, eventId);
  return acceptChanges({
    events: { remove: [eventId] },
    conditionRecords: {
      upsert:
        event?.status === 'returning'
          ? createConditionRecords(event, context)
          : [],
    },
  });
};
