import { html } from './html';
import { estimateTextHeight, LAYOUT, TEXT_STYLES } from './layout';
import { getContentSize, type PageFormat } from './pageFormat';
import { addHeading } from './pagination';
import type { Block, ReportInput } from './types';

/** Builds one paragraph per line of `note`, each in its own text direction. */
export function buildParagraphs(
  note: string | undefined,
  width: number,
): Block[] {
  return (note ?? '')
    .split('\n')
    .filter(line => line.trim() !== '')
    .map(line => ({
      height:
        estimateTextHeight(line, TEXT_STYLES.body, width) + LAYOUT.paragraphGap,
      markup: html`<p dir="auto">${line}</p>`,
    }));
}

export function buildEventNotes({ event, pageFormat }: ReportInput): Block[] {
  return addHeading(
    buildParagraphs(event.notes, getContentSize(pageFormat).width),
    {
      height: LAYOUT.groupGap + TEXT_STYLES.small.lineHeight,
      markup: html`<div class="label notes-label">Notes</div>`,
    },
  );
}

export function buildFootnote(text: string, pageFormat: PageFormat): Block {
  const { width } = getContentSize(pageFormat);
  return {
    height:
      LAYOUT.groupGap + estimateTextHeight(text, TEXT_STYLES.small, width),
    markup: html`<div class="label footnote">${text}</div>`,
  };
}
