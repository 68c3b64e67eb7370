import type { ReactElement } from 'react';

import { Screen } from '@app/components/Screen';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { EmptyInventoryState } from '@app/features/inventory/components/EmptyInventoryState';
import { selectHasActiveItems } from '@app/features/inventory/selectors';
import { useAppSelector } from '@app/redux/hooks';

import { AvailabilityList } from '../components/AvailabilityList';

export function AvailabilityScreen(): ReactElement {
  const hasItems = useAppSelector(selectHasActiveItems);
  return (
    <Screen title="Availability">
      {hasItems ? (
        <AvailabilityList />
      ) : (
        <ScreenScrollView>
          <EmptyInventoryState />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
