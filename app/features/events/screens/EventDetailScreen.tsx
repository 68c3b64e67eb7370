import type { ReactElement } from 'react';

import { useLeaveWhenDeleted } from '@app/hooks/useLeaveWhenDeleted';
import type { ScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/redux/hooks';
import { selectEvent } from '@app/redux/selectors';

import { haveSameRows } from '../checklistRows';
import { EventChecklist } from '../components/EventChecklist';

export function EventDetailScreen({
  route,
}: ScreenProps<'EventDetail'>): ReactElement | null {
  const event = useAppSelector(
    state => selectEvent(state, route.params.eventId),
    haveSameRows,
  );
  useLeaveWhenDeleted(!event);

  return event ? <EventChecklist key={event.id} event={event} /> : null;
}
