import type { EventLine, RentalEvent, ReturnCondition } from '../schema';

/** In display order, which is also the order in which a recount takes a unit. */
export const RETURN_CONDITIONS = [
  'good',
  'dirty',
  'damaged',
  'missing',
] as const satisfies ReturnCondition[];

export type ReturnCounts = Pick<EventLine, `${ReturnCondition}Qty`>;

export function getConditionQty(
  counts: ReturnCounts,
  condition: ReturnCondition,
): number {
  return counts[`${condition}Qty`];
}

export function getCountedQty(counts: ReturnCounts): number {
  return (
    counts.goodQty + counts.dirtyQty + counts.damagedQty + counts.missingQty
  );
}

export function getUncountedQty(line: EventLine): number {
  return line.qty - getCountedQty(line);
}

export function getPlannedQty(line: EventLine): number {
  return line.plannedQty ?? line.qty;
}

/** Units counted back in usable condition are free again. */
export function getReservedQty(line: EventLine): number {
  return line.qty - line.goodQty - line.dirtyQty;
}

type EventTotals = ReturnCounts & Pick<EventLine, 'qty' | 'loadedQty'>;

export function getEventTotals(event: RentalEvent): EventTotals {
  const totals: EventTotals = {
    qty: 0,
    loadedQty: 0,
    goodQty: 0,
    dirtyQty: 0,
    damagedQty: 0,
    missingQty: 0,
  };
  for (const line of event.lines) {
    totals.qty += line.qty;
    totals.loadedQty += line.loadedQty;
    totals.goodQty += line.goodQty;
    totals.dirtyQty += line.dirtyQty;
    totals.damagedQty += line.damagedQty;
    totals.missingQty += line.missingQty;
  }
  return totals;
}

export function hasReturnCounts(event: RentalEvent): boolean {
  return event.lines.some(line => getCountedQty(line) > 0);
}
