import { html, type HtmlContent, type Markup } from './html';
import { estimateTextHeight, LAYOUT, TEXT_STYLES } from './layout';
import { buildFootnote } from './notes';
import { getContentSize, type PageFormat } from './pageFormat';
import { addHeading, joinBlocks } from './pagination';
import type { Block, TableColumn } from './types';

const ROW_INSET = 2 * LAYOUT.cellPadding + 1;

interface Table {
  columns: TableColumn[];
  groups: { title?: string; rows: Block[] }[];
  totalRow: Block;
}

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

function buildHeaderRow(columns: TableColumn[]): Block {
  return {
    height: LAYOUT.tableHeaderHeight,
    markup: html`<tr>
      ${columns.map(({ label }) => html`<th>${label}</th>`)}
    </tr>`,
  };
}

function buildGroupTitle(title: string, pageFormat: PageFormat): Block {
  const { width } = getContentSize(pageFormat);
  return {
    height:
      LAYOUT.groupGap + estimateTextHeight(title, TEXT_STYLES.body, width),
    markup: html`<div class="group-title accent"><bdi>${title}</bdi></div>`,
  };
}

/** Each row is a table of its own, so that a page can end after any row. */
function wrapRow({ markup, height }: Block, columns: TableColumn[]): Block {
  return {
    height,
    markup: html`<table>
      ${columns.map(({ width }) => html`<col width="${width}" />`)} ${markup}
    </table>`,
  };
}

/** Repeats the header on each page, and keeps the total with the last row. */
export function buildTable(
  { columns, groups, totalRow }: Table,
  pageFormat: PageFormat,
): Block[] {
  const lastRow = groups.at(-1)?.rows.at(-1);
  if (!lastRow) {
    return [buildFootnote('No items to list.', pageFormat)];
  }
  const blocks = groups.flatMap(({ title, rows }) => {
    const rowBlocks = rows.map(row =>
      wrapRow(joinBlocks(row, row === lastRow && totalRow), columns),
    );
    return title
      ? addHeading(
          rowBlocks,
          buildGroupTitle(title, pageFormat),
          buildGroupTitle(`${title} (continued)`, pageFormat),
        )
      : rowBlocks;
  });
  const header = wrapRow(buildHeaderRow(columns), columns);
  return addHeading(blocks, header, header);
}
