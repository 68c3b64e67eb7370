import type { ComponentType, ReactElement } from 'react';

import { useAppSelector } from '@app/redux/hooks';
import { selectEvent } from '@app/redux/selectors';
import type { RentalEvent } from '@data/schema';

interface EventSubscriberProps {
  eventId: string;
  component: ComponentType<{ event: RentalEvent }>;
}

/** Renders `component` with the current event, without re-rendering the list around it. */
export function EventSubscriber({
  eventId,
  component: Component,
}: EventSubscriberProps): ReactElement | null {
  const event = useAppSelector(state => selectEvent(state, eventId));
  return event ? <Component event={event} /> : null;
}
