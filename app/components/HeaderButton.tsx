import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, RADII, SIZES, SPACING } from '@app/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface HeaderButtonProps {
  label: string;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function HeaderButton({
  label,
  onPress,
  isPrimary = false,
  isDisabled = false,
}: HeaderButtonProps): ReactElement {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <AppText
        variant={isPrimary ? 'headline' : 'body'}
        color="accent"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    justifyContent: 'center',
  },
});
