import type { SelectionOption } from '@app/components/selection';
import {
  addDaysToDate,
  convertDateToInstant,
  type DateRange,
  getLaterDate,
} from '@data/dates';

export type RangePreset = 'today' | 'tomorrow' | 'thisWeekend' | 'nextWeekend';

export const RANGE_PRESET_OPTIONS: SelectionOption<RangePreset>[] = [
  { value: 'today', label: 'Today' },
  { value: 'tomorrow', label: 'Tomorrow' },
  { value: 'thisWeekend', label: 'This weekend' },
  { value: 'nextWeekend', label: 'Next weekend' },
];

const DAYS_PER_WEEK = 7;

/** Saturday and Sunday, without a day that is past. */
function getWeekend(today: string, weekOffset: number): DateRange {
  const daysUntilSunday =
    (DAYS_PER_WEEK - convertDateToInstant(today).getDay()) % DAYS_PER_WEEK;
  const endDate = addDaysToDate(
    today,
    daysUntilSunday + weekOffset * DAYS_PER_WEEK,
  );
  return {
    startDate: getLaterDate(today, addDaysToDate(endDate, -1)),
    endDate,
  };
}

export function getPresetRange(preset: RangePreset, today: string): DateRange {
  const tomorrow = addDaysToDate(today, 1);
  return {
    today: { startDate: today, endDate: today },
    tomorrow: { startDate: tomorrow, endDate: tomorrow },
    thisWeekend: getWeekend(today, 0),
    nextWeekend: getWeekend(today, 1),
  }[preset];
}
