import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';

import type { ItemFilter } from '../hooks/useItemFilter';

export function NoMatchesState({
  filter,
}: {
  filter: ItemFilter;
}): ReactElement {
  return (
    <EmptyState
      icon="magnify"
      title="No matching items"
      message="Try another word or filter."
      secondaryAction={{ label: 'Show all items', onPress: filter.clearFilter }}
    />
  );
}
