import { useAppSelector } from '@app/redux/hooks';
import type { Item } from '@data/schema';
import { searchEntries } from '@data/search';

import { selectItemSearchEntries } from '../selectors';

/** Returns the active items that match `query` and `categoryId`, ordered by name. */
export function useItemSearch(query: string, categoryId?: string): Item[] {
  const entries = useAppSelector(selectItemSearchEntries);
  const items = searchEntries(entries, query);
  return categoryId === undefined
    ? items
    : items.filter(item => item.categoryId === categoryId);
}
