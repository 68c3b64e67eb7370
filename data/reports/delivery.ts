import { getPlannedQty } from '../events/counts';
import type { Formatter } from '../formatter';
import type { EventLine } from '../schema';

/** Returns `undefined` for a line that was delivered in full or not yet. */
export function describeShortDelivery(
  line: EventLine,
  formatter: Formatter,
): string | undefined {
  if (line.qty === 0) {
    return 'Not sent';
  }
  const plannedQty = getPlannedQty(line);
  return plannedQty > line.qty
    ? `${formatter.formatNumber(plannedQty)} planned, ${formatter.formatNumber(line.qty)} sent`
    : undefined;
}
