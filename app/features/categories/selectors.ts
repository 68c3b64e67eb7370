import { createAppSelector, selectItemsById } from '@app/redux/selectors';

/** Includes archived items, which also need a category. */
export const selectItemCountByCategoryId = createAppSelector(
  [selectItemsById],
  itemsById => {
    const itemCountByCategoryId = new Map<string, number>();
    for (const { categoryId } of Object.values(itemsById)) {
      itemCountByCategoryId.set(
        categoryId,
        (itemCountByCategoryId.get(categoryId) ?? 0) + 1,
      );
    }
    return itemCountByCategoryId;
  },
);
