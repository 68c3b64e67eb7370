import { getNameKey } from '../search';
import { readSingleLineText } from './cells';
import type { ColumnIndexes } from './columns';
import { getMappedCell } from './sheet';
import type { TableRow } from './tableRows';

const AMBIGUOUS_ROW_MESSAGE =
  'This could be a heading or an item. End a heading with a colon, or give an item a quantity.';

/** A row that fills one mapped cell, above a row that fills several. */
interface HeadingCandidate {
  row: TableRow;
  text: string;
  /** Whether something other than its blank cells marks it as a heading. */
  isMarked: boolean;
}

function isUpperCase(text: string): boolean {
  return text === text.toUpperCase() && text !== text.toLowerCase();
}

function readCell({ cells }: TableRow, columnIndex?: number): string {
  return readSingleLineText(getMappedCell(cells, columnIndex));
}

function readLabel(
  row: TableRow,
  { name, categoryName }: ColumnIndexes,
): string {
  return readCell(row, name) || readCell(row, categoryName);
}

function listCandidates(
  rows: readonly TableRow[],
  columnIndexes: ColumnIndexes,
  categoryNames: readonly string[],
): HeadingCandidate[] {
  const { name } = columnIndexes;
  const categoryKeys = new Set(categoryNames.map(getNameKey));
  const countValues = (row: TableRow): number =>
    Object.values(columnIndexes).filter(index => readCell(row, index)).length;

  return rows.flatMap((row, index) => {
    const previousRow = rows[index - 1];
    const nextRow = rows[index + 1];
    const text = readLabel(row, columnIndexes);
    if (
      !text ||
      !nextRow ||
      countValues(row) > 1 ||
      countValues(nextRow) === 1
    ) {
      return [];
    }
    const startsBlock =
      previousRow !== undefined &&
      previousRow.rowNumber < row.rowNumber - 1 &&
      nextRow.rowNumber === row.rowNumber + 1;
    const isMarked =
      startsBlock ||
      text.endsWith(':') ||
      categoryKeys.has(getNameKey(text)) ||
      readCell(row, name) === '' ||
      (isUpperCase(text) && !isUpperCase(readCell(nextRow, name)));
    return { row, text, isMarked };
  });
}

/**
 * Removes the heading rows of a table that is divided into sections, and sets
 * `heading` on the rows below each. A name alone is also a valid item, so a
 * table has sections only if it starts with the first of several candidates,
 * of which some are marked.
 */
export function applyHeadings(
  rows: readonly TableRow[],
  columnIndexes: ColumnIndexes,
  categoryNames: readonly string[],
): readonly TableRow[] {
  const candidates = listCandidates(rows, columnIndexes, categoryNames);
  const firstRow = rows.find(row => readLabel(row, columnIndexes));
  if (
    candidates.length < 2 ||
    candidates[0]?.row !== firstRow ||
    !candidates.some(({ isMarked }) => isMarked)
  ) {
    return rows;
  }

  const candidatesByRow = new Map(
    candidates.map(candidate => [candidate.row, candidate]),
  );
  let heading: string | undefined;
  return rows.flatMap(row => {
    const candidate = candidatesByRow.get(row);
    if (!candidate) {
      return { ...row, heading };
    }
    if (!candidate.isMarked && row !== firstRow) {
      return { ...row, rejectionMessage: AMBIGUOUS_ROW_MESSAGE };
    }
    heading = candidate.text.replace(/:$/, '').trim() || undefined;
    return [];
  });
}
