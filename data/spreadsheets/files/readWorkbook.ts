import { strFromU8, zipSync } from 'fflate';
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';

import { normalizeLineEndings } from '../cells';
import {
  assertGridSize,
  assertRowCount,
  type Cell,
  type Sheet,
  SpreadsheetError,
} from '../sheet';
import { inflateWorkbook } from './inflateWorkbook';

/** The opening tag of a row or a cell, with its address and whether it is empty. */
const ADDRESSED_TAG =
  /<(?:\w+:)?(?:c|row)\s(?:[^<>]{0,200}\s)?r=["']([A-Z]*)(\d+)["'][^<>]{0,400}?(\/?)>/g;
const ROW_END_TAG = /<\/(?:\w+:)?row>/;
const VALUE_END_TAG = /<\/(?:\w+:)?(?:v|is)>/;
const MAX_GRID_CELL_COUNT = 4_000_000;
/** Excel's precision. It removes the binary error of a formula's result. */
const SIGNIFICANT_DIGIT_COUNT = 15;

function getColumnNumber(letters: string): number {
  return [...letters].reduce(
    (number, letter) => number * 26 + letter.charCodeAt(0) - 64,
    0,
  );
}

/** Returns the number of cells and empty rows that read-excel-file allocates for `xml`. */
function measureGrid(xml: string): number {
  let lastRowNumber = 0;
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters, digits, emptyMark] of xml.matchAll(ADDRESSED_TAG)) {
    lastRowNumber = Math.max(lastRowNumber, Number(digits));
    if (letters && !emptyMark) {
      rowCount = lastRowNumber;
      columnCount = Math.max(columnCount, getColumnNumber(letters));
    }
  }
  assertGridSize(rowCount, columnCount);
  return rowCount * columnCount + lastRowNumber;
}

function countFilledRows(xml: string): number {
  return xml.split(ROW_END_TAG).filter(row => VALUE_END_TAG.test(row)).length;
}

/**
 * Applies the limits before read-excel-file runs: it takes seconds on 20,000
 * rows, and one distant cell makes it allocate a grid that exhausts memory.
 */
function assertWorkbookSize(entries: readonly Uint8Array[]): void {
  // Tags are ASCII, and Latin-1 decodes fastest.
  const xmlTexts = entries.map(entry => strFromU8(entry, true));
  xmlTexts.map(countFilledRows).forEach(assertRowCount);
  const cellCount = xmlTexts.reduce((sum, xml) => sum + measureGrid(xml), 0);
  if (cellCount > MAX_GRID_CELL_COUNT) {
    throw new SpreadsheetError(
      'This workbook has too many rows and columns. Copy your items to a new workbook and try again.',
    );
  }
}

function convertCell(value: CellValue | null): Cell {
  if (value instanceof Date) {
    return value.toJSON()?.slice(0, 10) ?? '#VALUE!';
  }
  return typeof value === 'number'
    ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT))
    : normalizeLineEndings(String(value ?? ''));
}

/** Reads the visible sheets of an .xlsx file. */
export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const entries = inflateWorkbook(bytes);
    assertWorkbookSize(Object.values(entries));
    // read-excel-file inflates without a limit, and in a Web Worker, which Hermes
    // lacks. It does neither for an archive without compression.
    const sheets = await readXlsxFile(zipSync(entries, { level: 0 }));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      // A chart sheet has no `data`.
      rows: (data ?? []).map(row => row.map(convertCell)),
    }));
  } catch (error) {
    throw error instanceof SpreadsheetError
      ? error
      : new SpreadsheetError(
          'This workbook is damaged or incomplete. Save it again as CSV or Excel (.xlsx).',
          { cause: error },
        );
  }
}
