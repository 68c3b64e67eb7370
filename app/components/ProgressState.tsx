import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';

interface ProgressStateProps {
  label: string;
  /** 0..1 */
  fraction: number;
}

/** Fills a screen while long work runs. */
export function ProgressState({
  label,
  fraction,
}: ProgressStateProps): ReactElement {
  const palette = usePalette();
  useAnnouncement(label);
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={palette.accent} />
      <AppText variant="headline" style={styles.text}>
        {label}
      </AppText>
      <ProgressBar
        label={label}
        segments={[{ value: fraction, tone: 'accent' }]}
        total={1}
      />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        Keep Bunting open until this finishes.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  text: { textAlign: 'center' },
});
