import { parseAmount } from '../amounts';
import { createCategoryResolver } from '../categories/categoryResolver';
import { applyChanges } from '../records';
import {
  acceptChanges,
  rejectInput,
  type Rule,
  type ValidationIssue,
} from '../rule';
import { type Item, itemSchema, nameSchema, type Photo } from '../schema';
import { addTags } from './tags';
import { validateItem } from './validateItem';

export const ITEM_DELETED_MESSAGE = 'This item has been deleted.';

type ItemFields = Omit<Item, 'id' | 'archived' | 'createdAt' | 'updatedAt'>;

export const BLANK_ITEM_FIELDS: ItemFields = {
  name: '',
  categoryId: '',
  totalQty: 1,
  tags: [],
  notes: '',
  photos: [],
};

/** The item editor's form. */
export interface ItemValues extends Pick<
  Item,
  'name' | 'categoryId' | 'tags' | 'notes'
> {
  /** Replaces `categoryId`. The category is created unless it exists. */
  newCategoryName?: string;
  /** When absent, the stored quantity is kept: a write-off may have changed it. */
  totalQty?: number;
  /** As typed. Blank when not set. */
  replacementValue: string;
  storageLocation: string;
  /** Typed tags that are not in `tags` yet. */
  tagText: string;
}

export interface SaveItemInput {
  itemId: string;
  isNew: boolean;
  values: ItemValues;
  /** When absent, the stored photos are kept. */
  photos?: Photo[];
}

function getCategoryNameIssues(name: string | undefined): ValidationIssue[] {
  const { error } = nameSchema.optional().safeParse(name);
  return (error?.issues ?? []).map(({ message }) => ({
    field: 'newCategoryName',
    message,
  }));
}

export const saveItem: Rule<SaveItemInput> = (
  { itemId, isNew, values, photos },
  context,
) => {
  const { records, now } = context;
  const storedItem = records.items[itemId];
  if (!storedItem && !isNew) {
    return rejectInput(ITEM_DELETED_MESSAGE);
  }

  const baseItem = storedItem ?? {
    ...BLANK_ITEM_FIELDS,
    id: itemId,
    archived: false,
    createdAt: now,
  };
  const amount =
    values.replacementValue.trim() === ''
      ? undefined
      : parseAmount(values.replacementValue);
  const category =
    values.newCategoryName === undefined
      ? undefined
      : createCategoryResolver(context)(values.newCategoryName.trim());
  const item: Item = {
    ...baseItem,
    name: values.name,
    categoryId: category?.id ?? values.categoryId,
    totalQty: values.totalQty ?? baseItem.totalQty,
    replacementValue: amount?.isValid ? amount.value : undefined,
    storageLocation: values.storageLocation.trim() || undefined,
    tags: addTags(values.tags, values.tagText),
    notes: values.notes,
    photos: photos ?? baseItem.photos,
    updatedAt: now,
  };

  const categories = { upsert: category ? [category] : [] };
  const issues = [
    ...validateItem(item, {
      ...context,
      records: applyChanges(records, { categories }),
    }),
    ...getCategoryNameIssues(values.newCategoryName),
    ...(amount?.isValid === false
      ? [{ field: 'replacementValue', message: amount.message }]
      : []),
  ];
  return issues.length > 0
    ? { isAccepted: false, issues }
    : acceptChanges({
        categories,
        items: { upsert: [itemSchema.parse(item)] },
      });
};
