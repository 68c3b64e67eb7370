import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, type Tone } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

export interface ProgressSegment {
  value: number;
  tone: Tone;
}

interface ProgressBarProps {
  label: string;
  segments: ProgressSegment[];
  total: number;
}

export function ProgressBar({
  label,
  segments,
  total,
}: ProgressBarProps): ReactElement {
  const palette = usePalette();
  const completedValue = segments.reduce((sum, { value }) => sum + value, 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      // Android accepts integers only, so the value is a percentage.
      aria-valuemax={100}
      aria-valuenow={total > 0 ? Math.round((completedValue / total) * 100) : 0}
      style={[styles.track, { backgroundColor: palette.fill }]}
    >
      {segments.map(
        ({ value, tone }) =>
          value > 0 && (
            <View
              key={tone}
              style={[
                styles.segment,
                {
                  width: `${(value / total) * 100}%`,
                  backgroundColor: palette[tone],
                },
              ]}
            />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 6,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  // Keeps one unit of several hundred visible.
  segment: { minWidth: 4, flexShrink: 1 },
});
