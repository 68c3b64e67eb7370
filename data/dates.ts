import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { LIMITS } from './limits';

// A calendar date is a `YYYY-MM-DD` string, so dates compare as strings.

/** Both ends are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Returns the calendar date of `instant` in the device's time zone. */
export function convertInstantToDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

/** `convertInstantToDate` for an ISO 8601 `timestamp`. */
export function convertTimestampToDate(timestamp: string): string {
  return convertInstantToDate(new Date(timestamp));
}

/** Returns local noon of `date`, which no daylight-saving shift moves to another day. */
export function convertDateToInstant(date: string): Date {
  return parseISO(`${date}T12:00`);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return dayCount === 0
    ? date
    : convertInstantToDate(addDays(convertDateToInstant(date), dayCount));
}

function countDaysBetween(earlierDate: string, laterDate: string): number {
  return differenceInCalendarDays(
    convertDateToInstant(laterDate),
    convertDateToInstant(earlierDate),
  );
}

export function getEarlierDate(first: string, second: string): string {
  return first < second ? first : second;
}

export function getLaterDate(first: string, second: string): string {
  return first > second ? first : second;
}

/** Orders calendar dates or ISO timestamps, earliest first. */
export function compareDates(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Moves a range to `startDate` and keeps its length. */
export function moveRange(range: DateRange, startDate: string): DateRange {
  const dayCount = countDaysBetween(range.startDate, range.endDate);
  return {
    startDate,
    endDate: addDaysToDate(startDate, Math.max(0, dayCount)),
  };
}

/** Returns the user-facing message for an invalid range. */
export function getRangeError(range: DateRange): string | undefined {
  if (range.endDate < range.startDate) {
    return 'The end date must be on or after the start date.';
  }
  if (countDaysBetween(range.startDate, range.endDate) >= LIMITS.rangeDays) {
    return `The dates can cover up to ${LIMITS.rangeDays} days.`;
  }
  return undefined;
}
