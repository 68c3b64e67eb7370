import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  selectReservingEventsById,
  selectStockIndex,
} from '@app/features/availability/selectors';
import type { RootState } from '@app/redux/createAppStore';
import {
  createAppSelector,
  selectClosedEventsById,
  selectEvent,
  selectItemsById,
  selectOpenEventsById,
} from '@app/redux/selectors';
import {
  sortClosedEvents,
  sortOutEvents,
  sortUpcomingEvents,
} from '@data/events/agenda';
import { type LineInput } from '@data/events/eventRule';
import {
  createEventAvailabilityLookup,
  listShortages,
  type Shortage,
} from '@data/events/shortages';
import type { EventLine, Item, RentalEvent } from '@data/schema';
import { createSearchEntry, type SearchEntry } from '@data/search';

export interface EventGroup {
  title: string;
  entries: SearchEntry<RentalEvent>[];
}

function createEventGroup(title: string, events: RentalEvent[]): EventGroup {
  return {
    title,
    entries: events.map(event =>
      createSearchEntry(event, [event.name, event.customerName]),
    ),
  };
}

export const selectOpenEvents = createAppSelector(
  [selectOpenEventsById],
  eventsById => Object.values(eventsById),
);

// Separate, so that a change to an open event does not sort the history again.
const selectClosedGroup = createAppSelector(
  [selectClosedEventsById],
  eventsById =>
    createEventGroup('Closed', sortClosedEvents(Object.values(eventsById))),
);

export const selectEventGroups = createAppSelector(
  [selectOpenEvents, selectClosedGroup],
  (openEvents, closedGroup): EventGroup[] => [
    createEventGroup('Upcoming', sortUpcomingEvents(openEvents)),
    createEventGroup('Out', sortOutEvents(openEvents)),
    closedGroup,
  ],
);

export const selectShortages = createAppSelector(
  [
    (state: RootState, eventId: string) =>
      selectReservingEventsById(state)[eventId],
    selectStockIndex,
    selectItemsById,
  ],
  (event, stock, itemsById): Shortage[] =>
    event ? listShortages(event, stock, itemsById) : [],
);

// Every mounted row looks up its line on each tick.
const indexLines = weakMapMemoize(
  (event: RentalEvent) => new Map(event.lines.map(line => [line.id, line])),
);

export function selectLine(
  state: RootState,
  { eventId, lineId }: LineInput,
): EventLine | undefined {
  const event = selectEvent(state, eventId);
  return event && indexLines(event).get(lineId);
}

/** What is free for `item` on the event's dates, ignoring the event's own line. */
export const selectLineAvailability = createAppSelector(
  [
    selectStockIndex,
    selectEvent,
    (_state: RootState, _eventId: string, item: Item) => item,
  ],
  (stock, event, item) =>
    event && createEventAvailabilityLookup(stock, event)(item),
);
