import type { ReactElement } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { GroupedCell } from '@app/components/GroupedCell';
import { Notice } from '@app/components/Notice';
import { ScreenList } from '@app/components/ScreenList';
import { SectionHeader } from '@app/components/SectionHeader';
import { PendingConditionRow } from '@app/features/conditions/components/PendingConditionRow';
import { selectItemPendingRecords } from '@app/features/conditions/selectors';
import { useScreenSelector } from '@app/hooks/useScreenSelector';
import { useAppSelector } from '@app/redux/hooks';
import { SPACING } from '@app/theme/tokens';
import type { Item } from '@data/schema';

import { useRestoreItem } from '../hooks/useRestoreItem';
import { createItemDetailRows, type ItemDetailRow } from '../itemDetailRows';
import { selectItemBookings, selectItemReturnHistory } from '../selectors';
import { BookingRow } from './BookingRow';
import { FreeByDay } from './FreeByDay';
import { ItemOverview } from './ItemOverview';

function renderRow({ item: row }: { item: ItemDetailRow }): ReactElement {
  switch (row.type) {
    case 'header':
      return <SectionHeader title={row.title} />;
    case 'placeholder':
      return (
        <GroupedCell isFirst isLast>
          <AppText
            variant="callout"
            color="textSecondary"
            style={styles.placeholder}
          >
            {row.text}
          </AppText>
        </GroupedCell>
      );
    case 'freeByDay':
      return <FreeByDay item={row.item} />;
    case 'condition':
      return (
        <View style={row.position.isFirst && styles.firstCondition}>
          <GroupedCell {...row.position}>
            <PendingConditionRow record={row.record} />
          </GroupedCell>
        </View>
      );
    case 'booking':
      return (
        <GroupedCell {...row.position}>
          <BookingRow booking={row.booking} />
        </GroupedCell>
      );
  }
}

interface ItemDetailListProps extends Pick<ScrollViewProps, 'onScroll'> {
  item: Item;
}

export function ItemDetailList({
  item,
  onScroll,
}: ItemDetailListProps): ReactElement {
  const restoreItem = useRestoreItem();
  const pendingRecords = useAppSelector(state =>
    selectItemPendingRecords(state, item.id),
  );
  const bookings = useScreenSelector(state =>
    selectItemBookings(state, item.id),
  );
  const returnHistory = useScreenSelector(state =>
    selectItemReturnHistory(state, item.id),
  );

  return (
    <ScreenList
      data={createItemDetailRows({
        item,
        pendingRecords,
        bookings,
        returnHistory,
      })}
      renderItem={renderRow}
      onScroll={onScroll}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      ListHeaderComponent={
        <>
          {item.archived && (
            <Notice
              icon="archive-outline"
              message="Archived. It’s hidden from your inventory and can’t be added to events."
              action={{ label: 'Restore', onPress: () => restoreItem(item) }}
            />
          )}
          <ItemOverview item={item} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { padding: SPACING.lg },
  firstCondition: { marginTop: SPACING.md },
});
