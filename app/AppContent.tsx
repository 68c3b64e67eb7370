import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RecoveryScreen } from './features/recovery/screens/RecoveryScreen';
import { useDeviceSync } from './hooks/useDeviceSync';
import { FormatterContext } from './hooks/useFormatter';
import { RootNavigator } from './navigation/RootNavigator';
import { useAppDispatch, useAppSelector } from './redux/hooks';
import { selectFormatter } from './redux/selectors';
import { selectLoadStatus } from './redux/storageSlice';
import { loadRecords } from './redux/thunks';
import { useServices } from './services/ServicesContext';
import { usePalette } from './theme/usePalette';

/** Loads the records behind the splash screen, then shows the app or recovery. */
export function AppContent(): ReactElement {
  const dispatch = useAppDispatch();
  const services = useServices();
  const palette = usePalette();
  const loadStatus = useAppSelector(selectLoadStatus);
  const formatter = useAppSelector(selectFormatter);
  useDeviceSync();

  useEffect(() => {
    dispatch(loadRecords()).then(services.hideSplashScreen);
  }, [dispatch, services]);

  if (loadStatus === 'loading') {
    return (
      <ActivityIndicator
        aria-label="Opening Bunting"
        color={palette.accent}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <FormatterContext value={formatter}>
      {loadStatus === 'ready' ? <RootNavigator /> : <RecoveryScreen />}
    </FormatterContext>
  );
}
