import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, RADII, SIZES, SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

import { AppText } from './AppText';
import type { SelectionProps } from './selection';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.fill }]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && [
                  styles.selected,
                  { backgroundColor: palette.raised },
                ],
              ]}
            >
              <AppText
                variant="label"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.control + 2 },
  target: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    padding: 3,
    borderRadius: RADII.control + 2,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control - 1,
  },
  selected: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.16)' },
  label: { textAlign: 'center', fontSize: 14 },
});
