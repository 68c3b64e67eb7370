import { createFormatter } from './formatter';

test.each([
  ['en-US', '2027-06-19', '2027-06-19', 'Sat, Jun 19'],
  ['en-US', '2027-06-11', '2027-06-12', 'Jun 11–12'],
  ['en-GB', '2027-06-11', '2027-06-12', '11–12 Jun'],
  ['en-US', '2027-06-30', '2027-07-02', 'Jun 30 – Jul 2'],
  ['en-US', '2026-06-11', '2026-06-12', 'Jun 11–12, 2026'],
])(
  'in %s, %s to %s reads "%s"',
  (languageTag, startDate, endDate, expectedText) => {
    const formatter = createFormatter({
      languageTag,
      currencyCode: 'USD',
      today: '2027-06-01',
    });

    expect(formatter.formatDateRange({ startDate, endDate })).toBe(
      expectedText,
    );
  },
);
