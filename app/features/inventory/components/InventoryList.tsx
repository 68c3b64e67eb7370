import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getCellPosition, GroupedCell } from '@app/components/GroupedCell';
import { ScreenList } from '@app/components/ScreenList';
import { SIZES, SPACING } from '@app/theme/tokens';
import type { Item } from '@data/schema';

import { useItemFilter } from '../hooks/useItemFilter';
import { ArchivedItemsLink, NeedsAttentionLink } from './InventoryLinks';
import { CARD_MARGIN, ItemCard } from './ItemCard';
import { ItemFilterBar } from './ItemFilterBar';
import { ItemRow } from './ItemRow';
import { NoMatchesState } from './NoMatchesState';

const MIN_COLUMN_WIDTH = 170;

function useGridColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = Math.min(width, SIZES.contentWidth);
  return Math.max(
    2,
    Math.floor(contentWidth / (MIN_COLUMN_WIDTH * Math.max(1, fontScale))),
  );
}

function renderCard({ item }: { item: Item }): ReactElement {
  return <ItemCard item={item} />;
}

export function InventoryList({ isGrid }: { isGrid: boolean }): ReactElement {
  const gridColumnCount = useGridColumnCount();
  const filter = useItemFilter();
  const { items, query } = filter;

  function renderRow({
    item,
    index,
  }: {
    item: Item;
    index: number;
  }): ReactElement {
    return (
      <View style={[styles.inset, index === 0 && styles.firstRow]}>
        <GroupedCell {...getCellPosition(index, items.length)}>
          <ItemRow item={item} />
        </GroupedCell>
      </View>
    );
  }

  return (
    <ScreenList
      // Row heights measured for one layout do not apply to the other.
      key={isGrid ? 'grid' : 'list'}
      data={items}
      numColumns={isGrid ? gridColumnCount : 1}
      renderItem={isGrid ? renderCard : renderRow}
      keyExtractor={item => item.id}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={[styles.inset, styles.header]}>
          <ItemFilterBar filter={filter} />
          {query === '' && <NeedsAttentionLink />}
        </View>
      }
      ListEmptyComponent={<NoMatchesState filter={filter} />}
      ListFooterComponent={
        <View style={styles.inset}>
          <ArchivedItemsLink />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  // The cards' margins make up the rest of the page margin.
  content: { paddingHorizontal: SPACING.lg - CARD_MARGIN },
  inset: { marginHorizontal: CARD_MARGIN },
  header: { gap: SPACING.sm, marginBottom: CARD_MARGIN },
  firstRow: { marginTop: CARD_MARGIN },
});
