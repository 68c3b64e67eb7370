/** Dimensions in points. */
export interface PageFormat {
  pageWidth: number;
  pageHeight: number;
  pageMargin: number;
}

const LETTER: PageFormat = { pageWidth: 612, pageHeight: 792, pageMargin: 42 };
const A4: PageFormat = { pageWidth: 595, pageHeight: 842, pageMargin: 42 };

/** Regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGION_CODES = new Set(
  'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '),
);

const PIXELS_PER_POINT = 96 / 72;

export function getPageFormat(regionCode = 'US'): PageFormat {
  return LETTER_REGION_CODES.has(regionCode) ? LETTER : A4;
}

/** Returns the area inside the margins, in CSS pixels. */
export function getContentSize({
  pageWidth,
  pageHeight,
  pageMargin,
}: PageFormat): { width: number; height: number } {
  return {
    width: Math.floor((pageWidth - 2 * pageMargin) * PIXELS_PER_POINT),
    height: Math.floor((pageHeight - 2 * pageMargin) * PIXELS_PER_POINT),
  };
}
