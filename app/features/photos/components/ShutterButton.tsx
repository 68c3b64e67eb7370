import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@app/components/Touchable';
import { RADII, SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

interface ShutterButtonProps {
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({
  isDisabled,
  onPress,
}: ShutterButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      aria-label="Take photo"
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.ring, { borderColor: palette.accent }]}
    >
      <View style={[styles.disc, { backgroundColor: palette.accent }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    width: 76,
    height: 76,
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADII.pill,
  },
  disc: { flex: 1, borderRadius: RADII.pill },
});
