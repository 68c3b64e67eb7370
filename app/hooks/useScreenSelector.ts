import { useSyncExternalStore } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { RootState } from '@app/redux/createAppStore';
import { useAppStore } from '@app/redux/hooks';

/**
 * Like `useAppSelector`, but ignores store updates while the screen is out of
 * focus. `freezeOnBlur` stops renders only, and spares the screen directly
 * below the focused one. `selector` must return a memoized value.
 */
export function useScreenSelector<T>(selector: (state: RootState) => T): T {
  const store = useAppStore();
  const navigation = useNavigation();

  function subscribe(listener: () => void): () => void {
    const unsubscribeFromFocus = navigation.addListener('focus', listener);
    const unsubscribeFromStore = store.subscribe(() => {
      if (navigation.isFocused()) {
        listener();
      }
    });
    return () => {
      unsubscribeFromFocus();
      unsubscribeFromStore();
    };
  }

  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
