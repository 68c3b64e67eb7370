import type { RecordMap } from '../records';
import {
  acceptChanges,
  rejectInput,
  rejectSchemaError,
  type Rule,
} from '../rule';
import { type Category, categorySchema } from '../schema';
import { createCategoryResolver } from './categoryResolver';

const CATEGORY_DELETED_MESSAGE = 'This category has been deleted.';

const categoryNameSchema = categorySchema.pick({ name: true });

export function sortCategories(
  categoriesById: RecordMap<Category>,
): Category[] {
  return Object.values(categoriesById).sort(
    (first, second) => first.sort - second.sort,
  );
}

export const saveCategory: Rule<{
  categoryId: string;
  isNew: boolean;
  name: string;
}> = (input, context) => {
  const { categoryId, isNew } = input;
  const storedCategory = context.records.categories[categoryId];
  if (!storedCategory && !isNew) {
    return rejectInput(CATEGORY_DELETED_MESSAGE);
  }
  const result = categoryNameSchema.safeParse(input);
  if (!result.success) {
    return rejectSchemaError(result.error);
  }

  const { name } = result.data;
  const category = createCategoryResolver({
    ...context,
    createId: () => categoryId,
  })(name);
  if (category.id !== categoryId) {
    return rejectInput(
      `You already have a category called “${category.name}”.`,
      'name',
    );
  }
  return acceptChanges({
    categories: { upsert: [{ ...(storedCategory ?? category), name }] },
  });
};

/** Swaps a category with its neighbor. At either end of the list nothing changes. */
export const moveCategory: Rule<{ categoryId: string; offset: -1 | 1 }> = (
  { categoryId, offset },
  { records },
) => {
  const categories = sortCategories(records.categories);
  const index = categories.findIndex(({ id }) => id === categoryId);
  if (index === -1) {
    return rejectInput(CATEGORY_DELETED_MESSAGE);
  }
  categories.splice(
    Math.max(0, index + offset),
    0,
    ...categories.splice(index, 1),
  );

  // Renumbering also separates equal `sort` values, which a swap would keep.
  return acceptChanges({
    categories: {
      upsert: categories.flatMap((category, sort) =>
        category.sort === sort ? [] : { ...category, sort },
      ),
    },
  });
};

/** Moves the category's items, archived ones included, to `destinationId`. */
export const deleteCategory: Rule<{
  categoryId: string;
  destinationId?: string;
}> = ({ categoryId, destinationId }, { records, now }) => {
  const remainingIds = Object.keys(records.categories).filter(
    id => id !== categoryId,
  );
  if (remainingIds.length === 0) {
    return rejectInput('Keep at least one category.');
  }

  const categories = { remove: [categoryId] };
  const items = Object.values(records.items).filter(
    item => item.categoryId === categoryId,
  );
  if (items.length === 0) {
    return acceptChanges({ categories });
  }
  if (destinationId === undefined || !remainingIds.includes(destinationId)) {
    return rejectInput('Choose another category for its items.');
  }
  return acceptChanges({
    categories,
    items: {
      upsert: items.map(item => ({
        ...item,
        categoryId: destinationId,
        updatedAt: now,
      })),
    },
  });
};
