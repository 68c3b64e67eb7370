import { type ColumnIndexes, mapColumns } from './columns';
import type { Field } from './fields';
import { findHeaderRowIndex } from './headers';
import {
  countFilledCells,
  getCellText,
  getColumnLetters,
  hasFilledCell,
  MAX_HEADER_ROW_COUNT,
  type Row,
  type Sheet,
  SpreadsheetError,
} from './sheet';

export interface ColumnMapping {
  /** The first row of the table. Rows above it are titles. */
  firstRowIndex: number;
  /** Whether the first row of the table holds headers instead of an item. */
  hasHeader: boolean;
  columnIndexes: ColumnIndexes;
}

interface ColumnSummary {
  label: string;
  /** The column's first value, or `''`. */
  sampleText: string;
}

const SAMPLE_ROW_COUNT = 200;

/** Returns `[]` for a table without a header. */
export function getHeader({ rows }: Sheet, mapping: ColumnMapping): Row {
  return (mapping.hasHeader && rows[mapping.firstRowIndex]) || [];
}

export function getFirstItemRowIndex(mapping: ColumnMapping): number {
  return mapping.firstRowIndex + (mapping.hasHeader ? 1 : 0);
}

/** Titles fill fewer cells than the table below them. */
function findTableRowIndex(rows: readonly Row[]): number {
  const cellCounts = rows.map(countFilledCells);
  const minCellCount = Math.min(2, Math.max(...cellCounts));
  return cellCounts.findIndex(cellCount => cellCount >= minCellCount);
}

/** Throws a `SpreadsheetError` when `sheet` has no rows to import, or two tables side by side. */
export function detectMapping({ rows }: Sheet): ColumnMapping {
  const topRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  const headerRowIndex = findHeaderRowIndex(topRows);
  const firstRowIndex = headerRowIndex ?? findTableRowIndex(topRows);
  const itemRows = rows.slice(firstRowIndex + 1).filter(hasFilledCell);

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
  sheet: Sheet,
  mapping: ColumnMapping,
): ColumnSummary[] {
  const header = getHeader(sheet, mapping);
  const startIndex = getFirstItemRowIndex(mapping);
  const sampleRows = sheet.rows.slice(
    startIndex,
    startIndex + SAMPLE_ROW_COUNT,
  );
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
