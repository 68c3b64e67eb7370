import type { ReactElement } from 'react';

import { HeaderButton } from '@app/components/HeaderButton';
import { IconButton } from '@app/components/IconButton';
import { Screen } from '@app/components/Screen';
import { useActionMenu } from '@app/hooks/useActionMenu';
import { useIsScrolled } from '@app/hooks/useIsScrolled';
import { useLeaveWhenDeleted } from '@app/hooks/useLeaveWhenDeleted';
import { useRuleAction } from '@app/hooks/useRuleAction';
import type { ScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/redux/hooks';
import { selectItem } from '@app/redux/selectors';
import { archiveItem } from '@data/items/removeItem';
import type { Item } from '@data/schema';

import { ItemDetailList } from '../components/ItemDetailList';
import { useRestoreItem } from '../hooks/useRestoreItem';

/** The scroll offset from which the header shows the item's name. */
const TITLE_OFFSET = 160;

export function ItemDetailScreen({
  navigation,
  route,
}: ScreenProps<'ItemDetail'>): ReactElement | null {
  const { itemId } = route.params;
  const item = useAppSelector(state => selectItem(state, itemId));
  const showMenu = useActionMenu();
  const applyRuleAction = useRuleAction();
  const restoreItem = useRestoreItem();
  const [isScrolled, handleScroll] = useIsScrolled(TITLE_OFFSET);
  useLeaveWhenDeleted(!item);

  if (!item) {
    return null;
  }

  function openMenu(menuItem: Item): void {
    showMenu({
      actions: [
        {
          label: 'Duplicate',
          onSelect: () =>
            navigation.navigate('ItemEditor', { sourceItemId: itemId }),
        },
        {
          label: 'Report damage',
          onSelect: () => navigation.navigate('ConditionReport', { itemId }),
        },
        menuItem.archived
          ? { label: 'Restore', onSelect: () => restoreItem(menuItem) }
          : {
              label: 'Archive',
              onSelect: () =>
                applyRuleAction(
                  archiveItem,
                  itemId,
                  `Can’t archive “${menuItem.name}”`,
                ),
            },
      ],
    });
  }

  return (
    <Screen
      title={isScrolled ? item.name : ''}
      headerRight={
        <>
          <IconButton
            icon="dots-horizontal"
            label="More actions"
            onPress={() => openMenu(item)}
          />
          <HeaderButton
            label="Edit"
            onPress={() => navigation.navigate('ItemEditor', { itemId })}
          />
        </>
      }
    >
      <ItemDetailList key={item.id} item={item} onScroll={handleScroll} />
    </Screen>
  );
}
