import {
  type ComponentType,
  createContext,
  type ReactElement,
  use,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TYPOGRAPHY } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

/** A bottom sheet provides its own input, which keeps it above the keyboard. */
export const TextInputContext = createContext<{
  Input: ComponentType<TextInputProps>;
}>({ Input: TextInput });

export function AppTextInput({
  style,
  ...props
}: TextInputProps): ReactElement {
  const palette = usePalette();
  const { Input } = use(TextInputContext);
  return (
    <Input
      placeholderTextColor={palette.textSecondary}
      cursorColor={palette.accent}
      maxFontSizeMultiplier={2}
      {...props}
      style={[styles.input, { color: palette.textPrimary }, style]}
    />
  );
}

// A line height would misalign the text of a single-line input on iOS.
const { fontFamily, fontSize, letterSpacing } = TYPOGRAPHY.body;

const styles = StyleSheet.create({
  input: { fontFamily, fontSize, letterSpacing, padding: 0 },
});
