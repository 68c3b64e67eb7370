import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { ProgressBar } from '@app/components/ProgressBar';
import { Screen } from '@app/components/Screen';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { SPACING } from '@app/theme/tokens';

export function ProgressStep({ fraction }: { fraction: number }): ReactElement {
  useAnnouncement('Importing');
  return (
    <Screen title="Import">
      <ScreenScrollView>
        <View style={styles.content}>
          <View>
            <EmptyState
              icon="table-arrow-down"
              title="Importing…"
              message="Keep Bunting open until this finishes."
            />
          </View>
          <ProgressBar
            label="Import progress"
            segments={[{ value: fraction, tone: 'accent' }]}
            total={1}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
  },
});
