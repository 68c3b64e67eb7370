import { buildEvent } from '@test/builders';

import { getReportFileName } from './fileName';

describe('getReportFileName', () => {
  test.each([
    ['Garden wedding', 'Garden-wedding-Packing-list-2027-06-10.pdf'],
    ['Zoë’s café party', 'Zoes-cafe-party-Packing-list-2027-06-10.pdf'],
    ['../../a/b: "c" 100%', 'a-b-c-100-Packing-list-2027-06-10.pdf'],
    ['🎉 زفاف', 'Packing-list-2027-06-10.pdf'],
    ['x'.repeat(80), `${'x'.repeat(50)}-Packing-list-2027-06-10.pdf`],
  ])('names the report of %s', (name, expectedFileName) => {
    expect(getReportFileName('packingList', buildEvent({ name }))).toBe(
      expectedFileName,
    );
  });
});
