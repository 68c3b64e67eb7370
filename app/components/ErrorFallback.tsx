import { type ReactElement, useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { FallbackProps } from 'react-error-boundary';

import { useServices } from '@app/services/ServicesContext';

import { EmptyState } from './EmptyState';

/** Shown in place of a screen that threw while rendering. */
export function ErrorFallback({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const services = useServices();
  useEffect(() => services.hideSplashScreen(), [services]);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Bunting couldn’t show this screen. Everything you saved is safe."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
