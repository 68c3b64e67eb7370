import { selectActiveItems } from '@app/features/inventory/selectors';
import { createAppSelector, selectCategories } from '@app/redux/selectors';

/** The categories that have an active item, in the user's order. */
export const selectUsedCategories = createAppSelector(
  [selectCategories, selectActiveItems],
  (categories, items) => {
    const categoryIds = new Set(items.map(item => item.categoryId));
    return categories.filter(category => categoryIds.has(category.id));
  },
);
