export type NumberSeparator = ',' | '.';

export type ParsedNumber =
  | { isValid: true; value: number }
  | {
      isValid: false;
      cause: 'unreadable' | 'negative' | 'ambiguous';
      message: string;
    };

/** The digits and separators of a number, before `1,200` is interpreted. */
interface NumberParts {
  digits: string;
  /** A separator that can only be the decimal one, as in `12,50`. */
  decimalSeparator?: NumberSeparator;
  /** A lone separator before three digits, as in `1,200` and `1.200`. */
  ambiguousSeparator?: NumberSeparator;
}

const MAX_TEXT_LENGTH = 40;
const CURRENCY =
  '(?:[a-z]{0,3}\\$|[£¥¢฿\\u20a0-\\u20c0]|kr\\.?|rs\\.?|fr\\.?|zł|kč|ft|lei|r|' +
  'usd|eur|gbp|cad|aud|nzd|chf|sek|nok|dkk|pln|czk|huf|ron|zar|inr|jpy|cny|' +
  'mxn|brl|aed|sgd|hkd|php|ngn|kes)';
const CURRENCY_AFFIXES = new RegExp(
  `^${CURRENCY} ?| ?${CURRENCY}$|[.,][-–]$`,
  'gi',
);
const NEGATIVE_NUMBER = /^\D{0,5}[-−–(]\D{0,5}\d[\d.,\s]*\D{0,5}$/;
const EXPONENT_NUMBER = /^\d(?:[.,]\d+)?e[-+]?\d{1,3}$/i;
/** Groups of three, or the Indian groups of two before a last group of three. */
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}(?:([.,'’\s])\d{3})(?:\2\d{3})*|[1-9]\d?(?:,\d{2})+,\d{3})(?:([.,])(\d*))?$/;
const UNGROUPED_NUMBER = /^(\d*)(?:([.,])(\d*))?$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}([.,])\d{3}$/;

function parseSeparator(text: string | undefined): NumberSeparator | undefined {
  return text === ',' || text === '.' ? text : undefined;
}

function removeCurrency(text: string): string {
  // Accounting formats pad the space between the symbol and the digits.
  return text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(CURRENCY_AFFIXES, '')
    .replace(/^\+/, '');
}

function splitNumber(text: string): NumberParts | undefined {
  if (text.length > MAX_TEXT_LENGTH || !/\d/.test(text)) {
    return undefined;
  }
  if (EXPONENT_NUMBER.test(text)) {
    return { digits: text.replace(',', '.') };
  }
  const ambiguousSeparator = parseSeparator(AMBIGUOUS_NUMBER.exec(text)?.[1]);
  if (ambiguousSeparator) {
    return { digits: text.replace(/\D/, ''), ambiguousSeparator };
  }
  const ungrouped = UNGROUPED_NUMBER.exec(text);
  if (ungrouped) {
    return {
      digits: text.replace(',', '.'),
      decimalSeparator: ungrouped[3] ? parseSeparator(ungrouped[2]) : undefined,
    };
  }
  const [, integer, , separator, fraction = ''] =
    GROUPED_NUMBER.exec(text) ?? [];
  if (!integer || (separator && integer.includes(separator))) {
    return undefined;
  }
  return {
    digits: `${integer.replace(/\D/g, '')}.${fraction}`,
    decimalSeparator: parseSeparator(separator),
  };
}

/** Returns the decimal separator that `text` proves: `,` for `12,50 €`. */
export function findDecimalSeparator(
  text: string,
): NumberSeparator | undefined {
  return splitNumber(removeCurrency(text))?.decimalSeparator;
}

/**
 * Reads a non-negative number without a currency. A lone separator before three
 * digits groups thousands if it is in `groupSeparators`, else it is ambiguous.
 */
export function parseNumber(
  text: string,
  groupSeparators: readonly NumberSeparator[] = [','],
): ParsedNumber {
  const trimmedText = text.trim();
  const parts = splitNumber(trimmedText);
  if (!parts || !Number.isFinite(Number(parts.digits))) {
    const isNegative =
      trimmedText.length <= MAX_TEXT_LENGTH &&
      NEGATIVE_NUMBER.test(trimmedText);
    return isNegative
      ? { isValid: false, cause: 'negative', message: 'Enter 0 or more.' }
      : {
          isValid: false,
          cause: 'unreadable',
          message: 'Enter a number, such as 45 or 12.50.',
        };
  }
  const { digits, ambiguousSeparator } = parts;
  if (ambiguousSeparator && !groupSeparators.includes(ambiguousSeparator)) {
    const decimalText = formatAmountInput(Number(digits) / 1000);
    return {
      isValid: false,
      cause: 'ambiguous',
      message: `This could mean ${digits} or ${decimalText}. Enter one of those.`,
    };
  }
  return { isValid: true, value: Number(digits) };
}

/** Reads an amount of money as people write it: `12,50`, `$1,200`, `1.250,00 €`. */
export function parseAmount(
  text: string,
  groupSeparators?: readonly NumberSeparator[],
): ParsedNumber {
  return parseNumber(removeCurrency(text), groupSeparators);
}

/** Returns text that `parseAmount` reads back as `value`. */
export function formatAmountInput(value: number): string {
  const text = String(value);
  // One decimal is padded to cents; three decimals would read as a thousands group.
  return /\.(\d|\d{3})$/.test(text) ? `${text}0` : text;
}

export function convertAmountToCents(value: number): number {
  // `toFixed` removes the binary error of the product: 1.005 * 100 is 100.49999….
  return Math.round(Number((value * 100).toFixed(4)));
}
