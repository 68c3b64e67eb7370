import { type ReactElement, useState } from 'react';
import { Platform, StatusBar, useColorScheme } from 'react-native';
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
import { PALETTES } from './theme/tokens';
import { ThemeContext } from './theme/usePalette';

export function App({ services }: { services: Services }): ReactElement {
  const [store] = useState(() => createAppStore(services));
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: PALETTES[themeName].background }}
    >
      <StatusBar
        barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ThemeContext value={themeName}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <SafeAreaProvider>
              <KeyboardProvider preload={false}>
                <ActionSheetProvider
                  useNativeDriver={Platform.OS === 'android'}
                >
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
      </ThemeContext>
    </GestureHandlerRootView>
  );
}
