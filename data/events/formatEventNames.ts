import type { Formatter } from '../formatter';
import type { RentalEvent } from '../schema';

const MAX_NAME_COUNT = 3;

/** `“A”`, `“A” and “B”`, or `“A”, “B”, “C” and 2 more events` */
export function formatEventNames(
  events: readonly RentalEvent[],
  formatter: Formatter,
): string {
  const parts = events.slice(0, MAX_NAME_COUNT).map(({ name }) => `“${name}”`);
  if (events.length > MAX_NAME_COUNT) {
    parts.push(
      formatter.formatCount(events.length - MAX_NAME_COUNT, 'more event'),
    );
  }
  return [parts.slice(0, -1).join(', '), parts.at(-1)]
    .filter(Boolean)
    .join(' and ');
}
