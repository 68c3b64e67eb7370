import { convertAmountToCents } from '../amounts';
import { LIMITS } from '../limits';
import { parseAmountCell, parseQuantityCell } from './cells';
import { type Field, FIELDS } from './fields';
import { findHeaderRowIndex, type HeaderMatch, matchHeaders } from './headers';
import {
  type Cell,
  countFilledCells,
  getCellText,
  getColumnLetters,
  hasFilledCell,
  MAX_HEADER_ROW_COUNT,
  type Row,
  type Sheet,
  SpreadsheetError,
  TOO_MANY_ROWS_MESSAGE,
} from './sheet';

export type ColumnIndexes = Partial<Record<Field, number>>;

export interface ColumnMapping {
  /** The first row of the table. Rows above it are titles. */
  firstRowIndex: number;
  /** Whether the first row of the table holds headers instead of an item. */
  hasHeader: boolean;
  columnIndexes: ColumnIndexes;
}

export interface ColumnSummary {
  label: string;
  /** The column's first value, or `''`. */
  sampleText: string;
}

const SAMPLE_ROW_COUNT = 200;

export function getMappedCell(row: Row, columnIndex?: number): Cell {
  return (columnIndex === undefined ? undefined : row[columnIndex]) ?? '';
}

export function getFirstItemRowIndex(mapping: ColumnMapping): number {
  return mapping.firstRowIndex + (mapping.hasHeader ? 1 : 0);
}

/** Whether most rows hold quantity × unit price in `totalIndex`. */
function isRowTotalColumn(
  rows: readonly Row[],
  totalIndex: number,
  priceIndex: number,
  quantityIndex?: number,
): boolean {
  const comparisons = rows.flatMap(row => {
    const total = parseAmountCell(getMappedCell(row, totalIndex));
    const price = parseAmountCell(getMappedCell(row, priceIndex));
    const quantity = parseQuantityCell(getMappedCell(row, quantityIndex));
    return total.isValid &&
      price.isValid &&
      quantity.isValid &&
      quantity.value > 1
      ? convertAmountToCents(total.value) ===
          convertAmountToCents(price.value * quantity.value)
      : [];
  });
  return comparisons.filter(Boolean).length > comparisons.length / 2;
}

function mapColumns(header: Row, sampleRows: readonly Row[]): ColumnIndexes {
  const matches = matchHeaders(header);
  const columnIndexes: ColumnIndexes = {};

  const hasValues = ({ columnIndex }: HeaderMatch): boolean =>
    sampleRows.some(row => getCellText(row[columnIndex]) !== '');
  const isRowTotal = ({ field, columnIndex }: HeaderMatch): boolean =>
    field === 'replacementValue' &&
    matches.some(
      price =>
        price.field === field &&
        price.columnIndex !== columnIndex &&
        isRowTotalColumn(
          sampleRows,
          columnIndex,
          price.columnIndex,
          columnIndexes.totalQty,
        ),
    );

  for (const field of FIELDS) {
    const usedIndexes = Object.values(columnIndexes);
    const candidates = matches.filter(
      match =>
        match.field === field && !usedIndexes.includes(match.columnIndex),
    );
    const match =
      candidates.find(
        candidate => hasValues(candidate) && !isRowTotal(candidate),
      ) ?? candidates[0];
    if (match) {
      columnIndexes[field] = match.columnIndex;
    }
  }
  return columnIndexes;
}

/** Titles fill fewer cells than the table below them. */
function findTableRowIndex(rows: readonly Row[]): number {
  const cellCounts = rows.map(countFilledCells);
  const minCellCount = Math.min(2, Math.max(...cellCounts));
  return cellCounts.findIndex(cellCount => cellCount >= minCellCount);
}

/** Throws a `SpreadsheetError` when `sheet` has no rows to import or too many. */
export function detectMapping({ rows }: Sheet): ColumnMapping {
  const topRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  const headerRowIndex = findHeaderRowIndex(topRows);
  const firstRowIndex = headerRowIndex ?? findTableRowIndex(topRows);
  const itemRows = rows.slice(firstRowIndex + 1).filter(hasFilledCell);

  if (itemRows.length > LIMITS.spreadsheetRows) {
    throw new SpreadsheetError(TOO_MANY_ROWS_MESSAGE);
  }
  if (headerRowIndex === undefined) {
    return { firstRowIndex, hasHeader: true, columnIndexes: {} };
  }
  if (itemRows.length === 0) {
    throw new SpreadsheetError(
      'This spreadsheet has a header and no rows. Add your items below the header and try again.',
    );
  }
  return {
    firstRowIndex,
    hasHeader: true,
    columnIndexes: mapColumns(
      rows[firstRowIndex] ?? [],
      itemRows.slice(0, SAMPLE_ROW_COUNT),
    ),
  };
}

/** Maps `field` to `columnIndex`, which no other field keeps. */
export function assignColumn(
  mapping: ColumnMapping,
  field: Field,
  columnIndex: number | undefined,
): ColumnMapping {
  const otherEntries = Object.entries(mapping.columnIndexes).filter(
    ([, otherIndex]) => otherIndex !== columnIndex,
  );
  return {
    ...mapping,
    columnIndexes: {
      ...Object.fromEntries(otherEntries),
      [field]: columnIndex,
    },
  };
}

export function summarizeColumns(
  { rows }: Sheet,
  mapping: ColumnMapping,
): ColumnSummary[] {
  const header = (mapping.hasHeader && rows[mapping.firstRowIndex]) || [];
  const startIndex = getFirstItemRowIndex(mapping);
  const sampleRows = rows.slice(startIndex, startIndex + SAMPLE_ROW_COUNT);
  const columnCount = Math.max(
    ...[header, ...sampleRows].map(row => row.length),
  );

  return Array.from({ length: columnCount }, (_, columnIndex) => ({
    label:
      getCellText(header[columnIndex]) ||
      `Column ${getColumnLetters(columnIndex)}`,
    sampleText:
      sampleRows.map(row => getCellText(row[columnIndex])).find(Boolean) ?? '',
  }));
}
