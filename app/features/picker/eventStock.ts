import type { AvailabilityLookup, StockIndex } from '@data/availability';
import {
  createEventAvailabilityLookup,
  listEntryShortages,
  type Shortage,
} from '@data/events/shortages';
import { sumQtyByItemId } from '@data/kits/entries';
import type { RecordMap } from '@data/records';
import type { Item, KitEntry, RentalEvent } from '@data/schema';

/** What an event can take from the inventory, and what it has taken already. */
export interface EventStock {
  itemsById: RecordMap<Item>;
  /** Ignores the event's own lines. */
  lookUpAvailability: AvailabilityLookup;
  getLineQty: (itemId: string) => number;
}

export function createEventStock(
  event: RentalEvent,
  stock: StockIndex,
  itemsById: RecordMap<Item>,
): EventStock {
  const lineQtyByItemId = sumQtyByItemId(event.lines);
  return {
    itemsById,
    lookUpAvailability: createEventAvailabilityLookup(stock, event),
    getLineQty: itemId => lineQtyByItemId.get(itemId) ?? 0,
  };
}

/** Returns the items that are short once `entries` are added to the event's lines. */
export function listSelectionShortages(
  entries: KitEntry[],
  { itemsById, lookUpAvailability, getLineQty }: EventStock,
): Shortage[] {
  const totalEntries = entries.map(({ itemId, qty }) => ({
    itemId,
    qty: getLineQty(itemId) + qty,
  }));
  return listEntryShortages(totalEntries, lookUpAvailability, itemsById);
}
