import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChips } from '@app/components/FilterChips';
import { SearchField } from '@app/components/SearchField';
import { SPACING } from '@app/theme/tokens';

import type { ItemFilter } from '../hooks/useItemFilter';

export function ItemFilterBar({
  filter,
}: {
  filter: ItemFilter;
}): ReactElement {
  return (
    <View style={styles.bar}>
      <SearchField
        label="Search inventory"
        placeholder="Name, category, tag or note"
        value={filter.query}
        onChangeText={filter.setQuery}
      />
      <FilterChips
        label="Filter"
        options={filter.options}
        value={filter.selectedValue}
        onChange={filter.selectValue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm },
});
