import { execFileSync } from 'node:child_process';

import { addDaysToDate, moveRange } from './dates';

// Jest cannot change the time zone of a running test, so these run in a child process.
function evaluateInTimeZone(timeZone, expression) {
  const script = `const dates = require('./dates.ts'); console.log(${expression})`;
  return execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', script],
    {
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    },
  ).trim();
}

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'a date saved three times in %s stays the same',
  timeZone => {
    const expression = `[1, 2, 3].reduce(date => dates.convertInstantToDate(dates.convertDateToInstant(date)), '2027-06-05')`;

    expect(evaluateInTimeZone(timeZone, expression)).toBe('2027-06-05');
  },
);

test('adding a day crosses a daylight-saving change', () => {
  expect(
    evaluateInTimeZone(
      'America/Los_Angeles',
      `dates.addDaysToDate('2027-11-06', 2)`,
    ),
  ).toBe('2027-11-08');
});

test('adding a day crosses a leap day', () => {
  expect(addDaysToDate('2028-02-28', 2)).toBe('2028-03-01');
});

test('a moved range keeps its length', () => {
  expect(
    moveRange({ startDate: '2027-06-10', endDate: '2027-06-12' }, '2027-06-30'),
  ).toEqual({ startDate: '2027-06-30', endDate: '2027-07-02' });
});
