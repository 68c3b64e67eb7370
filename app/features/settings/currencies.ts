import type { SelectionOption } from '@app/components/selection';

/** The option that follows the phone's currency. */
export const DEVICE_CURRENCY = 'device';

// Hermes has neither `Intl.DisplayNames` nor `Intl.supportedValuesOf`.
const CURRENCY_NAMES: Record<string, string> = {
  ARS: 'Argentine peso',
  AUD: 'Australian dollar',
  BRL: 'Brazilian real',
  GBP: 'British pound',
  CAD: 'Canadian dollar',
  CLP: 'Chilean peso',
  CNY: 'Chinese yuan',
  COP: 'Colombian peso',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  EGP: 'Egyptian pound',
  EUR: 'Euro',
  GHS: 'Ghanaian cedi',
  HKD: 'Hong Kong dollar',
  HUF: 'Hungarian forint',
  INR: 'Indian rupee',
  IDR: 'Indonesian rupiah',
  ILS: 'Israeli shekel',
  JMD: 'Jamaican dollar',
  JPY: 'Japanese yen',
  KES: 'Kenyan shilling',
  MYR: 'Malaysian ringgit',
  MXN: 'Mexican peso',
  NZD: 'New Zealand dollar',
  NGN: 'Nigerian naira',
  NOK: 'Norwegian krone',
  PKR: 'Pakistani rupee',
  PEN: 'Peruvian sol',
  PHP: 'Philippine peso',
  PLN: 'Polish złoty',
  RON: 'Romanian leu',
  SAR: 'Saudi riyal',
  SGD: 'Singapore dollar',
  ZAR: 'South African rand',
  KRW: 'South Korean won',
  SEK: 'Swedish krona',
  CHF: 'Swiss franc',
  TWD: 'Taiwan dollar',
  THB: 'Thai baht',
  TRY: 'Turkish lira',
  AED: 'UAE dirham',
  UAH: 'Ukrainian hryvnia',
  USD: 'US dollar',
  VND: 'Vietnamese dong',
};

/** Includes `storedCode` even when it is unlisted, as it can be after a restore. */
export function createCurrencyOptions(
  deviceCode: string,
  storedCode: string | undefined,
): SelectionOption<string>[] {
  const names = storedCode
    ? {
        ...CURRENCY_NAMES,
        [storedCode]: CURRENCY_NAMES[storedCode] ?? storedCode,
      }
    : CURRENCY_NAMES;
  return [
    { value: DEVICE_CURRENCY, label: `${deviceCode} (auto)` },
    ...Object.entries(names).map(([value, label]) => ({ value, label })),
  ];
}
