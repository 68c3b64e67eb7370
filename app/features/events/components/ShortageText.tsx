import type { ReactElement } from 'react';

import { StatusText } from '@app/components/StatusText';
import { useFormatter } from '@app/hooks/useFormatter';
import { useScreenSelector } from '@app/hooks/useScreenSelector';
import type { RentalEvent } from '@data/schema';

import { selectShortages } from '../selectors';

export function ShortageText({
  event,
}: {
  event: RentalEvent;
}): ReactElement | null {
  const { formatCount, formatNumber } = useFormatter();
  const [shortage, ...otherShortages] = useScreenSelector(state =>
    selectShortages(state, event.id),
  );
  if (!shortage) {
    return null;
  }
  const remainder =
    otherShortages.length > 0
      ? `, and on ${formatCount(otherShortages.length, 'other item')}`
      : '';
  return (
    <StatusText
      tone="danger"
      icon="alert"
      numberOfLines={2}
      text={`Short by ${formatNumber(shortage.qty)} ${shortage.itemName}${remainder}`}
    />
  );
}
