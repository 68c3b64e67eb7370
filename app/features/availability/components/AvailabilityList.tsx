import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateRangeSection } from '@app/components/DateRangeSection';
import { EmptyState } from '@app/components/EmptyState';
import { FilterChips } from '@app/components/FilterChips';
import { GroupedList } from '@app/components/GroupedList';
import { GroupLabel } from '@app/components/GroupLabel';
import { ItemFilterBar } from '@app/features/inventory/components/ItemFilterBar';
import { NoMatchesState } from '@app/features/inventory/components/NoMatchesState';
import { useItemFilter } from '@app/features/inventory/hooks/useItemFilter';
import { useFormatter } from '@app/hooks/useFormatter';
import { useScreenSelector } from '@app/hooks/useScreenSelector';
import { useAppSelector } from '@app/redux/hooks';
import { selectToday } from '@app/redux/selectors';
import { SPACING } from '@app/theme/tokens';
import { createAvailabilityLookup } from '@data/availability';
import { type DateRange, getRangeError } from '@data/dates';

import {
  getPresetRange,
  RANGE_PRESET_OPTIONS,
  type RangePreset,
} from '../rangePresets';
import { selectStockIndex } from '../selectors';
import { AvailabilityRow } from './AvailabilityRow';

export function AvailabilityList(): ReactElement {
  const { formatCount, formatDateRange } = useFormatter();
  const today = useAppSelector(selectToday);
  const stock = useScreenSelector(selectStockIndex);
  const filter = useItemFilter('Booked');
  // A preset is kept as such, so that "Today" follows the date past midnight.
  const [dates, setDates] = useState<RangePreset | DateRange>('today');

  const range =
    typeof dates === 'string' ? getPresetRange(dates, today) : dates;
  const rangeError = getRangeError(range);
  const lookUpAvailability = createAvailabilityLookup(stock, range);
  const items = filter.isCustomSelected
    ? filter.items.filter(
        item => lookUpAvailability(item).conflictingEventIds.length > 0,
      )
    : filter.items;
  const turnaroundText =
    stock.turnaroundDays > 0
      ? ` + ${formatCount(stock.turnaroundDays, 'day')} turnaround`
      : '';

  function renderEmptyState(): ReactElement {
    return filter.isCustomSelected && filter.query === '' ? (
      <EmptyState
        icon="calendar-check-outline"
        tone="success"
        title="Nothing is booked"
        message="No event needs your items on these dates."
        secondaryAction={{
          label: 'Show all items',
          onPress: filter.clearFilter,
        }}
      />
    ) : (
      <NoMatchesState filter={filter} />
    );
  }

  return (
    <GroupedList
      rows={rangeError ? [] : items}
      renderRow={item => (
        <AvailabilityRow item={item} lookUpAvailability={lookUpAvailability} />
      )}
      ListHeaderComponent={
        <>
          <View style={styles.aboveSection}>
            <FilterChips<RangePreset | DateRange>
              label="Dates"
              options={RANGE_PRESET_OPTIONS}
              value={dates}
              onChange={setDates}
            />
          </View>
          <DateRangeSection
            range={range}
            error={rangeError}
            onChange={setDates}
          />
          {!rangeError && (
            <>
              <View style={[styles.filter, styles.aboveSection]}>
                <ItemFilterBar filter={filter} />
              </View>
              {items.length > 0 && (
                <GroupLabel
                  title={`${filter.isCustomSelected ? 'Booked' : 'Free'} on ${formatDateRange(range)}${turnaroundText}`}
                />
              )}
            </>
          )}
        </>
      }
      ListEmptyComponent={rangeError ? undefined : renderEmptyState()}
    />
  );
}

const styles = StyleSheet.create({
  // The chips' touch targets already leave part of the next section's margin.
  aboveSection: { marginBottom: -SPACING.sm },
  filter: { marginTop: SPACING.lg },
});
