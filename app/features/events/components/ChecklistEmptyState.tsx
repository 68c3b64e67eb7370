import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@app/components/EmptyState';
import type { RentalEvent } from '@data/schema';

interface ChecklistEmptyStateProps {
  event: RentalEvent;
  isAwaitingDelivery: boolean;
  query: string;
  onClearFilter: () => void;
}

export function ChecklistEmptyState({
  event,
  isAwaitingDelivery,
  query,
  onClearFilter,
}: ChecklistEmptyStateProps): ReactElement {
  const navigation = useNavigation();

  if (isAwaitingDelivery) {
    return (
      <EmptyState
        icon="truck-outline"
        title="Nothing is out yet"
        message="Once this event is delivered, count everything back in here."
      />
    );
  }
  if (event.lines.length === 0) {
    return (
      <EmptyState
        icon="package-variant"
        title="No items yet"
        message="Choose from your inventory and see what is free on these dates."
        action={{
          label: 'Add items',
          onPress: () =>
            navigation.navigate('ItemPicker', { eventId: event.id }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={query ? 'magnify' : 'check'}
      title={query ? 'No matching items' : 'Nothing left to do'}
      secondaryAction={{ label: 'Show all items', onPress: onClearFilter }}
    />
  );
}
