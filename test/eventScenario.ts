import { getAvailability } from '@data/availability';
import { type BusinessRecords, findEvent, listEvents } from '@data/records';
import type { EventLine, EventStatus, Item } from '@data/schema';

import {
  buildEvent,
  buildItem,
  buildLine,
  buildRecords,
  TODAY,
} from './builders';

export const EVENT_INPUT = { eventId: 'event' };
export const LINE_INPUT = { eventId: 'event', lineId: 'line' };
export const ITEM_ID = 'item';

/** Builds records with one item and one event that has one line of it. */
export function buildEventScenario(
  status: EventStatus,
  lineValues: Partial<EventLine>,
  itemValues: Partial<Item> = {},
) {
  const item = buildItem({
    id: ITEM_ID,
    name: 'Gold chair',
    totalQty: 100,
    ...itemValues,
  });
  const isDelivered = status !== 'draft' && status !== 'loading';
  const line = buildLine(item, {
    id: LINE_INPUT.lineId,
    loadedQty: isDelivered ? lineValues.qty : 0,
    ...lineValues,
  });
  return buildRecords({
    items: [item],
    events: [buildEvent({ id: EVENT_INPUT.eventId, status, lines: [line] })],
  });
}

export function getScenarioEvent(records: BusinessRecords) {
  return findEvent(records, EVENT_INPUT.eventId);
}

export function getScenarioLine(records: BusinessRecords) {
  return getScenarioEvent(records).lines[0];
}

/** The item's free quantity on the event's date. */
export function getScenarioFreeQty(records: BusinessRecords) {
  const { startDate, endDate } = buildEvent();
  return getAvailability({
    items: Object.values(records.items),
    events: listEvents(records),
    conditionRecords: Object.values(records.conditionRecords),
    startDate,
    endDate,
    today: TODAY,
    turnaroundDays: 0,
  })[ITEM_ID].freeQty;
}
