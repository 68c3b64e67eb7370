import { formatPendingQty } from '@app/features/conditions/conditionText';
import type { Availability } from '@data/availability';
import {
  getOutOfServiceQty,
  type PendingQuantities,
} from '@data/conditions/pending';
import { getLineShortageQty } from '@data/events/shortages';
import type { Formatter } from '@data/formatter';

interface StockState {
  availability: Availability;
  pending: PendingQuantities;
  /** Units that the event being packed needs; 0 outside an event. */
  requiredQty: number;
  hasOverdueConflict: boolean;
}

export interface StockStatus {
  text: string;
  isProblem: boolean;
}

/** Returns what follows "0 of 2 free", when the count alone does not explain itself. */
export function getStockStatus(
  { availability, pending, requiredQty, hasOverdueConflict }: StockState,
  { formatNumber }: Formatter,
): StockStatus | undefined {
  const shortageQty =
    getLineShortageQty(requiredQty, availability) || availability.shortageQty;
  if (shortageQty > 0) {
    return { text: `Short by ${formatNumber(shortageQty)}`, isProblem: true };
  }
  if (hasOverdueConflict) {
    return { text: 'Overdue', isProblem: true };
  }
  if (availability.freeQty > 0) {
    return undefined;
  }
  if (availability.conflictingEventIds.length > 0) {
    return { text: 'Fully booked', isProblem: false };
  }
  const hasOutOfServiceUnits = getOutOfServiceQty(pending) > 0;
  return {
    text: hasOutOfServiceUnits ? 'Out of service' : 'None left',
    isProblem: false,
  };
}

/** `2 damaged, 1 missing`; empty when every unit is in service. */
export function describeOutOfService(
  pending: PendingQuantities,
  formatter: Formatter,
): string {
  return (['damaged', 'missing'] as const)
    .filter(condition => pending[condition] > 0)
    .map(condition =>
      formatPendingQty(condition, pending[condition], formatter),
    )
    .join(', ');
}
