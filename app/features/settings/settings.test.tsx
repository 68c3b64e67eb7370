import { Platform } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Settings } from '@data/schema';
import type { FakeServicesOptions } from '@test/fakes/createFakeServices';
import { readStoredRecords } from '@test/fakes/storedRecords';
import { openTab, performAction, press, renderApp } from '@test/renderApp';

// On Android a picker row's text is hidden from screen readers, which read the picker.
const INCLUDE_HIDDEN = { includeHiddenElements: true };

async function openSettings(
  settings?: Partial<Settings>,
  options?: FakeServicesOptions,
) {
  const services = await renderApp({ settings }, options);
  await openTab('Settings');
  return services;
}

async function choosePickerValue(label: string, value: string) {
  if (Platform.OS === 'ios') {
    await press(new RegExp(`^${label}`));
  }
  await performAction(() =>
    fireEvent(screen.getByLabelText(label), 'valueChange', value),
  );
}

test('states that data is never sent anywhere', async () => {
  await openSettings();

  expect(
    screen.getByText(/Bunting never sends your data anywhere/),
  ).toBeVisible();
});

test('shows the business name and the app version', async () => {
  await openSettings({ businessName: 'Petal & Arch' });

  expect(screen.getByRole('button', { name: /Petal & Arch/ })).toBeVisible();
  expect(screen.getByText('Bunting 1.0.0')).toBeVisible();
});

test.each([
  [undefined, 'Never exported'],
  [new Date(2027, 4, 20, 23, 30).toISOString(), 'Last exported May 20'],
])('describes lastBackupAt=%s', async (lastBackupAt, expectedText) => {
  await openSettings({ lastBackupAt });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test.each([
  ['Turnaround', '2', { turnaroundDays: 2 }],
  ['Currency', 'EUR', { currencyCode: 'EUR' }],
  ['Photo quality', 'high', { photoQuality: 'high' }],
])('stores the choice of %s', async (label, value, expectedSettings) => {
  const services = await openSettings();
  await choosePickerValue(label, value);

  expect((await readStoredRecords(services)).settings).toMatchObject(
    expectedSettings,
  );
});

test('defaults to the phone’s currency', async () => {
  await openSettings(
    {},
    { locale: { languageTag: 'en-GB', currencyCode: 'GBP' } },
  );

  expect(screen.getByText('GBP (auto)', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

test('returns to the phone’s currency', async () => {
  const services = await openSettings({ currencyCode: 'EUR' });
  await choosePickerValue('Currency', 'device');

  expect(
    (await readStoredRecords(services)).settings.currencyCode,
  ).toBeUndefined();
});

test('shows a stored currency that is not in the list', async () => {
  await openSettings({ currencyCode: 'ISK' });

  expect(screen.getByText('ISK', INCLUDE_HIDDEN)).toBeOnTheScreen();
});
