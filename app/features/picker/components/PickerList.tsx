import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@app/components/EmptyState';
import { GroupedList } from '@app/components/GroupedList';
import { GroupLabel } from '@app/components/GroupLabel';
import { ItemFilterBar } from '@app/features/inventory/components/ItemFilterBar';
import { NoMatchesState } from '@app/features/inventory/components/NoMatchesState';
import { useItemFilter } from '@app/features/inventory/hooks/useItemFilter';
import { selectKitSearchEntries } from '@app/features/kits/selectors';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppSelector } from '@app/redux/hooks';
import { SPACING } from '@app/theme/tokens';
import type { DateRange } from '@data/dates';
import type { Item, Kit } from '@data/schema';
import { searchEntries } from '@data/search';

import type { EventSelection } from '../hooks/useEventSelection';
import { PickerItemRow } from './PickerItemRow';
import { PickerKitRow } from './PickerKitRow';

interface PickerListProps {
  range: DateRange;
  selection: EventSelection;
}

function isKit(record: Item | Kit): record is Kit {
  return 'entries' in record;
}

export function PickerList({
  range,
  selection,
}: PickerListProps): ReactElement {
  const { formatDateRange } = useFormatter();
  const filter = useItemFilter('Kits');
  const kitEntries = useAppSelector(selectKitSearchEntries);
  const records: (Item | Kit)[] = filter.isCustomSelected
    ? searchEntries(kitEntries, filter.query)
    : filter.items;

  return (
    <GroupedList
      rows={records}
      getItemType={record => (isKit(record) ? 'kit' : 'item')}
      renderRow={record =>
        isKit(record) ? (
          <PickerKitRow kit={record} selection={selection} />
        ) : (
          <PickerItemRow
            item={record}
            qty={selection.qtyByItemId.get(record.id)}
            stock={selection.stock}
            setItemQty={selection.setItemQty}
          />
        )
      }
      ListHeaderComponent={
        <>
          <View style={styles.filter}>
            <ItemFilterBar filter={filter} />
          </View>
          {records.length > 0 && (
            <GroupLabel title={`Free on ${formatDateRange(range)}`} />
          )}
        </>
      }
      ListEmptyComponent={
        filter.isCustomSelected ? (
          <EmptyState
            icon="package-variant-closed"
            title={kitEntries.length > 0 ? 'No matching kits' : 'No kits yet'}
            message="A kit adds a whole setup in one tap. Choose “Save as kit” in an event’s menu to make one."
            secondaryAction={{
              label: 'Show all items',
              onPress: filter.clearFilter,
            }}
          />
        ) : (
          <NoMatchesState filter={filter} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  filter: { marginTop: SPACING.xs, marginBottom: -SPACING.sm },
});
