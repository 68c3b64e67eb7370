import { type ReactElement, useState } from 'react';
import { Platform, StatusBar } from 'react-native';
import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { AppContent } from './AppContent';
import { ErrorFallback } from './components/ErrorFallback';
import { ToastProvider } from './components/ToastProvider';
import { createAppStore } from './redux/createAppStore';
import { ServicesContext } from './services/ServicesContext';
import type { Services } from './services/types';
import { usePalette, useThemeName } from './theme/usePalette';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  const palette = usePalette();
  const isDark = useThemeName() === 'dark';

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: palette.background }}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <SafeAreaProvider>
            <KeyboardProvider preload={false}>
              <ActionSheetProvider useNativeDriver={Platform.OS === 'android'}>
                <ToastProvider>
                  <ErrorBoundary FallbackComponent={ErrorFallback}>
                    <AppContent />
                  </ErrorBoundary>
                </ToastProvider>
              </ActionSheetProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
