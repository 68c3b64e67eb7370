export interface TextStyle {
  fontSize: number;
  lineHeight: number;
}

/** In CSS pixels. Pagination computes heights from these and from `LAYOUT`. */
export const TEXT_STYLES = {
  title: { fontSize: 26, lineHeight: 32 },
  heading: { fontSize: 17, lineHeight: 22 },
  subheading: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 13, lineHeight: 18 },
  small: { fontSize: 11, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const LAYOUT = {
  sectionGap: 24,
  columnGap: 16,
  groupGap: 10,
  paragraphGap: 4,
  cellPadding: 5,
  countColumnWidth: 72,
  logoHeight: 48,
  logoWidth: 150,
  reportTitleWidth: 210,
  metricHeight: 58,
  runningTitleHeight: 20,
  tableHeaderHeight: 36,
  thumbnailSize: 32,
};

const WORD_WRAP_FACTOR = 1.08;

/** Returns a width in em that common sans-serif fonts do not exceed on average. */
function estimateCharacterWidth(character: string): number {
  if (/^[ !',.:;Ifijlrt]$/.test(character)) {
    return 0.33;
  }
  if (/^[ -?[-ln-vx-~]$/.test(character)) {
    return 0.58;
  }
  if (/^[A-LN-VX-Z\u0080-\u07ff]$/.test(character)) {
    return 0.72;
  }
  // Emoji are surrogate pairs. The rest are M, W and East Asian scripts.
  return character.length > 1 ? 1.35 : 1;
}

/** Estimates the height of `text` when it wraps at `width`, in CSS pixels. */
export function estimateTextHeight(
  text: string,
  { fontSize, lineHeight }: TextStyle,
  width: number,
): number {
  const textWidth = Array.from(text, estimateCharacterWidth).reduce(
    (sum, characterWidth) => sum + characterWidth * fontSize,
    0,
  );
  const lineCount = Math.ceil((textWidth * WORD_WRAP_FACTOR) / width);
  return Math.max(1, lineCount) * lineHeight;
}
