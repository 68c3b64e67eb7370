import type { ReactNode } from 'react';
import DateTimePicker from '@react-native-community/datetimepicker';

import { usePalette } from '@app/theme/usePalette';
import { convertDateToInstant, convertInstantToDate } from '@data/dates';

import type { DatePickerProps } from '../componentTypes';

export function IosDatePicker({
  accessibilityLabel,
  value,
  minimumDate,
  onChange,
}: DatePickerProps): ReactNode {
  const palette = usePalette();
  return (
    <DateTimePicker
      // A mounted picker applies `value` first, clamped to its previous minimum.
      key={minimumDate}
      accessibilityLabel={accessibilityLabel}
      mode="date"
      display="compact"
      accentColor={palette.accent}
      value={convertDateToInstant(value)}
      minimumDate={minimumDate ? convertDateToInstant(minimumDate) : undefined}
      onValueChange={(_, instant) => onChange(convertInstantToDate(instant))}
    />
  );
}
