import {
  type ReactElement,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import type { FlashListRef } from '@shopify/flash-list';

import { Screen } from '@app/components/Screen';
import { ScreenList } from '@app/components/ScreenList';
import { SegmentedControl } from '@app/components/SegmentedControl';
import type { SelectionOption } from '@app/components/selection';
import { useIsScrolled } from '@app/hooks/useIsScrolled';
import { useAppSelector, useAppStore } from '@app/redux/hooks';
import { selectEvent, selectItemsById } from '@app/redux/selectors';
import { isUpcoming } from '@data/events/status';
import type { RentalEvent } from '@data/schema';

import {
  type ChecklistFilter,
  type ChecklistRow,
  createChecklistRows,
  listRemainingLineIds,
  type Segment,
  STATUS_SEGMENTS,
} from '../checklistRows';
import { ChecklistEmptyState } from './ChecklistEmptyState';
import { ChecklistFilterBar } from './ChecklistFilterBar';
import { EventHeaderActions } from './EventHeaderActions';
import { EventSubscriber } from './EventSubscriber';
import { EventSummaryCard } from './EventSummaryCard';
import { PinnedProgress } from './PinnedProgress';
import { renderChecklistRow } from './renderChecklistRow';
import { LoadingHeader, PackingHeader, ReturnHeader } from './SegmentHeaders';

const SEGMENT_OPTIONS: SelectionOption<Segment>[] = [
  { value: 'packing', label: 'Packing' },
  { value: 'loading', label: 'Loading' },
  { value: 'return', label: 'Return' },
];
const SEGMENT_HEADERS = {
  packing: PackingHeader,
  loading: LoadingHeader,
  return: ReturnHeader,
};

const NO_FILTER: ChecklistFilter = { query: '' };
/** A shorter list fits on about one screen and gets no filter bar. */
const FILTER_BAR_MIN_LINE_COUNT = 9;
/** The scroll offset at which the summary's progress starts to leave the screen. */
const PINNED_PROGRESS_OFFSET = 96;

/** The counts of `event` may be stale: the parts that show them subscribe themselves. */
export function EventChecklist({
  event,
}: {
  event: RentalEvent;
}): ReactElement {
  const store = useAppStore();
  const itemsById = useAppSelector(selectItemsById);
  const workSegment = STATUS_SEGMENTS[event.status];
  const [view, setView] = useState({
    workSegment,
    segment: workSegment,
    filter: NO_FILTER,
  });
  const [isScrolled, handleScroll] = useIsScrolled(PINNED_PROGRESS_OFFSET);
  if (view.workSegment !== workSegment) {
    setView({ workSegment, segment: workSegment, filter: NO_FILTER });
  }

  // The next step starts at the top of its list.
  const listRef = useRef<FlashListRef<ChecklistRow>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [workSegment]);

  const eventId = event.id;
  const { segment, filter } = view;
  const query = useDeferredValue(filter.query);
  const isAwaitingDelivery = segment === 'return' && isUpcoming(event);
  const hasLines = !isAwaitingDelivery && event.lines.length > 0;
  const isTicking =
    segment === workSegment &&
    segment !== 'packing' &&
    event.status !== 'closed';
  const hasFilterBar =
    hasLines &&
    (event.lines.length >= FILTER_BAR_MIN_LINE_COUNT || filter !== NO_FILTER);
  const rows = hasLines
    ? createChecklistRows(event, itemsById, segment, {
        query,
        remainingLineIds: filter.remainingLineIds,
      })
    : [];

  function setFilter(newFilter: ChecklistFilter): void {
    setView({ ...view, filter: newFilter });
  }

  function getRemainingLineIds(): string[] {
    return listRemainingLineIds(
      selectEvent(store.getState(), eventId) ?? event,
      segment,
    );
  }

  return (
    <Screen
      title={isScrolled ? event.name : ''}
      headerRight={
        <EventSubscriber eventId={eventId} component={EventHeaderActions} />
      }
    >
      <ScreenList
        ref={listRef}
        data={rows}
        renderItem={renderChecklistRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        // The first tap ends typing, so a button never acts on an uncommitted count.
        keyboardShouldPersistTaps="never"
        onScroll={handleScroll}
        ListHeaderComponent={
          <>
            <EventSubscriber eventId={eventId} component={EventSummaryCard} />
            <SegmentedControl
              label="Checklist"
              options={SEGMENT_OPTIONS}
              value={segment}
              onChange={newSegment =>
                setView({ workSegment, segment: newSegment, filter: NO_FILTER })
              }
            />
            {hasLines && (
              <EventSubscriber
                eventId={eventId}
                component={SEGMENT_HEADERS[segment]}
              />
            )}
            {hasFilterBar && (
              <ChecklistFilterBar
                filter={filter}
                onChange={setFilter}
                getRemainingLineIds={
                  isTicking ? getRemainingLineIds : undefined
                }
              />
            )}
          </>
        }
        ListEmptyComponent={
          <ChecklistEmptyState
            event={event}
            isAwaitingDelivery={isAwaitingDelivery}
            query={query}
            onClearFilter={() => setFilter(NO_FILTER)}
          />
        }
      />
      {isScrolled && event.status !== 'draft' && (
        <EventSubscriber eventId={eventId} component={PinnedProgress} />
      )}
    </Screen>
  );
}
