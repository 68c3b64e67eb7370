import type { RootState } from '@app/redux/createAppStore';
import {
  createAppSelector,
  selectCategories,
  selectCategoriesById,
  selectClosedEventsById,
  selectItemsById,
  selectOpenEventsById,
} from '@app/redux/selectors';
import { listItemBookings } from '@data/items/schedule';
import { createSearchEntry, sortByName } from '@data/search';

/** Items that are not archived, ordered by name. */
export const selectActiveItems = createAppSelector(
  [selectItemsById],
  itemsById =>
    sortByName(Object.values(itemsById).filter(item => !item.archived)),
);

export const selectArchivedItems = createAppSelector(
  [selectItemsById],
  itemsById =>
    sortByName(Object.values(itemsById).filter(item => item.archived)),
);

/** Needs no sort, unlike `selectActiveItems`. */
export const selectHasActiveItems = createAppSelector(
  [selectItemsById],
  itemsById => Object.values(itemsById).some(item => !item.archived),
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

/** The categories of the active items, in the user's order. */
export const selectUsedCategories = createAppSelector(
  [selectCategories, selectActiveItems],
  (categories, items) => {
    const usedIds = new Set(items.map(item => item.categoryId));
    return categories.filter(category => usedIds.has(category.id));
  },
);

export function selectIsNameTaken(
  state: RootState,
  itemId: string,
  name: string,
): boolean {
  // A case-insensitive comparison is enough for a hint, and cheap on each keystroke.
  const lowerCaseName = name.trim().toLowerCase();
  return Object.values(selectItemsById(state)).some(
    item =>
      item.name.length === lowerCaseName.length &&
      item.id !== itemId &&
      item.name.toLowerCase() === lowerCaseName,
  );
}

/** The storage locations in use, the most used first. */
export const selectLocationSearchEntries = createAppSelector(
  [selectItemsById],
  itemsById => {
    const itemCounts = new Map<string, number>();
    for (const { storageLocation, archived } of Object.values(itemsById)) {
      if (storageLocation && !archived) {
        itemCounts.set(
          storageLocation,
          (itemCounts.get(storageLocation) ?? 0) + 1,
        );
      }
    }
    return [...itemCounts]
      .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
      .map(([location]) => createSearchEntry(location, [location]));
  },
);

const selectItemIdArgument = (_state: RootState, itemId: string): string =>
  itemId;

/** The item's lines on open events, soonest first. */
export const selectItemBookings = createAppSelector(
  [selectOpenEventsById, selectItemIdArgument],
  listItemBookings,
);

/** The item's delivered lines on closed events, newest first. */
export const selectItemReturnHistory = createAppSelector(
  [selectClosedEventsById, selectItemIdArgument],
  (eventsById, itemId) =>
    listItemBookings(eventsById, itemId)
      .filter(({ line }) => line.qty > 0)
      .reverse(),
);
