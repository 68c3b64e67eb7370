import { useEffect } from 'react';
import { AppState } from 'react-native';

import { deviceStateRead, readDeviceState } from '@app/redux/deviceSlice';
import { useAppDispatch } from '@app/redux/hooks';
import { retryWrite } from '@app/redux/thunks';
import { useServices } from '@app/services/ServicesContext';

const MINUTE_MS = 60_000;

/**
 * Keeps today's date and the locale current, and writes pending changes before
 * the system suspends the app. Reading the clock on each minute boundary covers
 * both midnight and a time zone change.
 */
export function useDeviceSync(): void {
  const dispatch = useAppDispatch();
  const services = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;

    function syncDeviceState(): void {
      dispatch(deviceStateRead(readDeviceState(services)));
      const elapsedMs = services.getCurrentTime().getTime() % MINUTE_MS;
      clearTimeout(timer);
      timer = setTimeout(syncDeviceState, MINUTE_MS - elapsedMs);
    }

    syncDeviceState();
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        syncDeviceState();
      } else {
        dispatch(retryWrite());
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [dispatch, services]);
}
