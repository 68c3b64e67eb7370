import Papa from 'papaparse';

import { formatAmountInput } from '../amounts';
import type { BusinessRecords } from '../records';
import type { Item } from '../schema';
import { sortByName } from '../search';
import { type Field, FIELD_LABELS, FIELDS } from './fields';
import { FORMULA_PATTERN } from './formulaEscape';

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

function formatItemRow(item: Item, categoryName = ''): string[] {
  const cells: Record<Field, string> = {
    name: item.name,
    categoryName,
    totalQty: String(item.totalQty),
    replacementValue:
      item.replacementValue === undefined
        ? ''
        : formatAmountInput(item.replacementValue),
    tags: item.tags.join(', '),
    storageLocation: item.storageLocation ?? '',
    notes: item.notes,
    id: item.id,
  };
  return FIELDS.map(field => cells[field]);
}

/** Lists the items that are not archived. With none, the result is a template. */
export function createInventoryCsv({
  items,
  categories,
}: BusinessRecords): string {
  const rows = sortByName(
    Object.values(items).filter(item => !item.archived),
  ).map(item => formatItemRow(item, categories[item.categoryId]?.name));
  const header = FIELDS.filter(field => field !== 'id' || rows.length > 0).map(
    field => FIELD_LABELS[field],
  );
  const csv = Papa.unparse([header, ...rows], {
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
