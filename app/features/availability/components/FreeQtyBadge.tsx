import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { useFormatter } from '@app/hooks/useFormatter';
import {
  COMPACT_FONT_SCALE,
  getTint,
  RADII,
  SPACING,
  type Tone,
} from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';
import type { Availability } from '@data/availability';

function getTone({ freeQty, conflictingEventIds }: Availability): Tone {
  if (freeQty === 0) {
    return 'danger';
  }
  return conflictingEventIds.length > 0 ? 'warning' : 'success';
}

/** The free quantity, colored by how booked the item is. The caller labels it. */
export function FreeQtyBadge({
  availability,
}: {
  availability: Availability;
}): ReactElement {
  const palette = usePalette();
  const { formatNumber } = useFormatter();
  const tone = getTone(availability);
  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: getTint(palette, tone) }]}
    >
      <AppText
        variant="label"
        color={tone}
        isTabular
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatNumber(availability.freeQty)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    minWidth: 42,
    paddingHorizontal: 6,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
});
