import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Picker } from '@react-native-picker/picker';

import { FONTS } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

import { GroupedRow } from './GroupedRow';
import type { SelectionProps } from './selection';

interface PickerRowProps<Value> extends SelectionProps<Value> {
  leading?: ReactElement;
  subtitle?: string;
}

/** A row that shows the selected option and opens the platform's picker. */
export function PickerRow<Value extends string>({
  label,
  options,
  value,
  onChange,
  leading,
  subtitle,
}: PickerRowProps<Value>): ReactElement {
  const palette = usePalette();
  const [isWheelVisible, setIsWheelVisible] = useState(false);
  const isIos = Platform.OS === 'ios';

  const rowProps = {
    title: label,
    subtitle,
    leading,
    value: options.find(option => option.value === value)?.label,
    hasChevron: true,
  };
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={selectedValue => onChange(selectedValue)}
      itemStyle={{ color: palette.textPrimary, fontFamily: FONTS.regular }}
      style={!isIos && styles.overlay}
    >
      {options.map(option => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={option.value}
        />
      ))}
    </Picker>
  );

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsWheelVisible(!isWheelVisible);
  }

  // The iOS picker is an inline wheel. The Android picker is a field that opens
  // a dialog; it lies invisibly over the row and receives its taps.
  return isIos ? (
    <View>
      <GroupedRow {...rowProps} onPress={toggleWheel} />
      {isWheelVisible && picker}
    </View>
  ) : (
    <View>
      <View aria-hidden>
        <GroupedRow {...rowProps} />
      </View>
      {picker}
    </View>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a view whose opacity is 0.
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.01,
    color: 'transparent',
  },
});
