import type {
  Category,
  ConditionRecord,
  Item,
  Kit,
  RentalEvent,
  Settings,
} from './schema';

export type RecordMap<T> = Readonly<Record<string, T>>;

/** Everything that the app stores, apart from photo files. */
export interface BusinessRecords {
  items: RecordMap<Item>;
  categories: RecordMap<Category>;
  openEvents: RecordMap<RentalEvent>;
  /** Separate from `openEvents`, so a line update is independent of history size. */
  closedEvents: RecordMap<RentalEvent>;
  conditionRecords: RecordMap<ConditionRecord>;
  kits: RecordMap<Kit>;
  settings: Settings;
}

export interface CollectionChanges<T> {
  upsert?: T[];
  /** Ids of the records to delete. */
  remove?: string[];
}

/** One atomic change to the records. */
export interface RecordChanges {
  items?: CollectionChanges<Item>;
  categories?: CollectionChanges<Category>;
  events?: CollectionChanges<RentalEvent>;
  conditionRecords?: CollectionChanges<ConditionRecord>;
  kits?: CollectionChanges<Kit>;
  settings?: Settings;
}

export function indexById<T extends { id: string }>(
  records: readonly T[],
): RecordMap<T> {
  return Object.fromEntries(records.map(record => [record.id, record]));
}

export function findEvent(
  records: BusinessRecords,
  eventId: string,
): RentalEvent | undefined {
  return records.openEvents[eventId] ?? records.closedEvents[eventId];
}

export function listEvents(records: BusinessRecords): RentalEvent[] {
  return [
    ...Object.values(records.openEvents),
    ...Object.values(records.closedEvents),
  ];
}

/** Returns the same `collection` reference when nothing in it changes. */
function applyCollectionChanges<T extends { id: string }>(
  collection: RecordMap<T>,
  { upsert = [], remove = [] }: CollectionChanges<T> = {},
): RecordMap<T> {
  if (upsert.length === 0 && !remove.some(id => id in collection)) {
    return collection;
  }
  const nextCollection = { ...collection, ...indexById(upsert) };
  for (const id of remove) {
    delete nextCollection[id];
  }
  return nextCollection;
}

export function applyChanges(
  records: BusinessRecords,
  changes: RecordChanges,
): BusinessRecords {
  const { upsert = [], remove = [] } = changes.events ?? {};
  const openEvents = upsert.filter(event => event.status !== 'closed');
  const closedEvents = upsert.filter(event => event.status === 'closed');

  return {
    items: applyCollectionChanges(records.items, changes.items),
    categories: applyCollectionChanges(records.categories, changes.categories),
    openEvents: applyCollectionChanges(records.openEvents, {
      upsert: openEvents,
      remove: [...remove, ...closedEvents.map(event => event.id)],
    }),
    closedEvents: applyCollectionChanges(records.closedEvents, {
      upsert: closedEvents,
      remove: [...remove, ...openEvents.map(event => event.id)],
    }),
    conditionRecords: applyCollectionChanges(
      records.conditionRecords,
      changes.conditionRecords,
    ),
    kits: applyCollectionChanges(records.kits, changes.kits),
    settings: changes.settings ?? records.settings,
  };
}
