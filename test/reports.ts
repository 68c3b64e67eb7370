import { PALETTES } from '@app/theme/tokens';
import { indexById } from '@data/records';
import { getPageFormat } from '@data/reports/pageFormat';
import { buildReportHtml, getReportPhotos } from '@data/reports/report';
import type { ReportKind } from '@data/reports/reportKind';
import type { Item, RentalEvent } from '@data/schema';
import {
  buildDeliveredLine,
  buildEvent,
  buildItem,
  FORMATTER,
  NOW,
} from '@test/builders';

export const IMAGE = {
  dataUri: 'data:image/jpeg;base64,AAAA',
  width: 4,
  height: 3,
};

export function buildHtml(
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

export function extractText(markup: string) {
  return markup
    .replace(/<head>[^]*<\/head>|<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');
}

export function buildText(...parameters: Parameters<typeof buildHtml>) {
  return extractText(buildHtml(...parameters));
}

export function countMatches(markup: string, pattern: RegExp) {
  return markup.match(pattern)?.length ?? 0;
}

export function buildDamagedLines(lineCount: number, item = buildItem()) {
  return Array.from({ length: lineCount }, () =>
    buildDeliveredLine(item, { damagedQty: 1 }),
  );
}
