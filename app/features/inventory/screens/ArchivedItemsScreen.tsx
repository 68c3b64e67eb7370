import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { GroupedList } from '@app/components/GroupedList';
import { Screen } from '@app/components/Screen';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { useAppSelector } from '@app/redux/hooks';
import { SPACING } from '@app/theme/tokens';
import type { Item } from '@data/schema';

import { ItemRow } from '../components/ItemRow';
import { useRestoreItem } from '../hooks/useRestoreItem';
import { selectArchivedItems } from '../selectors';

export function ArchivedItemsScreen(): ReactElement {
  const items = useAppSelector(selectArchivedItems);
  const restoreItem = useRestoreItem();

  function renderRow(item: Item): ReactElement {
    return (
      <ItemRow
        item={item}
        trailing={
          <Button
            variant="text"
            label="Restore"
            accessibilityLabel={`Restore ${item.name}`}
            onPress={() => restoreItem(item)}
          />
        }
      />
    );
  }

  return (
    <Screen title="Archived">
      {items.length > 0 ? (
        <GroupedList
          rows={items}
          renderRow={renderRow}
          contentContainerStyle={styles.content}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="archive-outline"
            tone="textSecondary"
            title="Nothing archived"
            message="Archive an item you no longer rent out, and it waits here with its history."
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.md },
});
