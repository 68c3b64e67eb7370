import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';

import { RADII } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

// The library's own background and handle announce themselves as sliders.

export function SheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.background,
        { backgroundColor: palette.background, borderColor: palette.separator },
        style,
      ]}
    />
  );
}

export function SheetHandle(): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.handle}>
      <View
        style={[styles.indicator, { backgroundColor: palette.textSecondary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingTop: 8, paddingBottom: 4 },
  indicator: { width: 36, height: 5, borderRadius: RADII.pill, opacity: 0.35 },
});
