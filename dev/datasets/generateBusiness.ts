import { LIMITS } from '@data/limits';
import type { BusinessRecords } from '@data/records';
import type { EventStatus, Item, Kit, RentalEvent } from '@data/schema';

import { createBusinessRecords } from './createBusinessRecords';
import { createRandom, type Random } from './random';
import {
  createEvent,
  createItem,
  type DatasetContext,
  type EventDefinition,
  getTimestamp,
  type ItemDefinition,
  type LineDefinition,
} from './recordFactory';
import { SAMPLE_ITEMS } from './sample/items';
import * as vocabulary from './vocabulary';

const BUSINESS_SIZES = {
  medium: { itemCount: 500, eventCount: 300, kitCount: 5, historyDays: 1095 },
  large: { itemCount: 5000, eventCount: 3000, kitCount: 50, historyDays: 3650 },
};

const PHOTOS_PER_ITEM = 3;
const LINES_PER_EVENT = 25;
const ENTRIES_PER_KIT = 8;
const OPEN_EVENT_FRACTION = 0.05;

/** Open events take these statuses in turn. */
const OPEN_STATUSES = [
  'loading',
  'draft',
  'out',
  'draft',
  'returning',
] as const;

const ITEM_TEMPLATES: ItemDefinition[] = Object.values(SAMPLE_ITEMS);

export type BusinessSize = keyof typeof BUSINESS_SIZES;

interface GenerationOptions {
  size: BusinessSize;
  seed: number;
  today: string;
  /** Adds "City festival", in Loading, with the highest number of lines. */
  hasLongEvent?: boolean;
}

interface GenerationContext extends DatasetContext, Random {
  historyDays: number;
}

function generateItem(context: GenerationContext): Item {
  const { getInteger, selectElement } = context;
  const template = selectElement(ITEM_TEMPLATES);
  const style = selectElement(vocabulary.ITEM_STYLES);
  const color = selectElement(vocabulary.ITEM_COLORS);
  const noun = template.name.toLowerCase().split(' ').at(-1);
  const picture = template.pictures?.[0] ?? 'incompleteCrate';

  return createItem(
    context,
    {
      name: `${style} ${color} ${noun} ${getInteger(1, 99)}`,
      category: template.category,
      totalQty: template.totalQty * getInteger(2, 6),
      replacementValue: getInteger(200, 60_000) / 100,
      storageLocation: `${selectElement(vocabulary.STORAGE_AREAS)} ${getInteger(1, 6)}`,
      tags: [color, ...(template.tags ?? [])].filter(
        (tag, index, tags) => tags.indexOf(tag) === index,
      ),
      notes: template.notes ?? '',
      pictures: Array.from({ length: PHOTOS_PER_ITEM }, () => picture),
    },
    getTimestamp(context, -context.historyDays - getInteger(30, 60)),
  );
}

function generateQty(context: GenerationContext, item: Item): number {
  return context.getInteger(1, Math.ceil(item.totalQty / 2));
}

function generateReturnCounts(
  { getFraction, getInteger, selectElement }: GenerationContext,
  qty: number,
): Partial<LineDefinition> {
  const fraction = getFraction();
  if (fraction < 0.01) {
    const returnNote = selectElement(vocabulary.RETURN_NOTES);
    return { goodQty: qty - 1, damagedQty: 1, returnNote };
  }
  if (fraction < 0.015) {
    return { goodQty: qty - 1, missingQty: 1 };
  }
  const dirtyQty = fraction < 0.06 ? getInteger(1, qty) : 0;
  return { goodQty: qty - dirtyQty, dirtyQty };
}

function generateLine(
  context: GenerationContext,
  item: Item,
  status: EventStatus,
): LineDefinition {
  const qty = generateQty(context, item);
  const isHandled = context.getBoolean(0.4);
  if (status === 'loading' && isHandled) {
    return { item, qty, loadedQty: qty };
  }
  if (status === 'closed' || (status === 'returning' && isHandled)) {
    return { ...generateReturnCounts(context, qty), item, qty };
  }
  return { item, qty };
}

function generateDayOffsets(
  { getInteger, historyDays }: GenerationContext,
  status: EventStatus,
): EventDefinition['dayOffsets'] {
  const startOffsetRanges: Record<EventStatus, [number, number]> = {
    draft: [2, 180],
    loading: [0, 2],
    out: [-2, 0],
    returning: [-3, -1],
    closed: [-historyDays, -3],
  };
  const startOffset = getInteger(...startOffsetRanges[status]);
  return [startOffset, startOffset + getInteger(0, 2)];
}

function defineEvent(
  context: GenerationContext,
  items: Item[],
  status: EventStatus,
): EventDefinition {
  const { getInteger, selectElement } = context;
  const familyName = selectElement(vocabulary.FAMILY_NAMES);
  return {
    name: `${familyName} ${selectElement(vocabulary.OCCASIONS)}`,
    customerName: `${selectElement(vocabulary.GIVEN_NAMES)} ${familyName}`,
    customerContact: `(555) 010-0${getInteger(100, 199)}`,
    venue: selectElement(vocabulary.VENUES),
    status,
    dayOffsets: generateDayOffsets(context, status),
    lines: items.map(item => generateLine(context, item, status)),
  };
}

function generateEvents(
  context: GenerationContext,
  items: Item[],
  eventCount: number,
): RentalEvent[] {
  const openCount = eventCount * OPEN_EVENT_FRACTION;
  return Array.from({ length: eventCount }, (_, index) => {
    const status =
      index < openCount
        ? OPEN_STATUSES[index % OPEN_STATUSES.length]
        : undefined;
    const eventItems = context.selectDistinct(items, LINES_PER_EVENT);
    return createEvent(
      context,
      defineEvent(context, eventItems, status ?? 'closed'),
    );
  });
}

function generateLongEvent(
  context: GenerationContext,
  items: Item[],
): RentalEvent {
  const eventItems = context.selectDistinct(items, LIMITS.linesPerEvent);
  return createEvent(context, {
    ...defineEvent(context, eventItems, 'loading'),
    name: 'City festival',
    dayOffsets: [0, 0],
  });
}

function generateKit(
  context: GenerationContext,
  items: Item[],
  index: number,
): Kit {
  const style = context.selectElement(vocabulary.ITEM_STYLES);
  const occasion = context.selectElement(vocabulary.OCCASIONS);
  return {
    id: context.createId(),
    name: `${style} ${occasion} ${index + 1}`,
    entries: context
      .selectDistinct(items, ENTRIES_PER_KIT)
      .map(item => ({ itemId: item.id, qty: generateQty(context, item) })),
  };
}

/** Returns the same records for the same options. Runs without a DOM. */
export function generateBusiness({
  size,
  seed,
  today,
  hasLongEvent = false,
}: GenerationOptions): BusinessRecords {
  const { itemCount, eventCount, kitCount, historyDays } = BUSINESS_SIZES[size];
  const context = { ...createRandom(seed), today, historyDays };
  const items = Array.from({ length: itemCount }, () => generateItem(context));

  return createBusinessRecords(context, {
    items,
    events: [
      ...generateEvents(context, items, eventCount),
      ...(hasLongEvent ? [generateLongEvent(context, items)] : []),
    ],
    kits: Array.from({ length: kitCount }, (_, index) =>
      generateKit(context, items, index),
    ),
    settings: {
      businessName: 'Grand Occasions',
      lastBackupAt: getTimestamp(context, -3),
    },
  });
}
