import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { ProgressBar } from '@app/components/ProgressBar';
import { useFormatter } from '@app/hooks/useFormatter';
import { SPACING } from '@app/theme/tokens';
import type { RentalEvent } from '@data/schema';

import { getEventProgress } from '../eventProgress';

export function EventProgressView({
  event,
}: {
  event: RentalEvent;
}): ReactElement {
  const { fraction, verb, segments, total } = getEventProgress(
    event,
    useFormatter(),
  );
  return (
    <View style={styles.progress}>
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        <AppText variant="headline" isTabular>
          {fraction}
        </AppText>
        {`  ${verb}`}
      </AppText>
      <ProgressBar label={`Units ${verb}`} segments={segments} total={total} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.xs + 2 },
  text: { lineHeight: 22 },
});
