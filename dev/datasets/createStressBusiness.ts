import { LIMITS } from '@data/limits';
import type { BusinessRecords } from '@data/records';

import { createBusinessRecords } from './createBusinessRecords';
import { createRandom } from './random';
import {
  createEvent,
  createItem,
  type EventDefinition,
  getTimestamp,
  type LineDefinition,
} from './recordFactory';

const ITEM_NAMES = [
  'Antique gold chair',
  'Hand-dyed napkin',
  'Mercury glass votive',
  'Reclaimed oak table',
  'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWW',
];

const RETURN_COUNTS = {
  goodQty: 10_001,
  dirtyQty: 11_111,
  damagedQty: 10_222,
  missingQty: 10_333,
};

/** Returns `prefix` followed by filler, exactly `length` characters long. */
function padText(prefix: string, length: number = LIMITS.nameLength): string {
  const filler =
    ' with an exceptionally long description from the International Celebration Company';
  return `${prefix.padEnd(length - 1, filler)}s`;
}

const LONG_NOTE = padText('A note', LIMITS.noteLength);

type EventVariant = Pick<EventDefinition, 'name' | 'status' | 'dayOffsets'> & {
  line: Omit<LineDefinition, 'item'>;
};

const EVENT_VARIANTS: EventVariant[] = [
  {
    name: 'Draft gala',
    status: 'draft',
    dayOffsets: [1, 45],
    line: { qty: LIMITS.quantity },
  },
  {
    name: 'Loading festival',
    status: 'loading',
    dayOffsets: [0, 2],
    line: { qty: 88_888, loadedQty: 44_444 },
  },
  {
    name: 'Out convention',
    status: 'out',
    dayOffsets: [-1, 1],
    line: { qty: 12_345 },
  },
  {
    name: 'Overdue banquet',
    status: 'out',
    dayOffsets: [-40, -12],
    line: { qty: 10_000 },
  },
  {
    name: 'Returning wedding',
    status: 'returning',
    dayOffsets: [-2, 0],
    line: { qty: 55_555, ...RETURN_COUNTS, returnNote: LONG_NOTE },
  },
  {
    name: 'Closed reception',
    status: 'closed',
    dayOffsets: [-6, -5],
    line: {
      qty: 41_667,
      plannedQty: LIMITS.quantity,
      ...RETURN_COUNTS,
      returnNote: LONG_NOTE,
    },
  },
];

/** Returns a business with the longest texts and highest quantities, and no photos. */
export function createStressBusiness(today: string): BusinessRecords {
  const { createId } = createRandom(1);
  const context = { today, createId };
  const category = { id: createId(), name: padText('Category'), sort: -1 };
  const items = ITEM_NAMES.map((name, index) => ({
    ...createItem(
      context,
      {
        name: padText(name),
        category: 'Other',
        totalQty: LIMITS.quantity,
        replacementValue: index === 0 ? LIMITS.amount : 12_345.67,
        storageLocation: padText(`Warehouse ${(index % 2) + 1}`),
        tags: [padText('First tag'), padText('Second tag')],
        notes: LONG_NOTE,
      },
      getTimestamp(context, -400),
    ),
    categoryId: category.id,
  }));
  const archivedItem = createItem(
    context,
    {
      name: padText('Archived arch'),
      category: 'Arches',
      totalQty: LIMITS.quantity,
      archived: true,
    },
    getTimestamp(context, -400),
  );

  return createBusinessRecords(context, {
    items: [...items, archivedItem],
    categories: [category],
    events: EVENT_VARIANTS.map(({ name, line, ...fields }) =>
      createEvent(context, {
        ...fields,
        name: padText(name),
        customerName: padText('Customer'),
        customerContact: '@example.com'.padStart(LIMITS.nameLength, 'events'),
        venue: padText('Venue'),
        notes: LONG_NOTE,
        lines: items.map(item => ({ item, ...line })),
      }),
    ),
    kits: [
      {
        id: createId(),
        name: padText('Kit'),
        entries: items.map(item => ({ itemId: item.id, qty: 77_777 })),
      },
    ],
    settings: {
      businessName: padText('Business'),
      lastBackupAt: getTimestamp(context, -200),
    },
  });
}
