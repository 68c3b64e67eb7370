import { Linking, Platform } from 'react-native';
import { render } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { trigger } from 'react-native-haptic-feedback';
import PdfRendererView from 'react-native-pdf-renderer';

import { AndroidDatePicker } from './AndroidDatePicker';
import { createNativeServices } from './createNativeServices';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@gorhom/bottom-sheet', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {},
  types: {},
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-html-to-pdf', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-pdf-renderer', () => jest.fn(() => null));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-zip-archive', () => ({}));

afterEach(() => jest.clearAllMocks());

test('holds the splash screen until hideSplashScreen', () => {
  const services = createNativeServices();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  services.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('provides the date picker of the platform', () => {
  expect(createNativeServices().components.DatePicker).toBe(
    Platform.select({ ios: IosDatePicker, android: AndroidDatePicker }),
  );
});

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('plays the %s haptic as %s', (feedback, expectedType) => {
  createNativeServices().triggerHaptic(feedback);

  expect(trigger).toHaveBeenCalledWith(expectedType);
});

test('reads the first locale and omits its null fields', () => {
  getLocales.mockReturnValue([
    { languageTag: 'fr', regionCode: null, currencyCode: null },
    { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' },
  ]);

  expect(createNativeServices().getLocale()).toEqual({ languageTag: 'fr' });
});

test('rejects a URL that no app handles', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('Could not open URL'));

  await expect(createNativeServices().openUrl('tel:5550100')).rejects.toThrow(
    'Could not open URL',
  );
});

describe('PdfView', () => {
  function renderPdf(onError) {
    const { PdfView } = createNativeServices().components;
    render(<PdfView path="/cache/Spring gala.pdf" onError={onError} />);
    return PdfRendererView.mock.lastCall[0];
  }

  test('percent-encodes the source on iOS only', () => {
    expect(renderPdf(jest.fn()).source).toBe(
      Platform.select({
        ios: 'file:///cache/Spring%20gala.pdf',
        android: 'file:///cache/Spring gala.pdf',
      }),
    );
  });

  test('reports a rendering error', () => {
    const onError = jest.fn();

    renderPdf(onError).onError();

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
