import { normalizeText } from '../search';
import { readText } from './cells';
import { type ColumnMapping, getFirstItemRowIndex, getHeader } from './mapping';
import {
  type Cell,
  countFilledCells,
  getCellText,
  getMappedCell,
  hasFilledCell,
  type Row,
  type Sheet,
  SpreadsheetError,
} from './sheet';

export interface TableRow {
  rowNumber: number;
  cells: Row;
  /** The heading of the section that the row is in. */
  heading?: string;
  /** Why the row may not be an item. Text for the user. */
  rejectionMessage?: string;
}

const MAX_TOTAL_LABEL_LENGTH = 80;
const TOTAL_WORD =
  '(?:(?:grand |sub[ -]?)?totals?|sum|(?:gesamt|zwischen)?summe|gesamt|totaal|totale)';
/** `Total`, `Total items: 123`, `Subtotal Linens`, `Linens total`; not `Total Eclipse backdrop`. */
const TOTAL_LABEL = new RegExp(
  `^${TOTAL_WORD}(?: (?:general|geral|of|all|number|count|qty|quantity|items|units|pieces|stock|inventory|replacement|value|cost|\\d+))*$` +
    '|^(?:sub ?totals?|totals? for) | (?:sub ?)?totals?$',
);
/** A sentence, a `Label: value` pair or a starred remark. */
const FOOTNOTE_TEXT = /^[*#†©(]|:|[.!]$|\d{4}|(\s\S+){4}/;
const FOOTNOTE_MESSAGE =
  'This looks like a note below the table. If it is an item, give it a quantity.';

/** Nothing, or a line drawn with characters: `-----`. */
const BLANK_OR_RULE_LINE = /^([-=_*~`]{3,})?$/;

function normalizeLabel(text: string): string {
  return normalizeText(text.slice(0, MAX_TOTAL_LABEL_LENGTH))
    .replace(/[\s:=*.,()–-]+/g, ' ')
    .trim();
}

function createTotalRowTest(
  rows: readonly Row[],
  { columnIndexes }: ColumnMapping,
): (row: Row) => boolean {
  const categoryLabels = new Set(
    rows.map(row =>
      normalizeLabel(
        `total ${readText(getMappedCell(row, columnIndexes.categoryName))}`,
      ),
    ),
  );
  const isTotalLabel = (text: string): boolean =>
    TOTAL_LABEL.test(normalizeLabel(text)) ||
    categoryLabels.has(normalizeLabel(text));

  return row => {
    const name = readText(getMappedCell(row, columnIndexes.name));
    // An exported item may be called "Total".
    const hasId = readText(getMappedCell(row, columnIndexes.id)) !== '';
    return !hasId && (name ? [name] : row.map(readText)).some(isTotalLabel);
  };
}

/** Throws for a header whose columns have moved, since the rows below it would be misread. */
function createHeaderTest(
  header: Row,
  { columnIndexes }: ColumnMapping,
): (row: Row, rowIndex: number) => boolean {
  const getLabel = (cell?: Cell): string => getCellText(cell).toLowerCase();
  const labels = header.map(getLabel);
  const mappedIndexes = Object.values(columnIndexes).filter(
    index => index !== undefined,
  );
  const mappedLabels = new Set(
    mappedIndexes.flatMap(index => labels[index] || []),
  );

  return (row, rowIndex) => {
    if (mappedIndexes.every(index => getLabel(row[index]) === labels[index])) {
      return true;
    }
    const hasId = getMappedCell(row, columnIndexes.id) !== '';
    const rowLabels = new Set(
      row.map(getLabel).filter(label => mappedLabels.has(label)),
    );
    if (
      !hasId &&
      rowLabels.size > 1 &&
      rowLabels.has(labels[columnIndexes.name ?? -1] ?? '')
    ) {
      throw new SpreadsheetError(
        `Row ${rowIndex + 1} starts a list with different columns. Give every list the same columns, or import one at a time.`,
      );
    }
    return false;
  };
}

/** Returns the rows of the table, without headers, titles, empty rows and totals. */
export function selectTableRows(
  sheet: Sheet,
  mapping: ColumnMapping,
): TableRow[] {
  const { rows } = sheet;
  const startIndex = getFirstItemRowIndex(mapping);
  const mappedIndexes = Object.values(mapping.columnIndexes);
  const isTotalRow = createTotalRowTest(rows, mapping);
  const isHeader = createHeaderTest(getHeader(sheet, mapping), mapping);
  const isRepeatedTitle = (cells: Row, rowIndex: number): boolean =>
    countFilledCells(cells) === 1 &&
    !hasFilledCell(rows[rowIndex - 1] ?? []) &&
    isHeader(rows[rowIndex + 1] ?? [], rowIndex + 1);
  const lastWideRowIndex = rows.findLastIndex(
    row => countFilledCells(row) > 1 && !isTotalRow(row),
  );

  const tableRows: TableRow[] = [];
  let isBelowTable = false;
  let isFootnote = false;
  for (const [rowIndex, cells] of rows.entries()) {
    const isSkipped =
      rowIndex < startIndex ||
      mappedIndexes.every(index =>
        BLANK_OR_RULE_LINE.test(readText(getMappedCell(cells, index))),
      ) ||
      isTotalRow(cells) ||
      isHeader(cells, rowIndex) ||
      isRepeatedTitle(cells, rowIndex);
    if (isSkipped) {
      // The table ends at the first gap after its last row of several cells.
      isBelowTable ||=
        lastWideRowIndex >= startIndex && rowIndex >= lastWideRowIndex;
    } else {
      // The rows after a footnote continue it.
      isFootnote ||= isBelowTable && FOOTNOTE_TEXT.test(cells.join('').trim());
      tableRows.push({
        rowNumber: rowIndex + 1,
        cells,
        rejectionMessage: isFootnote ? FOOTNOTE_MESSAGE : undefined,
      });
    }
  }
  return tableRows;
}
