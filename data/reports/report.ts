import type { Photo } from '../schema';
import { CUSTOMER_REPORT } from './customerReport';
import { EVENT_RECORD } from './eventRecord';
import { buildHeader } from './header';
import { html } from './html';
import { limitImageEdge } from './images';
import { PACKING_LIST } from './packingList';
import { renderPages } from './pagination';
import { REPORT_TITLES, type ReportKind } from './reportKind';
import { renderStyles } from './styles';
import type { ReportInput, ReportSubject, ReportTemplate } from './types';

const TEMPLATES: Record<ReportKind, ReportTemplate> = {
  record: EVENT_RECORD,
  packingList: PACKING_LIST,
  customerReport: CUSTOMER_REPORT,
};

/** Returns the photos that a report embeds and the long edge to resize them to. */
export function getReportPhotos(
  kind: ReportKind,
  subject: ReportSubject,
): { photos: Photo[]; maxEdge: number } {
  const template = TEMPLATES[kind];
  const photos = template.listPhotos(subject);
  return { photos, maxEdge: limitImageEdge(template.imageEdge, photos.length) };
}

export function buildReportHtml(kind: ReportKind, input: ReportInput): string {
  const title = REPORT_TITLES[kind];
  const { metrics, blocks } = TEMPLATES[kind].buildContent(input);
  const pages = renderPages(
    [buildHeader(title, metrics, input), ...blocks],
    html`${title} · <bdi>${input.event.name}</bdi>`,
    input.pageFormat,
  );

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"
        />
        <title>${title}: ${input.event.name}</title>
        <style>
          ${renderStyles(input)}
        </style>
      </head>
      <body>
        ${pages}
      </body>
    </html>`.toString();
}
