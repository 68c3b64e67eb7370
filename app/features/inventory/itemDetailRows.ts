import {
  type CellPosition,
  getCellPosition,
} from '@app/components/GroupedCell';
import type { ItemBooking } from '@data/items/schedule';
import type { ConditionRecord, Item } from '@data/schema';

export type ItemDetailRow = { key: string } & (
  | { type: 'header'; title: string }
  | { type: 'placeholder'; text: string }
  | { type: 'freeByDay'; item: Item }
  | { type: 'condition'; record: ConditionRecord; position: CellPosition }
  | { type: 'booking'; booking: ItemBooking; position: CellPosition }
);

interface ItemDetails {
  item: Item;
  pendingRecords: ConditionRecord[];
  bookings: ItemBooking[];
  returnHistory: ItemBooking[];
}

function createHeaderRow(title: string): ItemDetailRow {
  return { type: 'header', key: title, title };
}

function createBookingRows(
  title: string,
  bookings: ItemBooking[],
  emptyText: string,
): ItemDetailRow[] {
  const rows = bookings.map((booking, index): ItemDetailRow => ({
    type: 'booking',
    key: booking.event.id,
    booking,
    position: getCellPosition(index, bookings.length),
  }));
  return [
    createHeaderRow(title),
    ...(rows.length > 0
      ? rows
      : [{ type: 'placeholder', key: emptyText, text: emptyText } as const]),
  ];
}

export function createItemDetailRows({
  item,
  pendingRecords,
  bookings,
  returnHistory,
}: ItemDetails): ItemDetailRow[] {
  const conditionRows = pendingRecords.map((record, index): ItemDetailRow => ({
    type: 'condition',
    key: record.id,
    record,
    position: getCellPosition(index, pendingRecords.length),
  }));
  const scheduleRows: ItemDetailRow[] = [
    createHeaderRow('Free by day'),
    { type: 'freeByDay', key: 'freeByDay', item },
    ...createBookingRows('Booked', bookings, 'Not on any open event.'),
  ];
  return [
    ...conditionRows,
    // Reopening an event can put an archived item on an open event.
    ...(item.archived && bookings.length === 0 ? [] : scheduleRows),
    ...createBookingRows(
      'Return history',
      returnHistory,
      'Returns show up here once their event is closed.',
    ),
  ];
}
