import { addDaysToDate } from '@data/dates';
import { createConditionRecords } from '@data/events/closing';
import { createFormatter } from '@data/formatter';
import { INITIAL_RECORDS } from '@data/initialRecords';
import { applyChanges, type BusinessRecords } from '@data/records';
import type {
  Category,
  ConditionRecord,
  Item,
  Kit,
  RentalEvent,
  Settings,
} from '@data/schema';

import type { DatasetContext } from './recordFactory';

/** Units are cleaned, repaired or found within this many days of a close. */
const RESOLUTION_DAYS = 14;

interface BusinessDefinition {
  items: Item[];
  events: RentalEvent[];
  kits: Kit[];
  /** Added to the default categories. */
  categories?: Category[];
  settings: Partial<Settings>;
}

/** Returns the records that closing each event wrote, with the older ones resolved. */
function createConditionHistory(
  { today, createId }: DatasetContext,
  records: BusinessRecords,
): ConditionRecord[] {
  const resolvedBeforeDate = addDaysToDate(today, -RESOLUTION_DAYS);
  const formatter = createFormatter({
    languageTag: 'en-US',
    currencyCode: 'USD',
    today,
  });
  return Object.values(records.closedEvents).flatMap(event =>
    createConditionRecords(event, {
      records,
      today,
      now: event.closedAt ?? event.createdAt,
      createId,
      formatter,
    }).map(record =>
      event.endDate < resolvedBeforeDate
        ? { ...record, resolvedQty: record.qty }
        : record,
    ),
  );
}

export function createBusinessRecords(
  context: DatasetContext,
  { items, events, kits, categories, settings }: BusinessDefinition,
): BusinessRecords {
  const records = applyChanges(INITIAL_RECORDS, {
    items: { upsert: items },
    categories: { upsert: categories },
    events: { upsert: events },
    kits: { upsert: kits },
    settings: { ...INITIAL_RECORDS.settings, ...settings },
  });
  return applyChanges(records, {
    conditionRecords: { upsert: createConditionHistory(context, records) },
  });
}
