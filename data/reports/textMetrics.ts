const WORD_WRAP_FACTOR = 1.08;

/** Returns a width in em that common sans-serif fonts do not exceed on average. */
function estimateCharacterWidth(character: string): number {
  if (/^[ -?[-ln-vx-~]$/.test(character)) {
    return 0.55;
  }
  if (/^[A-LN-VX-Z\u0080-\u07ff]$/.test(character)) {
    return 0.72;
  }
  // Emoji are surrogate pairs. The rest are M, W and East Asian scripts.
  return character.length > 1 ? 1.35 : 1;
}

/** Estimates how many lines `text` takes. `fontSize` and `width` are in pixels. */
export function estimateLineCount(
  text: string,
  fontSize: number,
  width: number,
): number {
  const textWidth = Array.from(text, estimateCharacterWidth).reduce(
    (sum, characterWidth) => sum + characterWidth * fontSize,
    0,
  );
  return Math.max(1, Math.ceil((textWidth * WORD_WRAP_FACTOR) / width));
}
