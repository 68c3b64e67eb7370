import { addTags } from '../items/tags';
import type { RecordMap } from '../records';
import type { Item } from '../schema';
import { getNameKey } from '../search';
import type { ItemRow, RejectedRow, RowValues } from './itemRows';

/** The rows that describe one item. */
export interface RowGroup {
  rows: ItemRow[];
  /** The item that the rows update. Absent for a new item. */
  storedItem?: Item;
}

/** An archived item is listed only when no item in use has its name. */
function groupItemsByName(items: readonly Item[]): Map<string, Item[]> {
  const itemsByName = new Map<string, Item[]>();
  for (const item of items) {
    const nameKey = getNameKey(item.name);
    const group = itemsByName.get(nameKey);
    if (!group || (group[0]?.archived && !item.archived)) {
      itemsByName.set(nameKey, [item]);
    } else if (group[0]?.archived === item.archived) {
      group.push(item);
    }
  }
  return itemsByName;
}

/** Matches each row to a stored item, by id and else by name, and groups repeats. */
export function groupItemRows(
  itemRows: readonly ItemRow[],
  items: RecordMap<Item>,
): { groups: RowGroup[]; rejectedRows: RejectedRow[] } {
  const itemsById = new Map(Object.entries(items));
  const itemsByName = groupItemsByName(Object.values(items));
  const groupsByKey = new Map<string, RowGroup>();

  /** Returns the user-facing message when `row` cannot be added. */
  function addRow(row: ItemRow): string | undefined {
    const { id, name } = row.values;
    const nameKey = getNameKey(name ?? '');
    const itemWithId = itemsById.get(id ?? '');
    const matches = itemWithId
      ? [itemWithId]
      : (itemsByName.get(nameKey) ?? []);
    if (!itemWithId && name === undefined) {
      return 'The name is blank. Enter a name.';
    }
    if (matches.length > 1) {
      return 'Several of your items have this name. Rename one, or start from an export.';
    }

    const [storedItem] = matches;
    const itemId = storedItem?.id ?? id;
    const key = itemId === undefined ? `name:${nameKey}` : `id:${itemId}`;
    const group = groupsByKey.get(key) ?? { rows: [], storedItem };
    const [firstRow] = group.rows;
    if (firstRow && (id ?? firstRow.values.id) !== undefined) {
      return `Row ${firstRow.rowNumber} is the same item. For a new item, use a new name and no Bunting ID.`;
    }
    group.rows.push(row);
    groupsByKey.set(key, group);
    return undefined;
  }

  const rejectedRows: RejectedRow[] = [];
  for (const row of itemRows) {
    const message = addRow(row);
    if (message) {
      rejectedRows.push({
        rowNumber: row.rowNumber,
        name: row.values.name,
        message,
      });
    }
  }
  return { groups: [...groupsByKey.values()], rejectedRows };
}

/** Adds quantities, joins tags and notes, and takes the first of each other field. */
export function mergeRowValues({ rows, storedItem }: RowGroup): RowValues {
  function listValues<Key extends keyof RowValues>(
    key: Key,
  ): NonNullable<RowValues[Key]>[] {
    return rows
      .map(row => row.values[key])
      .filter(value => value !== undefined && value !== null);
  }
  const keepsQty = storedItem && listValues('totalQty').length === 0;
  const tags = addTags([], listValues('tags').join(','));

  return {
    id: listValues('id')[0],
    name: listValues('name')[0],
    categoryName: listValues('categoryName')[0],
    totalQty: keepsQty
      ? undefined
      : rows.reduce((sum, row) => sum + (row.values.totalQty ?? 1), 0),
    replacementValue: listValues('replacementValue')[0],
    tags: tags.length > 0 ? tags : undefined,
    storageLocation: listValues('storageLocation')[0],
    notes: [...new Set(listValues('notes'))].join('\n') || undefined,
  };
}
