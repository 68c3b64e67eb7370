import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { SPACING } from '@app/theme/tokens';

import { StatusText } from './StatusText';

/** Goes directly below its field, in the same cell. */
export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={styles.error}>
      <StatusText text={message} tone="danger" icon="alert-circle" />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.lg, paddingBottom: 10 },
});
