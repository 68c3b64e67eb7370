import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { selectHasWriteFailed } from '@app/redux/storageSlice';
import { retryWrite } from '@app/redux/thunks';
import { SPACING } from '@app/theme/tokens';

import { Notice } from './Notice';

const MESSAGE =
  'Couldn’t save your changes. Check that the phone has free space.';

export function WriteFailureNotice({
  bottomInset = 0,
}: {
  bottomInset?: number;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const hasWriteFailed = useAppSelector(selectHasWriteFailed);
  const { isRunning, runTask } = useExclusiveTask();
  useAnnouncement(hasWriteFailed ? MESSAGE : undefined);
  if (!hasWriteFailed) {
    return null;
  }

  return (
    <View
      role="alert"
      style={[styles.container, { marginBottom: bottomInset }]}
    >
      <Notice
        tone="danger"
        icon="alert-circle"
        message={MESSAGE}
        action={{
          label: 'Retry',
          isBusy: isRunning,
          onPress: () => runTask(() => dispatch(retryWrite())),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
