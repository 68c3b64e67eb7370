import { PALETTES } from '@app/theme/tokens';
import {
  buildDeliveredLine,
  buildEvent,
  buildItem,
  buildLine,
  buildPhoto,
  FORMATTER,
  NOW,
} from '@test/builders';

import { indexById } from '../records';
import type { Item, RentalEvent } from '../schema';
import { getPageFormat } from './pageFormat';
import { buildReportHtml, getReportPhotos } from './report';
import type { ReportKind } from './reportKind';

const REPORT_KINDS: ReportKind[] = ['record', 'packingList', 'customerReport'];
const IMAGE = { dataUri: 'data:image/jpeg;base64,AAAA', width: 4, height: 3 };

function buildHtml(
  kind: ReportKind,
  eventFields: Partial<RentalEvent>,
  items: Item[] = [],
  overrides = {},
) {
  const subject = {
    event: buildEvent({ status: 'closed', ...eventFields }),
    itemsById: indexById(items),
  };
  const { photos } = getReportPhotos(kind, subject);
  return buildReportHtml(kind, {
    ...subject,
    businessName: 'Petal Co',
    imagesByPhotoId: new Map(photos.map(photo => [photo.id, IMAGE])),
    generatedAt: NOW,
    formatter: FORMATTER,
    pageFormat: getPageFormat('US'),
    colors: PALETTES.light,
    ...overrides,
  });
}

function extractText(markup: string) {
  return markup
    .replace(/<head>[^]*<\/head>|<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

function buildText(...parameters: Parameters<typeof buildHtml>) {
  return extractText(buildHtml(...parameters));
}

function countMatches(markup: string, pattern: RegExp) {
  return markup.match(pattern)?.length ?? 0;
}

function buildDamagedLines(lineCount: number, item = buildItem()) {
  return Array.from({ length: lineCount }, () =>
    buildDeliveredLine(item, { damagedQty: 1 }),
  );
}

describe.each(REPORT_KINDS)('the %s report', kind => {
  it('names the business, the event and the time of generation', () => {
    const text = buildText(kind, { customerName: 'Ana', venue: 'Town hall' });

    expect(text).toContain('Petal Co');
    expect(text).toContain(
      'Garden wedding Date Thu, Jun 10, 2027 Customer Ana Venue Town hall',
    );
    expect(text).toContain('Generated Jun');
  });

  it('escapes every text field', () => {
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

  it('splits 300 lines into tables that each have a header', () => {
    const markup = buildHtml(kind, { lines: buildDamagedLines(300) });

    const pageCount = countMatches(markup, /class="new-page"/g) + 1;
    expect(pageCount).toBeGreaterThan(9);
    expect(countMatches(markup, /<thead>/g)).toBe(pageCount);
    expect(countMatches(markup, /White arch/g)).toBe(300);
  });

  it('puts fewer rows on a page when names wrap', () => {
    const countPages = (name: string) =>
      countMatches(
        buildHtml(kind, { lines: buildDamagedLines(100, buildItem({ name })) }),
        /<table>/g,
      );

    expect(countPages('W'.repeat(80))).toBeGreaterThan(countPages('Arch'));
  });

  it('keeps a closed event’s line after its item is deleted', () => {
    expect(buildText(kind, { lines: buildDamagedLines(1) })).toContain(
      'White arch',
    );
  });

  it('shows an open event’s items under their current name', () => {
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

describe('the event record', () => {
  const item = buildItem();

  it('lists each line’s counts and their totals', () => {
    const lines = [
      buildDeliveredLine(item, { qty: 5, goodQty: 4, damagedQty: 1 }),
      buildDeliveredLine(item, { qty: 1200, dirtyQty: 1200 }),
    ];

    expect(buildText('record', { lines })).toContain(
      'White arch 5 5 4 – 1 – White arch 1,200 1,200 – 1,200 – – Total 1,205 1,205 4 1,200 1 –',
    );
  });

  it('shows the planned and sent quantities of a short delivery', () => {
    const lines = [buildDeliveredLine(item, { qty: 90, plannedQty: 100 })];

    expect(buildText('record', { lines })).toContain('100 planned, 90 sent');
  });

  it('marks a line with qty 0 as not sent', () => {
    const lines = [buildLine(item, { qty: 0, plannedQty: 2 })];

    expect(buildText('record', { lines })).toContain('White arch Not sent');
  });

  it('includes the notes and captioned photos', () => {
    const photos = [buildPhoto({ caption: 'Left leg' })];
    const lines = [buildDeliveredLine(item, { returnNote: 'Bent', photos })];

    const markup = buildHtml('record', { notes: 'Side gate', lines });

    expect(extractText(markup)).toMatch(/Side gate.*White arch Bent Left leg/);
    expect(markup).toContain(IMAGE.dataUri);
  });

  it('shows a placeholder for a photo without an image', () => {
    const lines = [buildDeliveredLine(item, { photos: [buildPhoto()] })];

    expect(
      buildText('record', { lines }, [], { imagesByPhotoId: new Map() }),
    ).toContain('Photo unavailable');
  });

  it('says when the event has no lines', () => {
    expect(buildText('record', {})).toContain('No items to list.');
  });
});

describe('the packing list', () => {
  it('groups lines by storage location', () => {
    const items = [
      buildItem({ name: 'Sign' }),
      buildItem({ name: 'Chair', storageLocation: 'Garage' }),
    ];
    const lines = items.map(item => buildLine(item));

    expect(
      buildText('packingList', { status: 'draft', lines }, items),
    ).toContain('Garage Chair 1 No location Sign 1');
  });

  it('repeats a location that continues on the next page', () => {
    const item = buildItem({ storageLocation: 'Garage' });

    expect(
      buildText('packingList', { lines: buildDamagedLines(20, item) }, [item]),
    ).toContain('Garage (continued)');
  });

  it('ticks only the fully loaded lines', () => {
    const item = buildItem();
    const lines = [2, 1].map(loadedQty =>
      buildLine(item, { qty: 2, loadedQty }),
    );

    expect(countMatches(buildHtml('packingList', { lines }), /✓/g)).toBe(1);
  });

  it('embeds only the cover photo of an item', () => {
    const item = buildItem({ photos: [buildPhoto(), buildPhoto()] });

    expect(
      countMatches(
        buildHtml('packingList', { lines: [buildLine(item)] }, [item]),
        /<img/g,
      ),
    ).toBe(1);
  });
});

describe('the customer report', () => {
  it('totals 2 damaged at 45.10 and 3 missing at 0.10 as 90.50', () => {
    const lines = [
      buildDeliveredLine(buildItem({ replacementValue: 45.1 }), {
        qty: 2,
        damagedQty: 2,
      }),
      buildDeliveredLine(buildItem({ replacementValue: 0.1 }), {
        qty: 3,
        missingQty: 3,
      }),
    ];

    expect(buildText('customerReport', { lines })).toContain(
      'Total – 2 3 $90.50',
    );
  });

  it('puts no value on dirty units', () => {
    const lines = [
      buildDeliveredLine(buildItem({ replacementValue: 9 }), { dirtyQty: 1 }),
    ];

    expect(buildText('customerReport', { lines })).toContain(
      'Total 1 – – $0.00',
    );
  });

  it('uses the value as of close', () => {
    const item = buildItem({ replacementValue: 10 });

    expect(
      buildText('customerReport', { lines: buildDamagedLines(1, item) }, [
        { ...item, replacementValue: 99 },
      ]),
    ).toContain('Total – 1 – $10.00');
  });

  it('says when a value is not set', () => {
    const text = buildText('customerReport', { lines: buildDamagedLines(1) });

    expect(text).toContain('Value not set');
    expect(text).toContain('The total leaves out 1 item with no value set.');
  });

  it('says how many units are not counted yet', () => {
    const lines = [buildDeliveredLine(buildItem(), { qty: 3, damagedQty: 1 })];

    expect(
      buildText('customerReport', { status: 'returning', lines }),
    ).toContain('2 units are not counted yet.');
  });

  it('omits private notes and lines that came back good', () => {
    const item = buildItem({ notes: 'Private' });
    const lines = [
      ...buildDamagedLines(1, item),
      buildDeliveredLine(buildItem({ name: 'Private' }), {
        goodQty: 1,
        returnNote: 'Private',
        photos: [buildPhoto()],
      }),
    ];

    expect(
      buildHtml('customerReport', { notes: 'Private', lines }, [item]),
    ).not.toMatch(/Private|<img/);
  });

  it('lowers the image size when there are many photos', () => {
    const photos = Array.from({ length: 10 }, () => buildPhoto());
    const getMaxEdge = (lineCount: number) => {
      const lines = buildDamagedLines(lineCount).map(line => ({
        ...line,
        photos,
      }));
      return getReportPhotos('customerReport', {
        event: buildEvent({ lines }),
        itemsById: {},
      }).maxEdge;
    };

    expect([getMaxEdge(10), getMaxEdge(40)]).toEqual([800, 400]);
  });
});
