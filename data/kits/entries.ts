import type { PlannedEntries } from '../events/packing';
import type { RecordMap } from '../records';
import type { Item, Kit, KitEntry } from '../schema';

/** Sums the quantities of each item, in order of first appearance. */
export function sumQtyByItemId(
  entries: readonly KitEntry[],
): Map<string, number> {
  const qtyByItemId = new Map<string, number>();
  for (const { itemId, qty } of entries) {
    qtyByItemId.set(itemId, (qtyByItemId.get(itemId) ?? 0) + qty);
  }
  return qtyByItemId;
}

/** Returns one entry per item. */
export function mergeEntries(entries: readonly KitEntry[]): KitEntry[] {
  return Array.from(sumQtyByItemId(entries), ([itemId, qty]) => ({
    itemId,
    qty,
  }));
}

/** Drops an entry that has no units left. */
export function subtractEntries(
  entries: readonly KitEntry[],
  subtractedEntries: readonly KitEntry[],
): KitEntry[] {
  const negatedEntries = subtractedEntries.map(entry => ({
    ...entry,
    qty: -entry.qty,
  }));
  return mergeEntries([...entries, ...negatedEntries]).filter(
    entry => entry.qty > 0,
  );
}

/** Adds or changes the item's entry. An undefined `qty` removes it. */
export function setEntryQty(
  entries: readonly KitEntry[],
  itemId: string,
  qty: number | undefined,
): KitEntry[] {
  if (qty === undefined) {
    return entries.filter(entry => entry.itemId !== itemId);
  }
  return entries.some(entry => entry.itemId === itemId)
    ? entries.map(entry => (entry.itemId === itemId ? { itemId, qty } : entry))
    : [...entries, { itemId, qty }];
}

/** Returns the entries that an event can take: archived and deleted items are skipped. */
export function expandKit(
  kit: Kit,
  itemsById: RecordMap<Item>,
): PlannedEntries {
  return {
    entries: kit.entries.filter(
      ({ itemId }) => itemsById[itemId]?.archived === false,
    ),
    skippedNames: kit.entries.flatMap(({ itemId }) => {
      const item = itemsById[itemId];
      return item?.archived ? item.name : [];
    }),
  };
}
