import {
  createAppSelector,
  selectCategoriesById,
  selectItemsById,
} from '@app/redux/selectors';
import { createSearchEntry, sortByName } from '@data/search';

const selectSortedItems = createAppSelector([selectItemsById], itemsById =>
  sortByName(Object.values(itemsById)),
);

/** Items that are not archived, ordered by name. */
export const selectActiveItems = createAppSelector([selectSortedItems], items =>
  items.filter(item => !item.archived),
);

export const selectArchivedItems = createAppSelector(
  [selectSortedItems],
  items => items.filter(item => item.archived),
);

export const selectItemSearchEntries = createAppSelector(
  [selectActiveItems, selectCategoriesById],
  (items, categoriesById) =>
    items.map(item =>
      createSearchEntry(item, [
        item.name,
        categoriesById[item.categoryId]?.name,
        item.storageLocation,
        item.notes,
        ...item.tags,
      ]),
    ),
);
