import {
  assertFileSize,
  hasFilledCell,
  type Sheet,
  SpreadsheetError,
} from '../sheet';
import { assertSupportedSignature, isZipFile } from './fileTypes';
import { readDelimitedText } from './readDelimitedText';
import { readWorkbook } from './readWorkbook';

/**
 * Returns the visible sheets that hold a value; at least one. The content
 * decides the format, whatever the file is called. Rejects with a
 * `SpreadsheetError` when the file is refused.
 */
export async function readSpreadsheet(bytes: Uint8Array): Promise<Sheet[]> {
  assertFileSize(bytes.length);
  assertSupportedSignature(bytes);
  const sheets = isZipFile(bytes)
    ? await readWorkbook(bytes)
    : [readDelimitedText(bytes)];
  const filledSheets = sheets.filter(sheet => sheet.rows.some(hasFilledCell));
  if (filledSheets.length === 0) {
    throw new SpreadsheetError('This file is empty.');
  }
  return filledSheets;
}
