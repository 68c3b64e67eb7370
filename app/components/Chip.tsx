import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  COMPACT_FONT_SCALE,
  getTint,
  RADII,
  SPACING,
  type Tone,
} from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Chip({
  label,
  tone = 'accent',
  icon,
}: ChipProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={[styles.chip, { backgroundColor: getTint(palette, tone) }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <AppText
        variant="chip"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
