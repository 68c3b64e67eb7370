import { type BusinessRecords, indexById } from './records';

/** The category of an item for which the user has chosen none. */
export const FALLBACK_CATEGORY_NAME = 'Other';

const DEFAULT_CATEGORY_NAMES = [
  'Arches',
  'Backdrops',
  'Signs',
  'Props',
  'Linens',
  'Soft play',
  'Furniture',
  FALLBACK_CATEGORY_NAME,
];

/** The records of a fresh install. Ids are fixed, because launch writes nothing. */
export const INITIAL_RECORDS: BusinessRecords = {
  items: {},
  categories: indexById(
    DEFAULT_CATEGORY_NAMES.map((name, index) => ({
      id: `00000000-0000-4000-8000-00000000000${index + 1}`,
      name,
      sort: index,
    })),
  ),
  openEvents: {},
  closedEvents: {},
  conditionRecords: {},
  kits: {},
  settings: {
    businessName: '',
    photoQuality: 'standard',
    turnaroundDays: 0,
    inventoryLayout: 'grid',
  },
};
