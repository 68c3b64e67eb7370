import { selectPendingByItemId } from '@app/features/conditions/selectors';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppSelector } from '@app/redux/hooks';
import type { Availability } from '@data/availability';
import {
  NO_PENDING_QUANTITIES,
  type PendingQuantities,
} from '@data/conditions/pending';
import type { Item } from '@data/schema';

import { getStockStatus, type StockStatus } from '../describeAvailability';
import { selectHasOverdueEvent } from '../selectors';

export interface AvailabilityProps {
  item: Item;
  availability: Availability;
  /** Units that the event needs. Past the free quantity the status reads "Short by". */
  requiredQty?: number;
}

export function useItemPending(itemId: string): PendingQuantities {
  return useAppSelector(
    state => selectPendingByItemId(state).get(itemId) ?? NO_PENDING_QUANTITIES,
  );
}

export function useStockStatus({
  item,
  availability,
  requiredQty = 0,
}: AvailabilityProps): StockStatus | undefined {
  const formatter = useFormatter();
  const pending = useItemPending(item.id);
  const hasOverdueConflict = useAppSelector(state =>
    selectHasOverdueEvent(state, availability.conflictingEventIds),
  );
  return getStockStatus(
    { availability, pending, requiredQty, hasOverdueConflict },
    formatter,
  );
}
