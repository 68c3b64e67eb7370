import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  type ColorName,
  type TextVariant,
  TYPOGRAPHY,
} from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives digits equal widths, so that a changing count does not shift. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isTabular = false,
  style,
  ...props
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        { color: palette[color] },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
