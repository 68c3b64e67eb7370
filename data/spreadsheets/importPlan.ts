import { createCategoryResolver } from '../categories/categoryResolver';
import type { Formatter } from '../formatter';
import { FALLBACK_CATEGORY_NAME } from '../initialRecords';
import { BLANK_ITEM_FIELDS } from '../items/saveItem';
import { createRecordsStockIndex, validateItem } from '../items/validateItem';
import { LIMITS } from '../limits';
import type { RecordChanges } from '../records';
import type { RuleContext, ValidationIssue } from '../rule';
import type { Category, Item } from '../schema';
import { getNameKey } from '../search';
import { joinSentences } from '../text';
import { normalizeLineEndings, removeLineBreaks } from './cells';
import { type Field, FIELDS } from './fields';
import {
  parseItemRows,
  parseTags,
  type RejectedRow,
  type RowValues,
} from './itemRows';
import type { ColumnMapping } from './mapping';
import { groupItemRows, mergeRowValues, type RowGroup } from './rowGroups';
import { type Sheet, SpreadsheetError } from './sheet';

export interface PlannedItem {
  status: 'new' | 'updated' | 'unchanged';
  /** Several when rows that repeat a name were combined. */
  rowNumbers: number[];
  /** The item after the import. */
  item: Item;
  categoryName: string;
  storedItem?: Item;
  storedCategoryName?: string;
  changedFields: Field[];
}

export interface ImportPlan {
  plannedItems: PlannedItem[];
  /** In row order. */
  rejectedRows: RejectedRow[];
  newCategories: Category[];
}

/** Compares with `item` as its exported row reads back, so that an export changes nothing. */
function listChangedFields(
  values: RowValues,
  item: Item,
  categoryName: string,
): Field[] {
  const isSameValue: Record<Field, boolean> = {
    id: true,
    // A row that matched by name keeps the stored spelling.
    name: values.id !== item.id || values.name === removeLineBreaks(item.name),
    categoryName:
      getNameKey(values.categoryName ?? '') === getNameKey(categoryName),
    totalQty: values.totalQty === item.totalQty,
    replacementValue: values.replacementValue === item.replacementValue,
    tags: values.tags?.join() === parseTags(item.tags.join(', ')).join(),
    storageLocation:
      values.storageLocation === removeLineBreaks(item.storageLocation ?? ''),
    notes: values.notes === normalizeLineEndings(item.notes),
  };
  return FIELDS.filter(
    field => values[field] !== undefined && !isSameValue[field],
  );
}

function planItem(
  group: RowGroup,
  resolveCategory: (name: string) => Category,
  { records, now, createId }: RuleContext,
): { plannedItem: PlannedItem; category: Category } {
  const { storedItem } = group;
  const values = mergeRowValues(group);
  const storedCategory =
    storedItem && records.categories[storedItem.categoryId];
  const changedFields = storedItem
    ? listChangedFields(values, storedItem, storedCategory?.name ?? '')
    : FIELDS.filter(field => field !== 'id' && values[field] !== undefined);
  const category =
    storedCategory && !changedFields.includes('categoryName')
      ? storedCategory
      : resolveCategory(values.categoryName ?? FALLBACK_CATEGORY_NAME);
  const edits = changedFields
    .filter(field => field !== 'categoryName')
    .map(field => [field, values[field]]);
  const item: Item = {
    ...(storedItem ?? {
      ...BLANK_ITEM_FIELDS,
      id: createId(),
      archived: false,
      createdAt: now,
    }),
    ...Object.fromEntries(edits),
    categoryId: category.id,
    updatedAt: now,
  };
  const storedStatus = changedFields.length > 0 ? 'updated' : 'unchanged';

  return {
    category,
    plannedItem: {
      status: storedItem ? storedStatus : 'new',
      rowNumbers: group.rows.map(row => row.rowNumber),
      item,
      categoryName: category.name,
      storedItem,
      storedCategoryName: storedCategory?.name,
      changedFields,
    },
  };
}

/** Each cell is valid on its own here, so `issue` is a stock guard or a combined limit. */
function describeIssue(
  { field, message }: ValidationIssue,
  { item, rowNumbers }: PlannedItem,
  { formatNumber }: Formatter,
): string {
  return joinSentences([
    rowNumbers.length > 1 && 'Rows with this name are combined.',
    field === 'totalQty' && `Quantity is ${formatNumber(item.totalQty)}.`,
    message,
  ]);
}

/**
 * Computes what importing `sheet` does to `context.records`, in time linear in
 * rows and items. Throws a `SpreadsheetError` when the whole sheet is refused.
 */
export function planImport(
  sheet: Sheet,
  mapping: ColumnMapping,
  context: RuleContext,
): ImportPlan {
  const { records } = context;
  const parsed = parseItemRows(
    sheet,
    mapping,
    Object.values(records.categories).map(({ name }) => name),
  );
  const grouped = groupItemRows(parsed.itemRows, records.items);
  const resolveCategory = createCategoryResolver(context);
  const stock = createRecordsStockIndex(context);

  const plannedItems: PlannedItem[] = [];
  const rejectedRows = [...parsed.rejectedRows, ...grouped.rejectedRows];
  const newCategories = new Set<Category>();
  for (const group of grouped.groups) {
    const { plannedItem, category } = planItem(group, resolveCategory, context);
    const categories = { [category.id]: category };
    const [issue] = validateItem(
      plannedItem.item,
      { ...context, records: { ...records, categories } },
      stock,
    );
    if (issue) {
      const message = describeIssue(issue, plannedItem, context.formatter);
      for (const { rowNumber, values } of group.rows) {
        rejectedRows.push({ rowNumber, name: values.name, message });
      }
    } else {
      plannedItems.push(plannedItem);
      if (!records.categories[category.id]) {
        newCategories.add(category);
      }
    }
  }

  const newItemCount = plannedItems.filter(
    ({ status }) => status === 'new',
  ).length;
  if (Object.keys(records.items).length + newItemCount > LIMITS.itemCount) {
    throw new SpreadsheetError(
      'This import would take your inventory past the limit of 20,000 items.',
    );
  }
  return {
    plannedItems,
    rejectedRows: rejectedRows.sort(
      (first, second) => first.rowNumber - second.rowNumber,
    ),
    newCategories: [...newCategories],
  };
}

export function getPlanChanges({
  plannedItems,
  newCategories,
}: ImportPlan): RecordChanges {
  return {
    categories: { upsert: newCategories },
    items: {
      upsert: plannedItems
        .filter(({ status }) => status !== 'unchanged')
        .map(({ item }) => item),
    },
  };
}
