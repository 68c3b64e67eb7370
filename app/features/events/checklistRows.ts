import {
  type CellPosition,
  getCellPosition,
} from '@app/components/GroupedCell';
import { getUncountedQty } from '@data/events/counts';
import { getLineName, groupLinesByLocation } from '@data/events/lineDetails';
import { isFullyLoaded } from '@data/events/loading';
import type { RecordMap } from '@data/records';
import type { EventLine, EventStatus, Item, RentalEvent } from '@data/schema';
import { createSearchEntry, searchEntries } from '@data/search';

import { getLineSummary, type LineSummary } from './lineSummary';

export type Segment = 'packing' | 'loading' | 'return';

/** The segment in which the work of each status is done. */
export const STATUS_SEGMENTS: Record<EventStatus, Segment> = {
  draft: 'packing',
  loading: 'loading',
  out: 'return',
  returning: 'return',
  closed: 'return',
};

/** A row holds no counts and selects its own line, so a tick re-renders no other row. */
export type ChecklistRow =
  | { type: 'location'; key: string; title: string }
  | ({ type: Segment; key: string; summary: LineSummary } & CellPosition);

export interface ChecklistFilter {
  query: string;
  /**
   * The lines that were unfinished when "Left to do" was selected. A line that
   * is finished afterwards stays, so that rows do not move under the finger.
   */
  remainingLineIds?: string[];
}

export function listRemainingLineIds(
  event: RentalEvent,
  segment: Segment,
): string[] {
  return event.lines
    .filter(line =>
      segment === 'loading' ? !isFullyLoaded(line) : getUncountedQty(line) > 0,
    )
    .map(line => line.id);
}

/** True when two versions of an event produce the same rows; counts are ignored. */
export function haveSameRows(
  first: RentalEvent | undefined,
  second: RentalEvent | undefined,
): boolean {
  if (!first || !second) {
    return first === second;
  }
  return (
    first.status === second.status &&
    first.name === second.name &&
    first.lines.length === second.lines.length &&
    first.lines.every((line, index) => line.id === second.lines[index]?.id)
  );
}

export function createChecklistRows(
  event: RentalEvent,
  itemsById: RecordMap<Item>,
  segment: Segment,
  { query, remainingLineIds }: ChecklistFilter,
): ChecklistRow[] {
  const entries = event.lines
    .filter(line => remainingLineIds?.includes(line.id) ?? true)
    .map(line =>
      createSearchEntry(line, [
        getLineName(event, line, itemsById),
        itemsById[line.itemId]?.storageLocation,
      ]),
    );
  const matchingLines = searchEntries(entries, query);

  const createLineRows = (lines: EventLine[]): ChecklistRow[] =>
    lines.map((line, index) => ({
      type: segment,
      key: `${segment}/${line.id}`,
      summary: getLineSummary(event, line, itemsById),
      ...getCellPosition(index, lines.length),
    }));

  const groups =
    segment === 'loading' ? groupLinesByLocation(matchingLines, itemsById) : [];
  if (!groups.some(group => group.location)) {
    return createLineRows(matchingLines);
  }
  return groups.flatMap(({ location, lines }): ChecklistRow[] => [
    {
      type: 'location',
      key: `location/${location ?? ''}`,
      title: location ?? 'No location',
    },
    ...createLineRows(lines),
  ]);
}
