import type { ReactElement } from 'react';

import { AppText } from '@app/components/AppText';
import { StatusText } from '@app/components/StatusText';
import { WashingFlag } from '@app/features/conditions/components/WashingFlag';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppSelector } from '@app/redux/hooks';

import { describeOutOfService } from '../describeAvailability';
import {
  type AvailabilityProps,
  useItemPending,
  useStockStatus,
} from '../hooks/useStockStatus';
import { selectEventNames } from '../selectors';

interface AvailabilityDetailsProps extends AvailabilityProps {
  /** Names the events and the units out of service even when enough is free. */
  isComplete?: boolean;
}

/** The lines that say why units are not free, and what needs washing. */
export function AvailabilityDetails({
  isComplete = false,
  ...props
}: AvailabilityDetailsProps): ReactElement {
  const { item, availability } = props;
  const formatter = useFormatter();
  const status = useStockStatus(props);
  const pending = useItemPending(item.id);
  const conflictNames = useAppSelector(state =>
    selectEventNames(state, availability.conflictingEventIds),
  );
  const overdueNames = useAppSelector(state =>
    selectEventNames(state, availability.overdueEventIds),
  );
  const causes = [
    conflictNames && `On ${conflictNames}`,
    describeOutOfService(pending, formatter),
  ].filter(Boolean);

  return (
    <>
      {(isComplete || status) &&
        causes.map(cause => (
          <AppText
            key={cause}
            variant="caption"
            color="textSecondary"
            numberOfLines={isComplete ? 4 : 2}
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
