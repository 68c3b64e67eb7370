import type { ReactElement } from 'react';

import { AppText } from '@app/components/AppText';
import { StatusText } from '@app/components/StatusText';
import { WashingFlag } from '@app/features/conditions/components/WashingFlag';
import { selectPendingByItemId } from '@app/features/conditions/selectors';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppSelector } from '@app/redux/hooks';
import type { Availability } from '@data/availability';
import { NO_PENDING_QUANTITIES } from '@data/conditions/pending';
import type { Item } from '@data/schema';

import { describeOutOfService, getStockStatus } from '../describeAvailability';
import { selectEventNames, selectHasOverdueEvent } from '../selectors';

interface AvailabilityCaptionProps {
  item: Item;
  availability: Availability;
  /** Units that the event needs. Past the free quantity the caption reads "Short by". */
  requiredQty?: number;
  /** Names the events and the units out of service even when enough is free. */
  isDetailed?: boolean;
}

/** The caption lines below an item's name: what is free, and why the rest is not. */
export function AvailabilityCaption({
  item,
  availability,
  requiredQty = 0,
  isDetailed = false,
}: AvailabilityCaptionProps): ReactElement {
  const formatter = useFormatter();
  const { freeQty, conflictingEventIds, overdueEventIds } = availability;
  const pending = useAppSelector(
    state => selectPendingByItemId(state).get(item.id) ?? NO_PENDING_QUANTITIES,
  );
  const conflictNames = useAppSelector(state =>
    selectEventNames(state, conflictingEventIds),
  );
  const overdueNames = useAppSelector(state =>
    selectEventNames(state, overdueEventIds),
  );
  const hasOverdueConflict = useAppSelector(state =>
    selectHasOverdueEvent(state, conflictingEventIds),
  );

  const status = getStockStatus(
    { availability, pending, requiredQty, hasOverdueConflict },
    formatter,
  );
  const causes = [
    conflictNames && `On ${conflictNames}`,
    describeOutOfService(pending, formatter),
  ].filter(Boolean);

  return (
    <>
      <AppText variant="caption" color="textSecondary" isTabular>
        {`${formatter.formatNumber(freeQty)} of ${formatter.formatNumber(item.totalQty)} free`}
        {status && ' · '}
        {status && (
          <AppText
            variant="captionStrong"
            color={status.isProblem ? 'danger' : 'textSecondary'}
          >
            {status.text}
          </AppText>
        )}
      </AppText>
      {(isDetailed || status) &&
        causes.map(cause => (
          <AppText
            key={cause}
            variant="caption"
            color="textSecondary"
            numberOfLines={isDetailed ? 4 : 2}
          >
            {cause}
          </AppText>
        ))}
      {overdueNames !== '' && (
        <StatusText
          text={`Overdue from ${overdueNames}`}
          tone="warning"
          icon="clock-alert-outline"
          numberOfLines={2}
        />
      )}
      <WashingFlag itemId={item.id} />
    </>
  );
}
