import {
  ActionSheetIOS,
  AppState,
  type AppStateStatus,
  Platform,
} from 'react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@app/App';

import { buildRecords, type RecordLists } from './builders';
import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from './fakes/createFakeServices';
import { seedRecords } from './fakes/storedRecords';

// Screen tests run the whole app on fake timers. Each action below resolves
// after the writes, navigation and animations that it started.

const SETTLE_DURATION_MS = 600;

type Label = string | RegExp;

let currentServices: FakeServices;
const showActionSheetIos = jest.fn();

export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then the effects of its render, then their timers. */
export async function performAction(action: () => void) {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
  await advanceTime();
}

/** Starts the app on what `services` has stored. */
export async function launchApp(services: FakeServices) {
  currentServices = services;
  jest.useFakeTimers();
  showActionSheetIos.mockClear();
  ActionSheetIOS.showActionSheetWithOptions = showActionSheetIos;
  render(<App services={services} />);
  await advanceTime(0);
  await advanceTime();
  return services;
}

/** Starts the app with `lists` already stored, or as a fresh install. */
export async function renderApp(
  lists?: RecordLists,
  options?: FakeServicesOptions,
) {
  const services = createFakeServices(options);
  if (lists) {
    await seedRecords(services, buildRecords(lists));
  }
  return launchApp(services);
}

export async function restartApp() {
  screen.unmount();
  await launchApp(currentServices);
}

export async function pressElement(
  element: Parameters<typeof fireEvent.press>[0],
) {
  await performAction(() => fireEvent.press(element));
}

/** Presses the one visible control with this accessible name. */
export async function press(name: Label, role = 'button') {
  await pressElement(screen.getByRole(role, { name }));
}

/** The second tap arrives before the first has rendered. */
export async function pressTwice(name: Label) {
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

export async function openTab(title: 'Events' | 'Inventory' | 'Settings') {
  await pressElement(screen.getByLabelText(`${title} tab`));
}

/** Also picks a date, given as `YYYY-MM-DD`. */
export async function typeText(label: Label, text: string) {
  await performAction(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

/** Taps a stepper's number, types `quantity` and leaves the field. */
export async function typeQuantity(label: string, quantity: number) {
  await pressElement(screen.getByLabelText(label));
  await typeText(label, String(quantity));
  await performAction(() => fireEvent(screen.getByLabelText(label), 'blur'));
}

export function getOpenDialog() {
  return currentServices.dialogs.getOpenDialog();
}

export async function pressDialogButton(label: string) {
  await performAction(() => currentServices.dialogs.pressButton(label));
}

/** Chooses an entry of the open action sheet, which is native on iOS. */
export async function chooseMenuAction(label: string) {
  if (Platform.OS === 'android') {
    await pressElement(screen.getAllByText(label).at(-1));
    return;
  }
  const [{ options }, selectOption] = showActionSheetIos.mock.lastCall;
  expect(options).toContain(label);
  await performAction(() => selectOption(options.indexOf(label)));
}

afterEach(() => {
  jest.useRealTimers();
});
