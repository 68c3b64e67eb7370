import { buildDeliveredLine, buildItem, buildPhoto } from '@test/builders';
import {
  buildDamagedLines,
  buildHtml,
  buildText,
  countMatches,
} from '@test/reports';

import type { ReportKind } from './reportKind';

const REPORT_KINDS: ReportKind[] = ['record', 'packingList', 'customerReport'];

describe.each(REPORT_KINDS)('the %s report', kind => {
  test('names the business, the event and the time of generation', () => {
    const text = buildText(kind, { customerName: 'Ana', venue: 'Town hall' });

    expect(text).toContain('Petal Co');
    expect(text).toContain(
      'Garden wedding Date Thu, Jun 10, 2027 Customer Ana Venue Town hall',
    );
    expect(text).toContain('Generated Jun');
  });

  test('escapes every text field', () => {
    const text = '"><script>';
    const photos = [buildPhoto({ caption: text })];
    const item = buildItem({ name: text, storageLocation: text, photos });
    const lines = [
      buildDeliveredLine(item, { damagedQty: 1, returnNote: text, photos }),
    ];

    const markup = buildHtml(
      kind,
      {
        name: text,
        customerName: text,
        customerContact: text,
        venue: text,
        notes: text,
        lines,
      },
      [item],
      { businessName: text },
    );

    expect(markup).not.toContain('<script');
  });

  test('splits 300 lines into pages that each have the table header', () => {
    const markup = buildHtml(kind, { lines: buildDamagedLines(300) });

    const pageCount = countMatches(markup, /class="new-page"/g) + 1;
    expect(pageCount).toBeGreaterThan(8);
    expect(countMatches(markup, /<th>Item<\/th>/g)).toBe(pageCount);
    expect(countMatches(markup, /White arch/g)).toBe(300);
  });

  test('puts fewer rows on a page when names wrap', () => {
    const countPages = (name: string) =>
      countMatches(
        buildHtml(kind, { lines: buildDamagedLines(100, buildItem({ name })) }),
        /class="new-page"/g,
      );

    expect(countPages('W'.repeat(80))).toBeGreaterThan(countPages('Arch'));
  });

  test('keeps a closed event’s line after its item is deleted', () => {
    expect(buildText(kind, { lines: buildDamagedLines(1) })).toContain(
      'White arch',
    );
  });

  test('shows an open event’s items under their current name', () => {
    const item = buildItem();
    const event = {
      status: 'returning' as const,
      lines: buildDamagedLines(1, item),
    };

    expect(buildText(kind, event, [{ ...item, name: 'Ivory arch' }])).toContain(
      'Ivory arch',
    );
  });
});
