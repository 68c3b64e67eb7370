import Papa from 'papaparse';

import { normalizeLineEndings } from '../cells';
import { findHeaderRowIndex } from '../headers';
import {
  MAX_COLUMN_COUNT,
  MAX_HEADER_ROW_COUNT,
  MAX_ROW_NUMBER,
  type Sheet,
  SpreadsheetError,
  TOO_MANY_COLUMNS_MESSAGE,
  TOO_MANY_ROWS_MESSAGE,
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

/**
 * Returns the delimiter that Papa Parse finds in the header line. On the whole
 * text, title rows and decimal commas mislead it.
 */
function getDelimiter(text: string): string {
  const topText = text.slice(0, TOP_TEXT_LENGTH);
  const lines = topText
    .split('\n', MAX_HEADER_ROW_COUNT)
    .map(line => Papa.parse<string[]>(line));
  const headerRowIndex = findHeaderRowIndex(
    lines.map(({ data }) => data[0] ?? []),
  );
  const headerLine =
    headerRowIndex === undefined ? undefined : lines[headerRowIndex];
  return (headerLine ?? Papa.parse(topText, { skipEmptyLines: true })).meta
    .delimiter;
}

/** Reads CSV or tab-separated text. */
export function readDelimitedText(bytes: Uint8Array): Sheet {
  const decodedText = decodeText(bytes);
  assertDelimitedText(decodedText);
  // Papa Parse accepts one kind of line ending per file.
  const text = normalizeLineEndings(removeTrailingEmptyRows(decodedText));
  const delimiter = getDelimiter(text);
  const { data: rows, errors } = Papa.parse<string[]>(text, {
    delimiter,
    preview: MAX_ROW_NUMBER + 1,
  });

  const quoteError = errors.find(error => error.type === 'Quotes');
  if (quoteError) {
    // The quoted cell swallows the rows after it, so no later row can be trusted.
    throw new SpreadsheetError(
      `Row ${(quoteError.row ?? 0) + 1} has a stray quotation mark ("). Fix it, or save the file as Excel (.xlsx).`,
    );
  }
  if (rows.length > MAX_ROW_NUMBER) {
    throw new SpreadsheetError(TOO_MANY_ROWS_MESSAGE);
  }
  if (rows.some(row => row.length > MAX_COLUMN_COUNT)) {
    throw new SpreadsheetError(TOO_MANY_COLUMNS_MESSAGE);
  }
  return { name: '', rows, delimiter };
}
