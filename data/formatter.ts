import type { DateRange } from './dates';

interface FormatterOptions {
  languageTag: string;
  currencyCode: string;
  /** Dates in another year than `today` include their year. */
  today: string;
}

/** Formats values for the user's locale. Examples are for `en-US`. */
export interface Formatter {
  /** `1,200` */
  formatNumber(value: number): string;
  /** `1 item`, `1,200 items` */
  formatCount(count: number, singular: string, plural?: string): string;
  /** `$45.10` */
  formatMoney(amount: number): string;
  /** `Jun 11` */
  formatDate(date: string): string;
  /** `Fri, Jun 11, 2027` */
  formatFullDate(date: string): string;
  /** `Fri, Jun 11` for one day, else `Jun 11–12` or `Jun 30 – Jul 2` */
  formatDateRange(range: DateRange): string;
  /** `Jun` */
  formatMonth(date: string): string;
  /** `Fri` */
  formatWeekday(date: string): string;
  /** `Jun 11, 2027, 9:41 AM`, in the device's time zone */
  formatTimestamp(timestamp: string): string;
}

function convertDateToUtc(date: string): Date {
  return new Date(`${date}T12:00:00Z`);
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

export function createFormatter({
  languageTag,
  currencyCode,
  today,
}: FormatterOptions): Formatter {
  // Calendar dates are formatted in UTC, so a time zone change cannot shift them.
  const createDateFormat = (
    options: Intl.DateTimeFormatOptions,
  ): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });

  const dayOptions = { month: 'short', day: 'numeric' } as const;
  const yearOptions = { ...dayOptions, year: 'numeric' } as const;
  const dayFormat = createDateFormat(dayOptions);
  const yearFormat = createDateFormat(yearOptions);
  const weekdayDayFormat = createDateFormat({
    ...dayOptions,
    weekday: 'short',
  });
  const fullFormat = createDateFormat({ ...yearOptions, weekday: 'short' });
  const monthFormat = createDateFormat({ month: 'short' });
  const weekdayFormat = createDateFormat({ weekday: 'short' });
  const numberFormat = new Intl.NumberFormat(languageTag);
  const moneyFormat = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: currencyCode,
  });

  const isCurrentYear = (date: string): boolean =>
    date.slice(0, 4) === today.slice(0, 4);
  const getDateFormat = (date: string): Intl.DateTimeFormat =>
    isCurrentYear(date) ? dayFormat : yearFormat;
  const formatDate = (date: string): string =>
    getDateFormat(date).format(convertDateToUtc(date));

  function formatDateRange({ startDate, endDate }: DateRange): string {
    if (startDate === endDate) {
      const format = isCurrentYear(startDate) ? weekdayDayFormat : fullFormat;
      return format.format(convertDateToUtc(startDate));
    }
    // Hermes has no `formatRange`, and on iOS finds no day part in some languages.
    const parts = getDateFormat(startDate).formatToParts(
      convertDateToUtc(startDate),
    );
    const hasDayPart = parts.some(
      ({ type, value }) => type === 'day' && /^\d+$/.test(value),
    );
    if (!hasDayPart || startDate.slice(0, 7) !== endDate.slice(0, 7)) {
      return `${formatDate(startDate)} – ${formatDate(endDate)}`;
    }
    const endDay = getDayOfMonth(endDate);
    return parts
      .map(({ type, value }) => (type === 'day' ? `${value}–${endDay}` : value))
      .join('');
  }

  return {
    formatNumber: value => numberFormat.format(value),
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${numberFormat.format(count)} ${count === 1 ? singular : plural}`,
    formatMoney: amount => moneyFormat.format(amount),
    formatDate,
    formatFullDate: date => fullFormat.format(convertDateToUtc(date)),
    formatDateRange,
    formatMonth: date => monthFormat.format(convertDateToUtc(date)),
    formatWeekday: date => weekdayFormat.format(convertDateToUtc(date)),
    formatTimestamp: timestamp =>
      new Date(timestamp).toLocaleString(languageTag, {
        ...yearOptions,
        hour: 'numeric',
        minute: '2-digit',
      }),
  };
}
