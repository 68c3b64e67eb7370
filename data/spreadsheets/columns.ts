import { convertAmountToCents } from '../amounts';
import { parseAmountCell, parseQuantityCell } from './cells';
import { type Field, FIELDS } from './fields';
import { type HeaderMatch, matchHeaders } from './headers';
import {
  getCellText,
  getMappedCell,
  type Row,
  SpreadsheetError,
} from './sheet';

export type ColumnIndexes = Partial<Record<Field, number>>;

/** A quantity after the name column, and a serial number before it. */
const NUMBER_HEADER = /^(#|no\.?|number)$/i;
/** The owned quantity beside an `Available` column, and else a sum of money. */
const TOTAL_HEADER = /^total$/i;
const AVAILABLE_HEADER = /\bavailable$/i;
const MAX_COMPARED_COLUMN_COUNT = 4;

/** Returns the columns that could hold the quantity, best first. */
function listQuantityIndexes(header: Row, matches: HeaderMatch[]): number[] {
  const findIndex = (pattern: RegExp, startIndex = 0): number =>
    header.findIndex(
      (cell, index) => index >= startIndex && pattern.test(getCellText(cell)),
    );
  const [nameIndex] = listIndexes(matches, 'name');
  return [
    ...listIndexes(matches, 'totalQty').flatMap(index =>
      AVAILABLE_HEADER.test(getCellText(header[index]))
        ? [findIndex(TOTAL_HEADER), index]
        : index,
    ),
    findIndex(NUMBER_HEADER, nameIndex),
  ].filter(index => index !== -1);
}

function listIndexes(matches: HeaderMatch[], field: Field): number[] {
  return matches
    .filter(match => match.field === field)
    .map(match => match.columnIndex);
}

/** Whether most rows hold quantity × unit price in `totalIndex`. */
function isRowTotalColumn(
  rows: readonly Row[],
  totalIndex: number,
  priceIndex: number,
  quantityIndex: number,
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

/** Reading only the left one of two tables would drop the other's items unnoticed. */
function assertSingleTable(
  header: Row,
  { name, totalQty }: ColumnIndexes,
): void {
  const isRepeated = (columnIndex?: number): boolean =>
    columnIndex !== undefined &&
    header.filter(
      cell => getCellText(cell) === getCellText(header[columnIndex]),
    ).length > 1;
  if (isRepeated(name) && isRepeated(totalQty)) {
    throw new SpreadsheetError(
      'This spreadsheet has lists side by side. Move them into one list and try again.',
    );
  }
}

/** Gives each field its best column that has values and is not a row total. */
export function mapColumns(
  header: Row,
  sampleRows: readonly Row[],
): ColumnIndexes {
  const matches = matchHeaders(header);
  const quantityIndexes = listQuantityIndexes(header, matches);
  const priceIndexes = listIndexes(matches, 'replacementValue');

  const hasValues = (columnIndex: number): boolean =>
    sampleRows.some(row => getCellText(row[columnIndex]) !== '');
  const listOthers = (indexes: number[], columnIndex: number): number[] =>
    indexes
      .filter(index => index !== columnIndex)
      .slice(0, MAX_COMPARED_COLUMN_COUNT);
  const isRowTotal = (columnIndex: number): boolean =>
    listOthers(priceIndexes, columnIndex).some(priceIndex =>
      listOthers(quantityIndexes, columnIndex).some(quantityIndex =>
        isRowTotalColumn(sampleRows, columnIndex, priceIndex, quantityIndex),
      ),
    );

  const columnIndexes: ColumnIndexes = {};
  for (const field of FIELDS) {
    const usedIndexes = Object.values(columnIndexes);
    const candidates = (
      field === 'totalQty' ? quantityIndexes : listIndexes(matches, field)
    ).filter(index => !usedIndexes.includes(index));
    if (candidates.length > 0) {
      columnIndexes[field] =
        candidates.find(index => hasValues(index) && !isRowTotal(index)) ??
        candidates[0];
    }
  }
  assertSingleTable(header, columnIndexes);
  return columnIndexes;
}
