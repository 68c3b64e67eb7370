import { useAppSelector } from '@app/redux/hooks';
import { selectEvent, selectItemsById } from '@app/redux/selectors';
import type { LineInput } from '@data/events/eventRule';
import { getLineName } from '@data/events/lineDetails';
import type { EventLine, EventStatus, Item } from '@data/schema';

import { selectLine } from '../selectors';

export interface LineDetails extends LineInput {
  line: EventLine;
  name: string;
  status: EventStatus;
  /** Absent when the item was deleted after the event closed. */
  item: Item | undefined;
}

/** Subscribes to one line, and not to the other lines of its event. */
export function useLine({
  eventId,
  lineId,
}: LineInput): LineDetails | undefined {
  const line = useAppSelector(state => selectLine(state, { eventId, lineId }));
  const status = useAppSelector(state => selectEvent(state, eventId)?.status);
  const itemsById = useAppSelector(selectItemsById);
  if (!line || !status) {
    return undefined;
  }
  return {
    eventId,
    lineId,
    line,
    status,
    name: getLineName({ status }, line, itemsById),
    item: itemsById[line.itemId],
  };
}
