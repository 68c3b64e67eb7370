import { getPresetRange } from './rangePresets';

test.each([
  ['tomorrow', '2027-12-31', '2028-01-01', '2028-01-01'],
  ['thisWeekend', '2027-06-07', '2027-06-12', '2027-06-13'],
  ['thisWeekend', '2027-06-12', '2027-06-12', '2027-06-13'],
  ['thisWeekend', '2027-06-13', '2027-06-13', '2027-06-13'],
  ['nextWeekend', '2027-06-13', '2027-06-19', '2027-06-20'],
] as const)('%s on %s covers %s to %s', (preset, today, startDate, endDate) => {
  expect(getPresetRange(preset, today)).toEqual({ startDate, endDate });
});
