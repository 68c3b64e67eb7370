import { getCountedQty, getEventTotals } from '../events/counts';
import { getLineName, groupLinesByLocation } from '../events/lineDetails';
import type { EventLine, Photo } from '../schema';
import { describeShortDelivery } from './delivery';
import { html, type Markup } from './html';
import { renderEventNotes } from './notes';
import { LAYOUT } from './styles';
import { buildItemRow } from './table';
import type {
  Block,
  ReportContent,
  ReportInput,
  ReportSubject,
  ReportTemplate,
  TableColumn,
} from './types';

const COLUMNS: TableColumn[] = [
  { label: 'Item' },
  { label: 'Quantity', width: LAYOUT.countColumnWidth },
  { label: 'Loaded', width: LAYOUT.countColumnWidth },
  { label: 'Returned', width: LAYOUT.countColumnWidth },
];

function getCoverPhoto(
  line: EventLine,
  { itemsById }: ReportSubject,
): Photo | undefined {
  return itemsById[line.itemId]?.photos[0];
}

function renderThumbnail(line: EventLine, input: ReportInput): Markup {
  const photo = getCoverPhoto(line, input);
  const image = photo && input.imagesByPhotoId.get(photo.id);
  return image
    ? html`<img
        class="thumbnail"
        src="${image.dataUri}"
        alt=""
        width="${LAYOUT.thumbnailSize}"
        height="${LAYOUT.thumbnailSize}"
      />`
    : html`<div class="thumbnail"></div>`;
}

function renderTickCell(line: EventLine, completedQty: number): Markup {
  return line.qty === 0
    ? html`<td class="muted">–</td>`
    : html`<td>
        <span class="tick-box good">${completedQty === line.qty && '✓'}</span>
      </td>`;
}

function buildRow(line: EventLine, input: ReportInput): Block {
  const { event, itemsById, formatter, pageFormat } = input;
  const isPartlyLoaded = line.loadedQty > 0 && line.loadedQty < line.qty;
  return buildItemRow(
    {
      name: getLineName(event, line, itemsById),
      remark: isPartlyLoaded
        ? `${formatter.formatNumber(line.loadedQty)} loaded so far`
        : describeShortDelivery(line, formatter),
      thumbnail: renderThumbnail(line, input),
      cells: html`<td><b>${formatter.formatNumber(line.qty)}</b></td>
        ${renderTickCell(line, line.loadedQty)}
        ${renderTickCell(line, getReturnedQty(line))}`,
    },
    COLUMNS,
    pageFormat,
  );
}

function getReturnedQty(line: EventLine): number {
  return getCountedQty(line) - line.missingQty;
}

function buildContent(input: ReportInput): ReportContent {
  const { event, itemsById, formatter } = input;
  const totals = getEventTotals(event);
  const groups = groupLinesByLocation(event.lines, itemsById);
  const fallbackTitle = groups.length > 1 ? 'No location' : undefined;

  return {
    metrics: [
      { label: 'Items', value: formatter.formatNumber(event.lines.length) },
      { label: 'Units', value: formatter.formatNumber(totals.qty) },
      { label: 'Loaded', value: formatter.formatNumber(totals.loadedQty) },
    ],
    table: {
      columns: COLUMNS,
      groups: groups.map(({ location, lines }) => ({
        title: location ?? fallbackTitle,
        rows: lines.map(line => buildRow(line, input)),
      })),
    },
    appendix: renderEventNotes(event.notes),
  };
}

/** A checklist for the crew, in the order of the storage locations. */
export const PACKING_LIST: ReportTemplate = {
  imageEdge: 160,
  listPhotos: subject =>
    subject.event.lines.flatMap(line => getCoverPhoto(line, subject) ?? []),
  buildContent,
};
