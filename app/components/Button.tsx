import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { getTint, RADII, SIZES, SPACING, type Tone } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `filled` button. */
  variant?: 'filled' | 'tinted' | 'text';
  tone?: Tone;
  icon?: IconName;
  /** Needed where several buttons share one `label`. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'accent',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const color = variant === 'filled' ? 'onAccent' : tone;
  const isText = variant === 'text';
  const backgroundColor = {
    filled: palette[tone],
    tinted: getTint(palette, tone),
    text: undefined,
  }[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.base,
        isText ? styles.text : styles.solid,
        { backgroundColor },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isBusy && (
        <Icon name={icon} size={isText ? 18 : 20} color={color} />
      )}
      <AppText
        variant={isText ? 'label' : 'headline'}
        color={color}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  solid: {
    minHeight: 50,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  text: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
