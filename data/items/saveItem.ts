import { z } from 'zod';

import { applyChanges, type RecordChanges } from '../records';
import {
  acceptChanges,
  rejectInput,
  rejectSchemaError,
  type Rule,
  type RuleContext,
} from '../rule';
import { type Category, type Item, itemSchema, nameSchema } from '../schema';
import { validateItem } from './validateItem';

export const ITEM_DELETED_MESSAGE = 'This item has been deleted.';

export type ItemFields = Omit<
  Item,
  'id' | 'archived' | 'createdAt' | 'updatedAt'
>;

export const BLANK_ITEM_FIELDS: ItemFields = {
  name: '',
  categoryId: '',
  totalQty: 1,
  tags: [],
  notes: '',
  photos: [],
};

export interface SaveItemInput {
  itemId: string;
  isNew: boolean;
  /** Only the edited fields, so that a concurrent change to another field is kept. */
  edits: Partial<ItemFields>;
  /** Replaces `edits.categoryId`. The category is created unless it exists. */
  newCategoryName?: string;
}

const newCategorySchema = z.object({ newCategoryName: nameSchema });

function findOrCreateCategory(
  name: string,
  { records, createId }: RuleContext,
): Category {
  const categories = Object.values(records.categories);
  return (
    categories.find(
      category => category.name.toLowerCase() === name.toLowerCase(),
    ) ?? {
      id: createId(),
      name,
      sort: Math.max(-1, ...categories.map(category => category.sort)) + 1,
    }
  );
}

export const saveItem: Rule<SaveItemInput> = (
  { itemId, isNew, edits, newCategoryName },
  context,
) => {
  const { records, now } = context;
  const storedItem = records.items[itemId];
  if (!storedItem && !isNew) {
    return rejectInput(ITEM_DELETED_MESSAGE);
  }
  const item: Item = {
    ...(storedItem ?? {
      ...BLANK_ITEM_FIELDS,
      id: itemId,
      archived: false,
      createdAt: now,
    }),
    ...edits,
    updatedAt: now,
  };

  const changes: RecordChanges = {};
  if (newCategoryName !== undefined) {
    const parsed = newCategorySchema.safeParse({ newCategoryName });
    if (!parsed.success) {
      return rejectSchemaError(parsed.error);
    }
    const category = findOrCreateCategory(parsed.data.newCategoryName, context);
    item.categoryId = category.id;
    changes.categories = { upsert: [category] };
  }

  const issues = validateItem(item, {
    ...context,
    records: applyChanges(records, changes),
  });
  if (issues.length > 0) {
    return { isAccepted: false, issues };
  }
  return acceptChanges({
    ...changes,
    items: { upsert: [itemSchema.parse(item)] },
  });
};
