import { useSyncExternalStore } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { RootState } from '@app/redux/createAppStore';
import { useAppStore } from '@app/redux/hooks';

/**
 * Like `useAppSelector`, but ignores store updates while the screen is out of
 * focus. `selector` must return a memoized value.
 *
 * This replaces the navigators' `freezeOnBlur`, which keeps selectors running
 * and can put React 19 in an endless render loop (react-freeze pull request 42).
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
