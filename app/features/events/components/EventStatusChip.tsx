import type { ReactElement } from 'react';

import { Chip } from '@app/components/Chip';
import { useAppSelector } from '@app/redux/hooks';
import { selectToday } from '@app/redux/selectors';
import type { Tone } from '@app/theme/tokens';
import { isOverdue } from '@data/events/status';
import { STATUS_LABELS } from '@data/labels';
import type { EventStatus, RentalEvent } from '@data/schema';

const STATUS_TONES: Record<EventStatus, Tone> = {
  draft: 'textSecondary',
  loading: 'warning',
  out: 'accent',
  returning: 'info',
  closed: 'success',
};

export function EventStatusChip({
  event,
}: {
  event: RentalEvent;
}): ReactElement {
  const today = useAppSelector(selectToday);
  return isOverdue(event, today) ? (
    <Chip label="Overdue" tone="danger" />
  ) : (
    <Chip
      label={STATUS_LABELS[event.status]}
      tone={STATUS_TONES[event.status]}
    />
  );
}
