import type { RecordMap } from '../records';
import type { EventLine, Item, RentalEvent } from '../schema';
import { normalizeText, sortByText } from '../search';

/** A closed event keeps its snapshot; an open one follows the item. */
function findCurrentItem(
  event: Pick<RentalEvent, 'status'>,
  line: EventLine,
  itemsById: RecordMap<Item>,
): Item | undefined {
  return event.status === 'closed' ? undefined : itemsById[line.itemId];
}

export function getLineName(
  event: Pick<RentalEvent, 'status'>,
  line: EventLine,
  itemsById: RecordMap<Item>,
): string {
  return findCurrentItem(event, line, itemsById)?.name ?? line.itemName;
}

export function getLineValue(
  event: Pick<RentalEvent, 'status'>,
  line: EventLine,
  itemsById: RecordMap<Item>,
): number | undefined {
  return (findCurrentItem(event, line, itemsById) ?? line).replacementValue;
}

interface LocationGroup {
  location: string | undefined;
  lines: EventLine[];
}

/** Groups ignore case and accents. Lines without a location come last. */
export function groupLinesByLocation(
  lines: readonly EventLine[],
  itemsById: RecordMap<Item>,
): LocationGroup[] {
  const groupsByKey = new Map<string, LocationGroup>();
  for (const line of lines) {
    const location = itemsById[line.itemId]?.storageLocation || undefined;
    const key = normalizeText(location ?? '');
    const group = groupsByKey.get(key) ?? { location, lines: [] };
    group.lines.push(line);
    groupsByKey.set(key, group);
  }
  const groups = sortByText(
    [...groupsByKey.values()],
    group => group.location ?? '',
  );
  return [
    ...groups.filter(group => group.location),
    ...groups.filter(group => !group.location),
  ];
}
