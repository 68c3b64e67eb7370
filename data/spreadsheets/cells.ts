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
  /^[x×]\s?|\s?([x×]|pcs?|pieces?|units?|items?|sets?|ea|each|nos?|st(?:k|ück|uks?)?|pièces?|un|uds?|unidades|pz)\.?$/gi;
const COUNTED_NOUN = /^([\d.,]+) ([a-z]{3,})$/i;
const AMOUNT_UNIT = /\s?\/?\s?(ea|each)\.?$/i;
const MAX_EXCERPT_LENGTH = 40;

export function readText(cell: Cell): string {
  return unescapeFormula(getCellText(cell)).trim();
}

export function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

export function removeLineBreaks(text: string): string {
  return text.replace(/[\r\n\t]+/g, ' ');
}

export function readSingleLineText(cell: Cell): string {
  return removeLineBreaks(readText(cell));
}

/** Shortens `text` for use in a message. */
export function getExcerpt(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH
    ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…`
    : text;
}

/** Returns `120` for `120 chairs` when `itemName` is `Gold chair`, else `cell`. */
export function removeItemNoun(cell: Cell, itemName: string): Cell {
  const [, number = '', noun] = COUNTED_NOUN.exec(getCellText(cell)) ?? [];
  const removePlural = (word: string): string =>
    word.toLowerCase().replace(/e?s$|e$/, '');
  const lastWord = itemName.split(' ').at(-1) ?? '';
  return noun && removePlural(noun) === removePlural(lastWord) ? number : cell;
}

export function parseQuantityCell(
  cell: Cell,
  groupSeparators: readonly NumberSeparator[] = [','],
): ParsedNumber {
  if (typeof cell === 'number') {
    return { isValid: true, value: cell };
  }
  const text = readText(cell).replace(QUANTITY_UNIT, '');
  // A quantity cannot be 1.2, so `1,200` has one reading; `2,000` can have two.
  const parsed = parseNumber(
    text,
    text.endsWith(',000') ? groupSeparators : [',', ...groupSeparators],
  );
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
