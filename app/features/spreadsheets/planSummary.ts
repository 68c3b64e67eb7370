import type { Formatter } from '@data/formatter';
import type { Item } from '@data/schema';
import { type Field, FIELD_LABELS } from '@data/spreadsheets/fields';
import type { ImportPlan, PlannedItem } from '@data/spreadsheets/importPlan';
import type { RejectedRow } from '@data/spreadsheets/itemRows';
import { joinDetails } from '@data/text';

export type Outcome = PlannedItem['status'] | 'rejected';
export type RowsByOutcome = Record<Outcome, (PlannedItem | RejectedRow)[]>;

const MAX_LISTED_COUNT = 4;
const UNSET_TEXT = 'not set';

export function groupRowsByOutcome({
  plannedItems,
  rejectedRows,
}: ImportPlan): RowsByOutcome {
  const filterItems = (status: Outcome): PlannedItem[] =>
    plannedItems.filter(item => item.status === status);
  return {
    new: filterItems('new'),
    updated: filterItems('updated'),
    unchanged: filterItems('unchanged'),
    rejected: rejectedRows,
  };
}

function formatShortList(texts: string[], { formatNumber }: Formatter): string {
  const listedText = texts.slice(0, MAX_LISTED_COUNT).join(', ');
  const otherCount = texts.length - MAX_LISTED_COUNT;
  return otherCount > 0
    ? `${listedText} and ${formatNumber(otherCount)} more`
    : listedText;
}

export function describeRowNumbers(
  rowNumbers: number[],
  formatter: Formatter,
): string {
  return `Rows ${formatShortList(rowNumbers.map(String), formatter)} combined`;
}

export function describeCombinedRows(
  { plannedItems }: ImportPlan,
  { formatCount }: Formatter,
): string | undefined {
  const itemCount = plannedItems.filter(
    item => item.rowNumbers.length > 1,
  ).length;
  return itemCount > 0
    ? `${formatCount(itemCount, 'name appears', 'names appear')} on several rows. Their quantities are added together.`
    : undefined;
}

export function describeNewCategories(
  { newCategories }: ImportPlan,
  formatter: Formatter,
): string | undefined {
  const names = newCategories.map(({ name }) => `“${name}”`);
  const label = names.length === 1 ? 'New category' : 'New categories';
  return names.length > 0
    ? `${label}: ${formatShortList(names, formatter)}`
    : undefined;
}

/** Returns `undefined` for a field that is too long to show. */
function formatField(
  field: Field,
  item: Item,
  categoryName: string | undefined,
  { formatMoney, formatNumber }: Formatter,
): string | undefined {
  const texts: Partial<Record<Field, string>> = {
    name: `“${item.name}”`,
    categoryName,
    totalQty: formatNumber(item.totalQty),
    replacementValue:
      item.replacementValue === undefined
        ? UNSET_TEXT
        : formatMoney(item.replacementValue),
    storageLocation: item.storageLocation ?? UNSET_TEXT,
  };
  return texts[field];
}

/** Lists what changes on an updated item, else the item's details. */
export function describeItem(
  plannedItem: PlannedItem,
  formatter: Formatter,
): string {
  const {
    status,
    changedFields,
    item,
    categoryName,
    storedItem,
    storedCategoryName,
  } = plannedItem;
  if (status === 'updated' && storedItem) {
    return changedFields
      .map(field => {
        const oldText = formatField(
          field,
          storedItem,
          storedCategoryName,
          formatter,
        );
        const newText = formatField(field, item, categoryName, formatter);
        return `${FIELD_LABELS[field]} ${oldText ? `${oldText} → ${newText}` : 'replaced'}`;
      })
      .join('\n');
  }
  return joinDetails([
    categoryName,
    item.replacementValue !== undefined &&
      `${formatter.formatMoney(item.replacementValue)} each`,
    item.storageLocation,
  ]);
}
