import type { NumberSeparator, ParsedNumber } from '../amounts';
import { addTags } from '../items/tags';
import { LIMITS } from '../limits';
import { itemSchema, nameSchema } from '../schema';
import {
  getExcerpt,
  inferGroupSeparators,
  parseAmountCell,
  parseQuantityCell,
  readSingleLineText,
  readText,
  removeItemNoun,
} from './cells';
import { type Field, FIELD_LABELS, FIELDS } from './fields';
import { applyHeadings } from './headings';
import { type ColumnMapping, getHeader } from './mapping';
import {
  type Cell,
  getMappedCell,
  hasFilledCell,
  type Sheet,
  SpreadsheetError,
} from './sheet';
import { selectTableRows, type TableRow } from './tableRows';

const rowValuesSchema = itemSchema
  .pick({
    name: true,
    totalQty: true,
    replacementValue: true,
    tags: true,
    storageLocation: true,
    notes: true,
  })
  .extend({ categoryName: nameSchema })
  .partial();

/** A field is `undefined` when its cell is blank. */
export interface RowValues {
  id?: string;
  name?: string;
  categoryName?: string;
  totalQty?: number;
  replacementValue?: number;
  tags?: string[];
  storageLocation?: string;
  notes?: string;
}

export interface ItemRow {
  rowNumber: number;
  values: RowValues;
}

export interface RejectedRow {
  rowNumber: number;
  name?: string;
  /** Text for the user. */
  message: string;
}

interface RowFormat {
  mapping: ColumnMapping;
  groupSeparators: readonly NumberSeparator[];
  /** The number of header cells, which no row may exceed. */
  columnCount: number;
}

const FORMULA_ERROR =
  /^#(N\/A|NAME\?|(DIV\/0|REF|VALUE|NUM|NULL|SPILL|CALC|ERROR)!)$/;
const UNSET_AMOUNT = /^(\$?\s*[-–—]+|\?+|n\/?a|none|unknown|tb[acd])$/i;

export function parseTags(text: string): string[] {
  // Slicing bounds the work on a huge cell, which stays over the limit.
  const maxLength = 2 * LIMITS.tagsPerItem * LIMITS.nameLength;
  return addTags([], text.slice(0, maxLength).replace(/[;|\r\n]/g, ','));
}

function describeCell(field: Field, cell: Cell, message: string): string {
  return `${FIELD_LABELS[field]} is “${getExcerpt(readSingleLineText(cell))}”. ${message}`;
}

function parseRow(
  { rowNumber, cells, heading, rejectionMessage }: TableRow,
  { mapping, groupSeparators, columnCount }: RowFormat,
): ItemRow | RejectedRow {
  const getCell = (field: Field): Cell => {
    const cell = getMappedCell(cells, mapping.columnIndexes[field]);
    return field === 'categoryName' && heading && !readText(cell)
      ? heading
      : cell;
  };
  const getLine = (field: Field): string | undefined =>
    readSingleLineText(getCell(field)) || undefined;
  const name = getLine('name');
  const rejectRow = (message: string): RejectedRow => ({
    rowNumber,
    name: name && getExcerpt(name),
    message,
  });

  if (rejectionMessage) {
    return rejectRow(rejectionMessage);
  }
  if (hasFilledCell(cells.slice(columnCount))) {
    return rejectRow(
      'This row has more cells than the header. Put quotes around text that contains a comma.',
    );
  }
  const errorField = FIELDS.find(field =>
    FORMULA_ERROR.test(getLine(field) ?? ''),
  );
  if (errorField) {
    return rejectRow(
      describeCell(
        errorField,
        getCell(errorField),
        'Fix the formula or type its value.',
      ),
    );
  }

  const messages: string[] = [];
  function readNumber(field: Field, parsed: ParsedNumber): number | undefined {
    if (!parsed.isValid && getLine(field) !== undefined) {
      messages.push(describeCell(field, getCell(field), parsed.message));
    }
    return parsed.isValid ? parsed.value : undefined;
  }

  const tags = parseTags(readText(getCell('tags')));
  const values: RowValues = {
    id: getLine('id'),
    name,
    categoryName: getLine('categoryName'),
    totalQty: readNumber(
      'totalQty',
      parseQuantityCell(
        removeItemNoun(getCell('totalQty'), name ?? ''),
        groupSeparators,
      ),
    ),
    replacementValue: UNSET_AMOUNT.test(getLine('replacementValue') ?? '')
      ? undefined
      : readNumber(
          'replacementValue',
          parseAmountCell(getCell('replacementValue'), groupSeparators),
        ),
    tags: tags.length > 0 ? tags : undefined,
    storageLocation: getLine('storageLocation'),
    notes: readText(getCell('notes')) || undefined,
  };

  const issues = rowValuesSchema.safeParse(values).error?.issues ?? [];
  for (const field of FIELDS) {
    const issue = issues.find(({ path }) => path[0] === field);
    if (issue) {
      messages.push(describeCell(field, getCell(field), issue.message));
    }
  }
  return messages.length > 0
    ? rejectRow(messages.join(' '))
    : { rowNumber, values };
}

/** Reads each row of the table without looking at the stored items. */
export function parseItemRows(
  sheet: Sheet,
  mapping: ColumnMapping,
  categoryNames: readonly string[],
): { itemRows: ItemRow[]; rejectedRows: RejectedRow[] } {
  const { name, totalQty, replacementValue } = mapping.columnIndexes;
  if (name === undefined) {
    throw new SpreadsheetError(
      'No column is marked as the item name. Add a header row with a “Name” column.',
    );
  }
  const tableRows = applyHeadings(
    selectTableRows(sheet, mapping),
    mapping.columnIndexes,
    categoryNames,
  );
  const numberCells = tableRows.flatMap(({ cells }) => [
    getMappedCell(cells, totalQty),
    getMappedCell(cells, replacementValue),
  ]);
  const format: RowFormat = {
    mapping,
    groupSeparators: inferGroupSeparators(numberCells, sheet.delimiter),
    columnCount: getHeader(sheet, mapping).length || Infinity,
  };

  const rows = tableRows.map(tableRow => parseRow(tableRow, format));
  return {
    itemRows: rows.filter(row => 'values' in row),
    rejectedRows: rows.filter(row => 'message' in row),
  };
}
