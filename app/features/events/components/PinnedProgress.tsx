import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';
import type { RentalEvent } from '@data/schema';

import { EventProgressView } from './EventProgressView';
import { StatusButton } from './StatusButton';

/** Keeps progress and the next step in view after the summary has scrolled away. */
export function PinnedProgress({
  event,
}: {
  event: RentalEvent;
}): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: palette.background, borderColor: palette.separator },
      ]}
    >
      <View style={styles.progress}>
        <EventProgressView event={event} />
      </View>
      <StatusButton event={event} variant="text" />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  progress: { flex: 1, minHeight: 44, justifyContent: 'center' },
});
