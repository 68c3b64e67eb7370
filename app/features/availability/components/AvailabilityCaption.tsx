import type { ReactElement } from 'react';

import { AppText } from '@app/components/AppText';
import { useFormatter } from '@app/hooks/useFormatter';

import {
  type AvailabilityProps,
  useStockStatus,
} from '../hooks/useStockStatus';

/** `0 of 2 free · Fully booked` */
export function AvailabilityCaption(props: AvailabilityProps): ReactElement {
  const { formatNumber } = useFormatter();
  const status = useStockStatus(props);
  return (
    <AppText variant="caption" color="textSecondary" isTabular>
      {`${formatNumber(props.availability.freeQty)} of ${formatNumber(props.item.totalQty)} free`}
      {status && '\u00a0· '}
      {status && (
        <AppText
          variant="captionStrong"
          color={status.isProblem ? 'danger' : 'textSecondary'}
        >
          {status.text.replaceAll(' ', '\u00a0')}
        </AppText>
      )}
    </AppText>
  );
}
