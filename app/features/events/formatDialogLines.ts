import type { Formatter } from '@data/formatter';

const MAX_LINE_COUNT = 5;

/** One line per text for a dialog, cut off with "and 12 more". */
export function formatDialogLines(
  texts: string[],
  { formatNumber }: Formatter,
): string {
  const otherCount = texts.length - MAX_LINE_COUNT;
  const lines =
    otherCount > 0
      ? [
          ...texts.slice(0, MAX_LINE_COUNT),
          `and ${formatNumber(otherCount)} more`,
        ]
      : texts;
  return lines.join('\n');
}
