import { LIMITS } from './limits';
import { listPhotoFileNames, type PhotoFileChanges } from './photoReferences';
import {
  type BusinessRecords,
  type CollectionChanges,
  findEvent,
  listEvents,
  type RecordChanges,
} from './records';
import type { RentalEvent } from './schema';

/** The schema's limits keep an event with this many lines below `recordBytes`. */
export const ALWAYS_FITTING_LINE_COUNT = 50;

const ITEM_LIMIT_MESSAGE = 'Bunting holds up to 20,000 items.';
const EVENT_LIMIT_MESSAGE = 'Bunting holds up to 10,000 events.';
const PHOTO_LIMIT_MESSAGE = 'Bunting holds up to 60,000 photos.';
const EVENT_SIZE_MESSAGE =
  'An event holds up to 1.5 MB of lines, notes and captions.';

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

function countEventBytes(event: RentalEvent | undefined): number {
  return event ? countUtf8Bytes(JSON.stringify(event)) : 0;
}

// The schema's limits keep every other kind of record far below `recordBytes`.
function isOversized(event: RentalEvent): boolean {
  return (
    event.lines.length > ALWAYS_FITTING_LINE_COUNT &&
    countEventBytes(event) > LIMITS.recordBytes
  );
}

function getCountIncrease(
  { upsert = [], remove = [] }: CollectionChanges<{ id: string }> = {},
  isStored: (id: string) => boolean,
): number {
  const addedCount = upsert.filter(record => !isStored(record.id)).length;
  return addedCount - remove.filter(isStored).length;
}

/** Calls `getCount`, which walks all records, only when the count grows. */
function growsPastLimit(
  increase: number,
  getCount: () => number,
  limit: number,
): boolean {
  return increase > 0 && getCount() + increase > limit;
}

/** Returns the user-facing message for a change that grows past a limit. */
export function getChangeLimitError(
  records: BusinessRecords,
  changes: RecordChanges,
  { addedFileNames, droppedFileNames }: PhotoFileChanges,
): string | undefined {
  const hasTooManyItems = growsPastLimit(
    getCountIncrease(changes.items, id => id in records.items),
    () => Object.keys(records.items).length,
    LIMITS.itemCount,
  );
  if (hasTooManyItems) {
    return ITEM_LIMIT_MESSAGE;
  }
  const hasTooManyEvents = growsPastLimit(
    getCountIncrease(changes.events, id => Boolean(findEvent(records, id))),
    () => listEvents(records).length,
    LIMITS.eventCount,
  );
  if (hasTooManyEvents) {
    return EVENT_LIMIT_MESSAGE;
  }
  const hasTooManyPhotos = growsPastLimit(
    addedFileNames.length - droppedFileNames.length,
    () => listPhotoFileNames(records).length,
    LIMITS.photoCount,
  );
  if (hasTooManyPhotos) {
    return PHOTO_LIMIT_MESSAGE;
  }
  const hasOversizedEvent = changes.events?.upsert?.some(
    event =>
      isOversized(event) &&
      countEventBytes(event) > countEventBytes(findEvent(records, event.id)),
  );
  return hasOversizedEvent ? EVENT_SIZE_MESSAGE : undefined;
}

/** Returns the user-facing message for a complete set of records past a limit. */
export function getRecordsLimitError(
  records: BusinessRecords,
): string | undefined {
  const events = listEvents(records);
  if (Object.keys(records.items).length > LIMITS.itemCount) {
    return ITEM_LIMIT_MESSAGE;
  }
  if (events.length > LIMITS.eventCount) {
    return EVENT_LIMIT_MESSAGE;
  }
  if (listPhotoFileNames(records).length > LIMITS.photoCount) {
    return PHOTO_LIMIT_MESSAGE;
  }
  return events.some(isOversized) ? EVENT_SIZE_MESSAGE : undefined;
}
