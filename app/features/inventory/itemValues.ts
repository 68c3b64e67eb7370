import { formatAmountInput } from '@data/amounts';
import { FALLBACK_CATEGORY_NAME } from '@data/initialRecords';
import type { ItemValues } from '@data/items/saveItem';
import { LIMITS } from '@data/limits';
import type { Category, Item } from '@data/schema';

// Every key is present: `useEditor` shows an issue inline only for a key of its values.
const BLANK_VALUES: ItemValues = {
  name: '',
  categoryId: '',
  newCategoryName: undefined,
  totalQty: undefined,
  replacementValue: '',
  storageLocation: '',
  tags: [],
  tagText: '',
  notes: '',
};

export function getNewItemValues(categories: Category[]): ItemValues {
  const category =
    categories.find(({ name }) => name === FALLBACK_CATEGORY_NAME) ??
    categories[0];
  return { ...BLANK_VALUES, categoryId: category?.id ?? '' };
}

export function getItemValues(item: Item): ItemValues {
  return {
    ...BLANK_VALUES,
    name: item.name,
    categoryId: item.categoryId,
    replacementValue:
      item.replacementValue === undefined
        ? ''
        : formatAmountInput(item.replacementValue),
    storageLocation: item.storageLocation ?? '',
    tags: item.tags,
    notes: item.notes,
  };
}

export function getDuplicateValues(item: Item): ItemValues {
  const name = `${item.name} copy`;
  return {
    ...getItemValues(item),
    name: name.length > LIMITS.nameLength ? item.name : name,
    totalQty: Math.max(1, item.totalQty),
  };
}

/** Items entered in a row usually share their category and location. */
export function getNextItemValues(previousItem: Item): ItemValues {
  return {
    ...BLANK_VALUES,
    categoryId: previousItem.categoryId,
    storageLocation: previousItem.storageLocation ?? '',
  };
}
