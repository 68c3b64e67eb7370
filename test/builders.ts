import { createFormatter } from '@data/formatter';
import { INITIAL_RECORDS } from '@data/initialRecords';
import { applyChanges, type BusinessRecords } from '@data/records';
import type {
  Category,
  ConditionRecord,
  EventLine,
  Item,
  Kit,
  Photo,
  RentalEvent,
  Settings,
} from '@data/schema';

export const TODAY = '2027-06-01';
export const NOW = '2027-06-01T12:00:00.000Z';

export const FORMATTER = createFormatter({
  languageTag: 'en-US',
  currencyCode: 'USD',
  today: TODAY,
});

let idCount = 0;

export function createTestId(): string {
  idCount += 1;
  return `id-${idCount}`;
}

/** Returns the id of the category called `name` on a fresh install. */
export function getDefaultCategoryId(name: string): string {
  const category = Object.values(INITIAL_RECORDS.categories).find(
    candidate => candidate.name === name,
  );
  if (!category) {
    throw new Error(`No default category has name=${name}`);
  }
  return category.id;
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const id = overrides.id ?? createTestId();
  return {
    id,
    fileUri: `${id}.jpg`,
    width: 1600,
    height: 1200,
    takenAt: NOW,
    ...overrides,
  };
}

export function buildItem(overrides: Partial<Item> = {}): Item {
  return {
    id: createTestId(),
    name: 'White arch',
    categoryId: getDefaultCategoryId('Arches'),
    totalQty: 2,
    tags: [],
    notes: '',
    photos: [],
    archived: false,
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildLine(
  item: Item,
  overrides: Partial<EventLine> = {},
): EventLine {
  return {
    id: createTestId(),
    itemId: item.id,
    itemName: item.name,
    replacementValue: item.replacementValue,
    qty: 1,
    loadedQty: 0,
    goodQty: 0,
    dirtyQty: 0,
    damagedQty: 0,
    missingQty: 0,
    photos: [],
    updatedAt: NOW,
    ...overrides,
  };
}

/** Builds a line whose `loadedQty` equals its `qty`, as after delivery. */
export function buildDeliveredLine(
  item: Item,
  overrides: Partial<EventLine> = {},
): EventLine {
  return buildLine(item, { loadedQty: overrides.qty ?? 1, ...overrides });
}

export function buildEvent(overrides: Partial<RentalEvent> = {}): RentalEvent {
  const startDate = overrides.startDate ?? '2027-06-10';
  return {
    id: createTestId(),
    name: 'Garden wedding',
    startDate,
    endDate: startDate,
    status: 'draft',
    lines: [],
    createdAt: NOW,
    ...overrides,
  };
}

export function buildConditionRecord(
  item: Item,
  overrides: Partial<ConditionRecord> = {},
): ConditionRecord {
  return {
    id: createTestId(),
    itemId: item.id,
    condition: 'damaged',
    qty: 1,
    resolvedQty: 0,
    writtenOffQty: 0,
    createdAt: NOW,
    ...overrides,
  };
}

export function buildKit(overrides: Partial<Kit> = {}): Kit {
  return { id: createTestId(), name: 'Ceremony', entries: [], ...overrides };
}

export interface RecordLists {
  items?: Item[];
  /** Added to the default categories. */
  categories?: Category[];
  events?: RentalEvent[];
  conditionRecords?: ConditionRecord[];
  kits?: Kit[];
  settings?: Partial<Settings>;
}

export function buildRecords(lists: RecordLists = {}): BusinessRecords {
  return applyChanges(INITIAL_RECORDS, {
    items: { upsert: lists.items },
    categories: { upsert: lists.categories },
    events: { upsert: lists.events },
    conditionRecords: { upsert: lists.conditionRecords },
    kits: { upsert: lists.kits },
    settings: { ...INITIAL_RECORDS.settings, ...lists.settings },
  });
}
