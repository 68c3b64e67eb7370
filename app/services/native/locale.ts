import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '../types';

export function getLocale(): DeviceLocale {
  const [{ languageTag, regionCode, currencyCode }] = getLocales();
  return {
    languageTag,
    regionCode: regionCode ?? undefined,
    currencyCode: currencyCode ?? undefined,
  };
}
