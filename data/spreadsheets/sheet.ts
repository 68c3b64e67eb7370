import { LIMITS } from '../limits';

/** A workbook's numeric cell stays a number, so that no separator is interpreted. */
export type Cell = string | number;

export type Row = readonly Cell[];

export interface Sheet {
  name: string;
  /** Includes empty rows, so that `rows[0]` is the row that the user knows as 1. */
  rows: readonly Row[];
  /** The cell delimiter of a text file. */
  delimiter?: string;
}

/** Refuses a whole file or sheet. `message` is text for the user. */
export class SpreadsheetError extends Error {
  override name = 'SpreadsheetError';
}

const MAX_COLUMN_COUNT = 500;
/** Title rows above the header are searched up to this row. */
export const MAX_HEADER_ROW_COUNT = 50;
/** Allows a title and an empty row after each item. */
export const MAX_ROW_NUMBER = MAX_HEADER_ROW_COUNT + 2 * LIMITS.spreadsheetRows;

const TOO_MANY_ROWS_MESSAGE =
  'This spreadsheet has more than 20,000 rows. Split it into smaller files and import each one.';

/** `filledRowCount` includes the header, which the limit does not. */
export function assertRowCount(filledRowCount: number): void {
  if (filledRowCount > LIMITS.spreadsheetRows + 1) {
    throw new SpreadsheetError(TOO_MANY_ROWS_MESSAGE);
  }
}

/** `rowCount` includes the empty rows above the last filled one. */
export function assertGridSize(rowCount: number, columnCount: number): void {
  if (rowCount > MAX_ROW_NUMBER) {
    throw new SpreadsheetError(TOO_MANY_ROWS_MESSAGE);
  }
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new SpreadsheetError(
      'This spreadsheet has more than 500 columns. Delete the ones you don’t need and try again.',
    );
  }
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > LIMITS.spreadsheetBytes) {
    throw new SpreadsheetError(
      'This file is larger than 10 MB. Remove its pictures or split it into smaller files.',
    );
  }
}

export function getMappedCell(row: Row, columnIndex?: number): Cell {
  return (columnIndex === undefined ? undefined : row[columnIndex]) ?? '';
}

export function getCellText(cell: Cell | undefined): string {
  return String(cell ?? '').trim();
}

export function countFilledCells(row: Row): number {
  return row.filter(cell => getCellText(cell) !== '').length;
}

export function hasFilledCell(row: Row): boolean {
  return row.some(cell => getCellText(cell) !== '');
}

/** Returns `A` for 0 and `AA` for 26. */
export function getColumnLetters(columnIndex: number): string {
  const prefix =
    columnIndex >= 26 ? getColumnLetters(Math.floor(columnIndex / 26) - 1) : '';
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}
