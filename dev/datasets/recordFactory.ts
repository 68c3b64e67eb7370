import { addDaysToDate, convertDateToInstant } from '@data/dates';
import { INITIAL_RECORDS } from '@data/initialRecords';
import type { EventLine, Item, Photo, RentalEvent } from '@data/schema';

import {
  createPictureFileName,
  PICTURE_SIZE,
  type PictureName,
} from '../pictures/catalog';

export interface DatasetContext {
  today: string;
  createId(): string;
}

export interface ItemDefinition
  extends
    Pick<Item, 'name' | 'totalQty'>,
    Partial<
      Pick<
        Item,
        'archived' | 'notes' | 'replacementValue' | 'storageLocation' | 'tags'
      >
    > {
  category: string;
  pictures?: PictureName[];
}

export interface LineDefinition extends Partial<EventLine> {
  item: Item;
  qty: number;
  evidence?: { picture: PictureName; caption?: string }[];
}

export interface EventDefinition extends Omit<
  RentalEvent,
  'id' | 'startDate' | 'endDate' | 'lines' | 'createdAt' | 'closedAt'
> {
  /** The first and last day, relative to today. */
  dayOffsets: [number, number];
  lines: LineDefinition[];
}

/** Returns noon of the day `dayOffset` days from today. */
export function getTimestamp(
  { today }: DatasetContext,
  dayOffset: number,
): string {
  return convertDateToInstant(addDaysToDate(today, dayOffset)).toISOString();
}

function createPhoto(
  context: DatasetContext,
  picture: PictureName,
  takenAt: string,
): Photo {
  const id = context.createId();
  return {
    id,
    fileUri: createPictureFileName(picture, id),
    ...PICTURE_SIZE,
    takenAt,
  };
}

export function createItem(
  context: DatasetContext,
  { category, pictures = [], ...fields }: ItemDefinition,
  createdAt: string,
): Item {
  const categoryId = Object.values(INITIAL_RECORDS.categories).find(
    ({ name }) => name === category,
  )?.id;
  if (categoryId === undefined) {
    throw new Error(`No default category has name=${category}`);
  }
  return {
    id: context.createId(),
    categoryId,
    tags: [],
    notes: '',
    archived: false,
    ...fields,
    photos: pictures.map(picture => createPhoto(context, picture, createdAt)),
    createdAt,
    updatedAt: createdAt,
  };
}

/** Delivered lines default to fully loaded, and the rest of a closed line to good. */
function createLine(
  context: DatasetContext,
  { item, evidence = [], ...fields }: LineDefinition,
  { status, updatedAt }: Pick<RentalEvent, 'status'> & { updatedAt: string },
): EventLine {
  const { qty, dirtyQty = 0, damagedQty = 0, missingQty = 0 } = fields;
  return {
    id: context.createId(),
    itemId: item.id,
    itemName: item.name,
    replacementValue: item.replacementValue,
    loadedQty: status === 'draft' || status === 'loading' ? 0 : qty,
    goodQty: status === 'closed' ? qty - dirtyQty - damagedQty - missingQty : 0,
    dirtyQty,
    damagedQty,
    missingQty,
    ...fields,
    photos: evidence.map(({ picture, caption }) => ({
      ...createPhoto(context, picture, updatedAt),
      caption,
    })),
    updatedAt,
  };
}

export function createEvent(
  context: DatasetContext,
  { dayOffsets: [startOffset, endOffset], lines, ...fields }: EventDefinition,
): RentalEvent {
  const { status } = fields;
  const updatedAt = getTimestamp(context, Math.min(endOffset, 0));
  return {
    id: context.createId(),
    ...fields,
    startDate: addDaysToDate(context.today, startOffset),
    endDate: addDaysToDate(context.today, endOffset),
    lines: lines.map(line => createLine(context, line, { status, updatedAt })),
    createdAt: getTimestamp(context, Math.min(startOffset, 0) - 21),
    closedAt: status === 'closed' ? updatedAt : undefined,
  };
}
