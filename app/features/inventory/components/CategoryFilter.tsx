import type { ReactElement } from 'react';

import { FilterChips } from '@app/components/FilterChips';
import { useAppSelector } from '@app/redux/hooks';

import { selectUsedCategories } from '../selectors';

interface CategoryFilterProps {
  /** `undefined` selects all categories. */
  categoryId: string | undefined;
  onChange: (categoryId: string | undefined) => void;
}

/** Offers the categories that have items. */
export function CategoryFilter({
  categoryId,
  onChange,
}: CategoryFilterProps): ReactElement {
  const categories = useAppSelector(selectUsedCategories);
  const options = [
    { value: undefined, label: 'All' },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <FilterChips
      label="Category"
      options={options}
      value={categoryId}
      onChange={onChange}
    />
  );
}
