import { AppState, type AppStateStatus } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';

import { replaceRecords } from '@app/redux/thunks';
import type { BusinessRecords } from '@data/records';
import { performAction } from '@test/renderApp';

/** The second tap arrives before the first has rendered. */
export async function pressTwice(name: string | RegExp) {
  const button = screen.getByRole('button', { name });
  await performAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Clear the `AppState.addEventListener` mock before the app starts. */
export async function changeAppState(status: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await performAction(() => calls.forEach(([, listener]) => listener(status)));
}

/** Replaces the records under the open screen, as a restore does. */
export async function replaceAppRecords(records: BusinessRecords) {
  const { store } = screen.UNSAFE_getByType(StoreProvider).props;
  await performAction(() => store.dispatch(replaceRecords(records)));
}
