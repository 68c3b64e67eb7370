import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@app/components/EmptyState';

/** The item editor opens above the current screen, which keeps its state. */
export function EmptyInventoryState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      title="Your inventory is empty"
      message="The pieces that you rent out appear here once you add them."
      action={{
        label: 'Add your first piece',
        onPress: () => navigation.navigate('ItemEditor', {}),
      }}
    />
  );
}
