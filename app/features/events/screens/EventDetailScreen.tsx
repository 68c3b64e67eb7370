import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/redux/hooks';
import { selectEvent } from '@app/redux/selectors';

import { haveSameRows } from '../checklistRows';
import { EventChecklist } from '../components/EventChecklist';

export function EventDetailScreen({
  navigation,
  route,
}: ScreenProps<'EventDetail'>): ReactElement | null {
  const event = useAppSelector(
    state => selectEvent(state, route.params.eventId),
    haveSameRows,
  );
  const isDeleted = event === undefined;

  useFocusEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  });

  return event ? <EventChecklist key={event.id} event={event} /> : null;
}
