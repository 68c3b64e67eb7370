import {
  findDecimalSeparator,
  type NumberSeparator,
  parseAmount,
  type ParsedNumber,
  parseNumber,
} from '../amounts';
import { unescapeFormula } from './formulaEscape';
import { type Cell, getCellText } from './sheet';

const QUANTITY_UNIT =
  /^[x×]\s?|\s?([x×]|pcs?|pieces?|units?|items?|ea|each|stk)\.?$/gi;
const AMOUNT_UNIT = /\s?\/?\s?(ea|each)\.?$/i;
const MAX_EXCERPT_LENGTH = 40;

export function readText(cell: Cell): string {
  return unescapeFormula(getCellText(cell));
}

/** Replaces line breaks, which a one-line field cannot show. */
export function readSingleLineText(cell: Cell): string {
  return readText(cell).replace(/[\r\n\t]+/g, ' ');
}

/** Shortens `text` for use in a message. */
export function getExcerpt(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH
    ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…`
    : text;
}

export function parseQuantityCell(
  cell: Cell,
  groupSeparators?: readonly NumberSeparator[],
): ParsedNumber {
  const parsed: ParsedNumber =
    typeof cell === 'number'
      ? { isValid: true, value: cell }
      : parseNumber(readText(cell).replace(QUANTITY_UNIT, ''), groupSeparators);
  // The general message suggests a decimal, which a quantity cannot be.
  return !parsed.isValid && parsed.cause === 'unreadable'
    ? { ...parsed, message: 'Enter a whole number.' }
    : parsed;
}

export function parseAmountCell(
  cell: Cell,
  groupSeparators?: readonly NumberSeparator[],
): ParsedNumber {
  return typeof cell === 'number'
    ? { isValid: true, value: cell }
    : parseAmount(readText(cell).replace(AMOUNT_UNIT, ''), groupSeparators);
}

/**
 * Returns the separators that group thousands in `1,200` and `1.200`, judging
 * by the decimal separator of the sheet's other `numberCells`.
 */
export function inferGroupSeparators(
  numberCells: readonly Cell[],
  delimiter?: string,
): NumberSeparator[] {
  const decimalSeparators = new Set(
    numberCells.map(cell =>
      typeof cell === 'string' ? findDecimalSeparator(cell) : undefined,
    ),
  );
  if (!decimalSeparators.has(',') || decimalSeparators.has('.')) {
    return [','];
  }
  // Semicolons are the delimiter of decimal-comma regions, where `1,200` is 1.2.
  return delimiter === ';' ? ['.'] : ['.', ','];
}
