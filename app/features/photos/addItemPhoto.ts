import { ITEM_DELETED_MESSAGE } from '@data/items/saveItem';
import {
  acceptChanges,
  rejectInput,
  rejectSchemaError,
  type Rule,
} from '@data/rule';
import { itemSchema, type Photo } from '@data/schema';

export const addItemPhoto: Rule<{ itemId: string; photo: Photo }> = (
  { itemId, photo },
  { records, now },
) => {
  const item = records.items[itemId];
  if (!item) {
    return rejectInput(ITEM_DELETED_MESSAGE);
  }
  const result = itemSchema.safeParse({
    ...item,
    photos: [...item.photos, photo],
    updatedAt: now,
  });
  return result.success
    ? acceptChanges({ items: { upsert: [result.data] } })
    : rejectSchemaError(result.error);
};
