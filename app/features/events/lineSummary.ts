import type { LineInput } from '@data/events/eventRule';
import { getLineName } from '@data/events/lineDetails';
import type { RecordMap } from '@data/records';
import type { EventLine, EventStatus, Item, RentalEvent } from '@data/schema';

/** What a screen shows of a line, apart from its counts. A tick changes none of it. */
export interface LineSummary extends LineInput {
  name: string;
  status: EventStatus;
  /** Absent when the item was deleted after the event closed. */
  item: Item | undefined;
}

export interface LineDetails extends LineSummary {
  line: EventLine;
}

export function getLineSummary(
  event: RentalEvent,
  line: EventLine,
  itemsById: RecordMap<Item>,
): LineSummary {
  return {
    eventId: event.id,
    lineId: line.id,
    name: getLineName(event, line, itemsById),
    status: event.status,
    item: itemsById[line.itemId],
  };
}
