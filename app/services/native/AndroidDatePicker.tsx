import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { RADII, SIZES, SPACING, TYPOGRAPHY } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';
import { convertDateToInstant, convertInstantToDate } from '@data/dates';

import type { DatePickerProps } from '../componentTypes';
import { dialogs } from './dialogs';

/** Android has a date dialog but no inline control, so this draws one. */
export function AndroidDatePicker({
  accessibilityLabel,
  value,
  valueText,
  minimumDate,
  onChange,
}: DatePickerProps): ReactNode {
  const palette = usePalette();

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: convertDateToInstant(value),
      minimumDate: minimumDate ? convertDateToInstant(minimumDate) : undefined,
      onValueChange: (_, instant) => onChange(convertInstantToDate(instant)),
      onError: () =>
        dialogs.showAlert({ title: 'Couldn’t open the calendar, try again' }),
    });
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-valuetext={valueText}
      onPress={openDialog}
      style={({ pressed }) => [
        styles.pill,
        { backgroundColor: pressed ? palette.separator : palette.control },
      ]}
    >
      <Text style={[TYPOGRAPHY.body, { color: palette.textPrimary }]}>
        {valueText}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
});
