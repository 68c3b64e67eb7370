import { getCountedQty, getEventTotals } from '../events/counts';
import { getLineName, groupLinesByLocation } from '../events/lineDetails';
import type { EventLine, Photo } from '../schema';
import { describeShortDelivery } from './delivery';
import { html, type Markup } from './html';
import { LAYOUT } from './layout';
import { buildEventNotes } from './notes';
import { buildItemRow, buildTable, buildTotalRow } from './table';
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

/** A box, drawn with strokes, which print even where backgrounds do not. */
const PLACEHOLDER_THUMBNAIL = html`<svg
  class="thumbnail placeholder"
  viewBox="0 0 32 32"
>
  <path d="M16 8l7 4v8l-7 4-7-4v-8zM9 12l7 4 7-4M16 16v8" />
</svg>`;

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
    : PLACEHOLDER_THUMBNAIL;
}

function renderCheckboxCell(line: EventLine, completedQty: number): Markup {
  return line.qty === 0
    ? html`<td class="muted">–</td>`
    : html`<td>
        <span class="checkbox good">${completedQty === line.qty && '✓'}</span>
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
        ${renderCheckboxCell(line, line.loadedQty)}
        ${renderCheckboxCell(line, getReturnedQty(line))}`,
    },
    COLUMNS,
    pageFormat,
  );
}

function getReturnedQty(line: EventLine): number {
  return getCountedQty(line) - line.missingQty;
}

function buildContent(input: ReportInput): ReportContent {
  const { event, itemsById, formatter, pageFormat } = input;
  const totals = getEventTotals(event);
  const groups = groupLinesByLocation(event.lines, itemsById);
  const fallbackTitle = groups.length > 1 ? 'No location' : undefined;

  const table = buildTable(
    {
      columns: COLUMNS,
      groups: groups.map(({ location, lines }) => ({
        title: location ?? fallbackTitle,
        rows: lines.map(line => buildRow(line, input)),
      })),
      totalRow: buildTotalRow(
        html`<td>
            Total of ${formatter.formatCount(event.lines.length, 'item')}
          </td>
          <td>${formatter.formatNumber(totals.qty)}</td>
          <td colspan="2"></td>`,
      ),
    },
    pageFormat,
  );
  return { metrics: [], blocks: [...buildEventNotes(input), ...table] };
}

/** A checklist for the crew, in the order of the storage locations. */
export const PACKING_LIST: ReportTemplate = {
  imageEdge: 160,
  listPhotos: subject =>
    subject.event.lines.flatMap(line => getCoverPhoto(line, subject) ?? []),
  buildContent,
};
