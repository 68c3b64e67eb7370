import { readText } from './cells';
import {
  type ColumnMapping,
  getFirstItemRowIndex,
  getMappedCell,
} from './mapping';
import { countFilledCells, getCellText, type Row, type Sheet } from './sheet';

export interface TableRow {
  rowNumber: number;
  cells: Row;
  /** Whether the row reads as a remark below the table. */
  isFootnote: boolean;
}

const MAX_TOTAL_LABEL_LENGTH = 80;
const TOTAL_WORD =
  '(?:(?:grand |sub[ -]?)?totals?|sum|summe|gesamt|totaal|totale)';
/** `Total`, `Total items: 123`, `Subtotal Linens`, `Linens total`; not `Total Eclipse backdrop`. */
const TOTAL_LABEL = new RegExp(
  `^${TOTAL_WORD}(?: (?:of|all|number|count|qty|quantity|items|units|pieces|stock|inventory|replacement|value|cost|\\d+))*$` +
    '|^(?:sub ?totals?|totals? for) | (?:sub ?)?totals?$',
);
/** A sentence, a `Label: value` pair or a starred remark. */
const FOOTNOTE_TEXT = /^[*#†©(]|:|[.!]$|\d{4}|(\s\S+){4}/;

/** Nothing, or a line drawn with characters: `-----`. */
const BLANK_OR_RULE_LINE = /^([-=_*~`]{3,})?$/;

function normalizeLabel(text: string): string {
  return text
    .slice(0, MAX_TOTAL_LABEL_LENGTH)
    .toLowerCase()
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

function isRepeatedHeader(row: Row, header: Row): boolean {
  return header.every(
    (cell, index) => getCellText(cell) === getCellText(row[index]),
  );
}

/** Returns the rows of the table, without headers, empty rows and totals. */
export function selectTableRows(
  { rows }: Sheet,
  mapping: ColumnMapping,
): TableRow[] {
  const startIndex = getFirstItemRowIndex(mapping);
  const header = mapping.hasHeader ? rows[mapping.firstRowIndex] : undefined;
  const mappedIndexes = Object.values(mapping.columnIndexes);
  const isTotalRow = createTotalRowTest(rows, mapping);
  const lastWideRowIndex = rows.findLastIndex(row => countFilledCells(row) > 1);

  const tableRows: TableRow[] = [];
  let isBelowTable = false;
  for (const [rowIndex, cells] of rows.entries()) {
    const isSkipped =
      rowIndex < startIndex ||
      mappedIndexes.every(index =>
        BLANK_OR_RULE_LINE.test(readText(getMappedCell(cells, index))),
      ) ||
      isTotalRow(cells) ||
      (header !== undefined && isRepeatedHeader(cells, header));
    if (isSkipped) {
      // The table ends at the first gap after its last row of several cells.
      isBelowTable ||=
        lastWideRowIndex >= startIndex && rowIndex >= lastWideRowIndex;
    } else {
      tableRows.push({
        rowNumber: rowIndex + 1,
        cells,
        isFootnote: isBelowTable && FOOTNOTE_TEXT.test(cells.join('').trim()),
      });
    }
  }
  return tableRows;
}
