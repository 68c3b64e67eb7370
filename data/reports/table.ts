import { html, type HtmlContent, type Markup } from './html';
import { getContentSize, type PageFormat } from './pageFormat';
import { estimateTextHeight, LAYOUT, TEXT_STYLES } from './styles';
import type { Block, Table, TableColumn } from './types';

/** Left free on each page, for fonts that are wider than the estimate. */
const PAGE_RESERVE_HEIGHT = 44;
const ROW_INSET = 2 * LAYOUT.cellPadding + 1;

interface RowContent {
  name: string;
  /** One short line below the name. */
  remark?: string;
  thumbnail?: Markup;
  /** The `<td>` elements after the item column. */
  cells: HtmlContent;
}

export function buildItemRow(
  { name, remark, thumbnail, cells }: RowContent,
  columns: TableColumn[],
  pageFormat: PageFormat,
): Block {
  const thumbnailSize = thumbnail ? LAYOUT.thumbnailSize : 0;
  const nameWidth = columns.reduce(
    (remainingWidth, column) => remainingWidth - (column.width ?? 0),
    getContentSize(pageFormat).width - thumbnailSize - LAYOUT.columnGap,
  );
  const textHeight =
    estimateTextHeight(name, TEXT_STYLES.body, nameWidth) +
    (remark ? TEXT_STYLES.small.lineHeight : 0);

  return {
    height: Math.max(textHeight, thumbnailSize) + ROW_INSET,
    markup: html`<tr>
      <td>
        <div class="columns item">
          ${thumbnail}
          <div class="fill">
            <bdi>${name}</bdi>
            <div class="label">${remark}</div>
          </div>
        </div>
      </td>
      ${cells}
    </tr>`,
  };
}

export function buildTotalRow(cells: HtmlContent): Block {
  return {
    height: TEXT_STYLES.body.lineHeight + ROW_INSET,
    markup: html`<tr class="total">
      ${cells}
    </tr>`,
  };
}

function buildGroupRow(
  title: string,
  columnCount: number,
  width: number,
): Block {
  return {
    height:
      estimateTextHeight(title, TEXT_STYLES.body, width) +
      LAYOUT.columnGap +
      LAYOUT.cellPadding +
      1,
    markup: html`<tr class="group">
      <td class="accent" colspan="${columnCount}"><bdi>${title}</bdi></td>
    </tr>`,
  };
}

/**
 * Splits the rows into pages, because iOS neither repeats `<thead>` nor keeps
 * a row whole. A group's title and the footer stay with their adjacent row.
 */
function paginateRows(
  { columns, groups, footer }: Table,
  firstPageOffset: number,
  pageFormat: PageFormat,
): Block[][] {
  const { width, height } = getContentSize(pageFormat);
  const pageCapacity = height - LAYOUT.tableHeaderHeight - PAGE_RESERVE_HEIGHT;
  const lastRow = groups.at(-1)?.rows.at(-1);
  const fullPages: Block[][] = [];
  let page: Block[] = [];
  let usedHeight = firstPageOffset;

  for (const { title, rows } of groups) {
    for (const [rowIndex, row] of rows.entries()) {
      const blocks = row === lastRow && footer ? [row, footer] : [row];
      if (title && rowIndex === 0) {
        blocks.unshift(buildGroupRow(title, columns.length, width));
      }
      if (page.length > 0 && usedHeight + sumHeights(blocks) > pageCapacity) {
        fullPages.push(page);
        page = [];
        usedHeight = TEXT_STYLES.small.lineHeight;
        if (title && rowIndex > 0) {
          blocks.unshift(
            buildGroupRow(`${title} (continued)`, columns.length, width),
          );
        }
      }
      page.push(...blocks);
      usedHeight += sumHeights(blocks);
    }
  }
  return [...fullPages, page];
}

function sumHeights(blocks: Block[]): number {
  return blocks.reduce((sum, block) => sum + block.height, 0);
}

function renderTablePage(columns: TableColumn[], rows: Block[]): Markup {
  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ label, width }) => html`<th width="${width}">${label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(row => row.markup)}
    </tbody>
  </table>`;
}

interface TableOptions {
  /** The height of the content above the table on the first page. */
  firstPageOffset: number;
  /** Names the document at the top of each later page. */
  runningTitle: Markup;
  pageFormat: PageFormat;
}

export function renderTable(
  table: Table,
  { firstPageOffset, runningTitle, pageFormat }: TableOptions,
): Markup {
  const [firstPage = [], ...laterPages] = paginateRows(
    table,
    firstPageOffset,
    pageFormat,
  );
  if (firstPage.length === 0) {
    return html`<p class="muted">No items to list.</p>`;
  }
  return html`${renderTablePage(table.columns, firstPage)}
  ${laterPages.map(
    (rows, index) =>
      html`<section class="new-page">
        <div class="columns label">
          <div class="fill running-title">${runningTitle}</div>
          <div>Item list, ${index + 2} of ${laterPages.length + 1}</div>
        </div>
        ${renderTablePage(table.columns, rows)}
      </section>`,
  )}`;
}
