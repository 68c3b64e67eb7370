import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { IconButton } from '@app/components/IconButton';
import { Screen } from '@app/components/Screen';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { useRuleAction } from '@app/hooks/useRuleAction';
import type { ScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/redux/hooks';
import { selectSettings } from '@app/redux/selectors';
import { updateSettings } from '@data/settings';

import { ArchivedItemsLink } from '../components/InventoryLinks';
import { InventoryList } from '../components/InventoryList';
import { selectHasActiveItems } from '../selectors';

export function InventoryScreen({
  navigation,
}: ScreenProps<'Inventory'>): ReactElement {
  const applyRuleAction = useRuleAction();
  const hasItems = useAppSelector(selectHasActiveItems);
  const isGrid = useAppSelector(
    state => selectSettings(state).inventoryLayout === 'grid',
  );

  function openEditor(): void {
    navigation.navigate('ItemEditor', {});
  }

  function toggleLayout(): void {
    applyRuleAction(
      updateSettings,
      { inventoryLayout: isGrid ? 'list' : 'grid' },
      'Layout not changed',
    );
  }

  return (
    <Screen
      title="Inventory"
      headerRight={
        <>
          {hasItems && (
            <>
              <IconButton
                icon="calendar-search"
                label="Check availability"
                onPress={() => navigation.navigate('Availability')}
              />
              <IconButton
                icon={isGrid ? 'view-list-outline' : 'view-grid-outline'}
                label={isGrid ? 'Show as list' : 'Show as grid'}
                onPress={toggleLayout}
              />
            </>
          )}
          <IconButton
            icon="plus"
            size={28}
            label="New item"
            onPress={openEditor}
          />
        </>
      }
    >
      {hasItems ? (
        <InventoryList isGrid={isGrid} />
      ) : (
        <ScreenScrollView>
          <EmptyState
            title="Add your first piece"
            message="Arches, linens, props: everything you rent out, with a photo and how many you own."
            action={{ label: 'Add item', onPress: openEditor }}
            secondaryAction={{
              label: 'Import spreadsheet',
              onPress: () => navigation.navigate('SpreadsheetImport'),
            }}
          />
          <ArchivedItemsLink />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
