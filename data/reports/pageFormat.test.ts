import { getPageFormat } from './pageFormat';

describe('getPageFormat', () => {
  it.each(['US', 'CA', undefined])(
    'is Letter for regionCode %s',
    regionCode => {
      expect(getPageFormat(regionCode)).toMatchObject({
        pageWidth: 612,
        pageHeight: 792,
      });
    },
  );

  it.each(['GB', 'DE', 'AU'])('is A4 for regionCode %s', regionCode => {
    expect(getPageFormat(regionCode)).toMatchObject({
      pageWidth: 595,
      pageHeight: 842,
    });
  });
});
