import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { SearchField } from '@app/components/SearchField';
import { Touchable } from '@app/components/Touchable';
import { COMPACT_FONT_SCALE, RADII, SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

import type { ChecklistFilter } from '../checklistRows';

interface ChecklistFilterBarProps {
  filter: ChecklistFilter;
  onChange: (filter: ChecklistFilter) => void;
  /** Absent in a segment that has nothing to tick. */
  getRemainingLineIds?: () => string[];
}

export function ChecklistFilterBar({
  filter,
  onChange,
  getRemainingLineIds,
}: ChecklistFilterBarProps): ReactElement {
  const palette = usePalette();
  const isFiltered = filter.remainingLineIds !== undefined;

  return (
    <View style={styles.bar}>
      <View style={styles.search}>
        <SearchField
          label="Search this list"
          placeholder="Search"
          value={filter.query}
          onChangeText={query => onChange({ ...filter, query })}
        />
      </View>
      {getRemainingLineIds && (
        <Touchable
          role="checkbox"
          aria-checked={isFiltered}
          onPress={() =>
            onChange({
              ...filter,
              remainingLineIds: isFiltered ? undefined : getRemainingLineIds(),
            })
          }
          style={[
            styles.toggle,
            {
              backgroundColor: isFiltered
                ? palette.textPrimary
                : palette.surface,
            },
          ]}
        >
          <AppText
            variant="label"
            color={isFiltered ? 'surface' : 'textPrimary'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            Left to do
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.md },
  search: { flex: 1 },
  toggle: {
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADII.control + 2,
  },
});
