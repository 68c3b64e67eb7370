import Papa from 'papaparse';

import { normalizeLineEndings } from '../cells';
import { findHeaderRowIndex } from '../headers';
import {
  assertGridSize,
  assertRowCount,
  hasFilledCell,
  MAX_HEADER_ROW_COUNT,
  MAX_ROW_NUMBER,
  type Sheet,
  SpreadsheetError,
} from '../sheet';
import { decodeText } from './decodeText';
import { assertDelimitedText } from './fileTypes';

const TOP_TEXT_LENGTH = 32_768;
const EMPTY_ROW_CHARACTERS = ',;\t \r\n\x1a';

/** Excel can write a million rows of delimiters below a table. */
function removeTrailingEmptyRows(text: string): string {
  let length = text.length;
  while (length > 0 && EMPTY_ROW_CHARACTERS.includes(text.charAt(length - 1))) {
    length -= 1;
  }
  return text.slice(0, length);
}

/** Papa Parse guesses from the first rows, where titles mislead it, so it gets the header line. */
function getHeaderDelimiter(text: string): string | undefined {
  const lines = text
    .slice(0, TOP_TEXT_LENGTH)
    .split('\n', MAX_HEADER_ROW_COUNT)
    .map(line => Papa.parse<string[]>(line));
  const index = findHeaderRowIndex(lines.map(({ data }) => data[0] ?? []));
  return lines[index ?? -1]?.meta.delimiter;
}

/** Reads CSV or tab-separated text. */
export function readDelimitedText(bytes: Uint8Array): Sheet {
  const decodedText = decodeText(bytes);
  assertDelimitedText(decodedText);
  // Papa Parse accepts one kind of line ending per file.
  const text = normalizeLineEndings(removeTrailingEmptyRows(decodedText));
  const {
    data: rows,
    errors,
    meta,
  } = Papa.parse<string[]>(text, {
    delimiter: getHeaderDelimiter(text),
    preview: MAX_ROW_NUMBER + 1,
  });

  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    // The quoted cell swallows the rows after it, so no later row can be trusted.
    throw new SpreadsheetError(
      `Row ${(quoteError.row ?? 0) + 1} has a stray quotation mark ("). Fix it, or save the file as Excel (.xlsx).`,
    );
  }
  assertRowCount(rows.filter(hasFilledCell).length);
  assertGridSize(
    rows.length,
    rows.reduce((count, row) => Math.max(count, row.length), 0),
  );
  return { name: '', rows, delimiter: meta.delimiter };
}
