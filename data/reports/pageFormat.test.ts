import { getPageFormat } from './pageFormat';

describe('getPageFormat', () => {
  test.each(['US', 'CA', undefined])(
    'is Letter for regionCode %s',
    regionCode => {
      expect(getPageFormat(regionCode)).toMatchObject({
        pageWidth: 612,
        pageHeight: 792,
      });
    },
  );

  test.each(['GB', 'DE', 'AU'])('is A4 for regionCode %s', regionCode => {
    expect(getPageFormat(regionCode)).toMatchObject({
      pageWidth: 595,
      pageHeight: 842,
    });
  });
});
