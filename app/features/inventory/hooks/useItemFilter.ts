import { useDeferredValue, useState } from 'react';

import type { SelectionOption } from '@app/components/selection';
import { useScreenSelector } from '@app/hooks/useScreenSelector';
import type { Item } from '@data/schema';
import { searchEntries } from '@data/search';

import { selectItemSearchEntries, selectUsedCategories } from '../selectors';

// A record id cannot contain a colon, so neither value collides with a category id.
const ALL_VALUE = ':all';
const CUSTOM_VALUE = ':custom';

export interface ItemFilter {
  query: string;
  setQuery: (query: string) => void;
  options: SelectionOption<string>[];
  selectedValue: string;
  selectValue: (value: string) => void;
  /** The caller applies its custom filter; `items` then ignores categories. */
  isCustomSelected: boolean;
  items: Item[];
  clearFilter: () => void;
}

/** Searches the active items. `customLabel` adds one option before the categories. */
export function useItemFilter(customLabel?: string): ItemFilter {
  const categories = useScreenSelector(selectUsedCategories);
  const [query, setQuery] = useState('');
  const [value, selectValue] = useState(ALL_VALUE);
  const categoryId = categories.find(({ id }) => id === value)?.id;
  const isCustomSelected = value === CUSTOM_VALUE;
  const entries = useScreenSelector(selectItemSearchEntries);
  const matchingItems = searchEntries(entries, useDeferredValue(query));
  const items = categoryId
    ? matchingItems.filter(item => item.categoryId === categoryId)
    : matchingItems;

  return {
    query,
    setQuery,
    options: [
      { value: ALL_VALUE, label: 'All' },
      ...(customLabel ? [{ value: CUSTOM_VALUE, label: customLabel }] : []),
      ...categories.map(({ id, name }) => ({ value: id, label: name })),
    ],
    selectedValue: isCustomSelected ? CUSTOM_VALUE : (categoryId ?? ALL_VALUE),
    selectValue,
    isCustomSelected,
    items,
    clearFilter: () => {
      setQuery('');
      selectValue(ALL_VALUE);
    },
  };
}
