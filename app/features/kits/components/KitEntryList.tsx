import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlashListRef } from '@shopify/flash-list';

import { AppText } from '@app/components/AppText';
import { EmptyState } from '@app/components/EmptyState';
import { FieldError } from '@app/components/FieldError';
import { GroupedList } from '@app/components/GroupedList';
import { SegmentedControl } from '@app/components/SegmentedControl';
import { StatusText } from '@app/components/StatusText';
import { EmptyInventoryState } from '@app/features/inventory/components/EmptyInventoryState';
import { ItemFilterBar } from '@app/features/inventory/components/ItemFilterBar';
import { NoMatchesState } from '@app/features/inventory/components/NoMatchesState';
import { useItemFilter } from '@app/features/inventory/hooks/useItemFilter';
import { selectHasActiveItems } from '@app/features/inventory/selectors';
import { SelectableItemRow } from '@app/features/picker/components/SelectableItemRow';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppSelector } from '@app/redux/hooks';
import { selectItemsById } from '@app/redux/selectors';
import { SPACING } from '@app/theme/tokens';
import { setEntryQty, sumQtyByItemId } from '@data/kits/entries';
import type { ValidationIssue } from '@data/rule';
import type { Item, KitEntry } from '@data/schema';

type Segment = 'contents' | 'inventory';

interface KitEntryListProps {
  entries: KitEntry[];
  onChange: (entries: KitEntry[]) => void;
  /** The editor's issues. The list scrolls to its header, where they are shown. */
  issues: ValidationIssue[];
  header: ReactElement;
  /** Shown below the kit's contents. */
  footer?: ReactElement;
}

/** The scrolling body of the kit editor: the kit's contents, or the inventory to add from. */
export function KitEntryList({
  entries,
  onChange,
  issues,
  header,
  footer,
}: KitEntryListProps): ReactElement {
  const { formatNumber } = useFormatter();
  const filter = useItemFilter();
  const itemsById = useAppSelector(selectItemsById);
  const hasItems = useAppSelector(selectHasActiveItems);
  const [segment, setSegment] = useState<Segment>(
    entries.length > 0 ? 'contents' : 'inventory',
  );
  // Fixed until the segment changes, so that a deselected row stays and can be selected again.
  const [listedEntries, setListedEntries] = useState(entries);

  const listRef = useRef<FlashListRef<Item>>(null);

  const firstIssue = issues[0];
  useEffect(() => {
    if (firstIssue) {
      listRef.current?.scrollToTop({ animated: true });
    }
  }, [firstIssue]);

  const isInventory = segment === 'inventory';
  const items = isInventory
    ? filter.items
    : listedEntries.flatMap(({ itemId }) => itemsById[itemId] ?? []);
  const qtyByItemId = sumQtyByItemId(entries);

  function changeSegment(newSegment: Segment): void {
    setSegment(newSegment);
    setListedEntries(entries);
  }

  function renderEmptyState(): ReactElement {
    if (isInventory) {
      return hasItems ? (
        <NoMatchesState filter={filter} />
      ) : (
        <EmptyInventoryState />
      );
    }
    return (
      <EmptyState
        icon="package-variant"
        title="Nothing in this kit yet"
        secondaryAction={{
          label: 'Choose items',
          onPress: () => changeSegment('inventory'),
        }}
      />
    );
  }

  return (
    <GroupedList
      ref={listRef}
      rows={items}
      renderRow={item => (
        <SelectableItemRow
          item={item}
          qty={qtyByItemId.get(item.id)}
          isDimmed={item.archived}
          onChange={qty => onChange(setEntryQty(entries, item.id, qty))}
          caption={
            item.archived ? (
              <StatusText tone="warning" text="Archived, so events skip it" />
            ) : (
              <AppText
                variant="caption"
                color="textSecondary"
              >{`${formatNumber(item.totalQty)} owned`}</AppText>
            )
          }
        />
      )}
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.controls}>
            <SegmentedControl<Segment>
              label="Items"
              options={[
                {
                  value: 'contents',
                  label: `In this kit (${formatNumber(entries.length)})`,
                },
                { value: 'inventory', label: 'Add items' },
              ]}
              value={segment}
              onChange={changeSegment}
            />
            <FieldError
              message={issues.find(({ field }) => field === 'entries')?.message}
            />
            {isInventory && hasItems && <ItemFilterBar filter={filter} />}
          </View>
        </>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={isInventory ? undefined : footer}
    />
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACING.md,
    marginTop: SPACING.lg,
    marginBottom: SPACING.md,
  },
});
