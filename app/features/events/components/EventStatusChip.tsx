import type { ReactElement } from 'react';

import { Chip } from '@app/components/Chip';
import { useAppSelector } from '@app/redux/hooks';
import { selectToday } from '@app/redux/selectors';
import type { Tone } from '@app/theme/tokens';
import { isOverdue } from '@data/events/status';
import type { EventStatus, RentalEvent } from '@data/schema';

const STATUS_CHIPS: Record<
  EventStatus | 'overdue',
  { label: string; tone: Tone }
> = {
  draft: { label: 'Draft', tone: 'textSecondary' },
  loading: { label: 'Loading', tone: 'warning' },
  out: { label: 'Out', tone: 'accent' },
  returning: { label: 'Returning', tone: 'info' },
  overdue: { label: 'Overdue', tone: 'danger' },
  closed: { label: 'Closed', tone: 'success' },
};

export function EventStatusChip({
  event,
}: {
  event: RentalEvent;
}): ReactElement {
  const today = useAppSelector(selectToday);
  return (
    <Chip
      {...STATUS_CHIPS[isOverdue(event, today) ? 'overdue' : event.status]}
    />
  );
}
