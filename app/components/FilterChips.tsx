import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

import { AppText } from './AppText';
import type { SelectionProps } from './selection';
import { Touchable } from './Touchable';

/** A scrolling row of exclusive filters. It extends over the page's side margins. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            android_ripple={null}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.chip,
                {
                  backgroundColor: isSelected
                    ? palette.textPrimary
                    : palette.surface,
                },
              ]}
            >
              <AppText
                variant="label"
                color={isSelected ? 'surface' : 'textPrimary'}
                numberOfLines={1}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  chip: {
    maxWidth: 220,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
