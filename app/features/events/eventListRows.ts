import {
  type CellPosition,
  getCellPosition,
} from '@app/components/GroupedCell';
import type { RentalEvent } from '@data/schema';
import { searchEntries } from '@data/search';

import type { EventGroup } from './selectors';

export type EventListRow =
  | { type: 'header'; key: string; title: string }
  | ({ type: 'event'; key: string; event: RentalEvent } & CellPosition);

/** Flattens the groups for a virtualized list. Groups without a match are omitted. */
export function createEventListRows(
  groups: EventGroup[],
  query: string,
  isIncluded: (event: RentalEvent) => boolean,
): EventListRow[] {
  return groups.flatMap(({ title, entries }): EventListRow[] => {
    const events = searchEntries(entries, query).filter(isIncluded);
    if (events.length === 0) {
      return [];
    }
    return [
      { type: 'header', key: title, title },
      ...events.map((event, index): EventListRow => ({
        type: 'event',
        key: event.id,
        event,
        ...getCellPosition(index, events.length),
      })),
    ];
  });
}
