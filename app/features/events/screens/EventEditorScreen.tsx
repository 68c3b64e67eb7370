import { type ReactElement, useState } from 'react';

import { ActionRow } from '@app/components/ActionRow';
import { EditorScreen } from '@app/components/EditorScreen';
import { GroupedSection } from '@app/components/GroupedSection';
import { useEditor } from '@app/hooks/useEditor';
import { useFormatter } from '@app/hooks/useFormatter';
import type { ScreenProps } from '@app/navigation/types';
import { useAppSelector, useAppStore } from '@app/redux/hooks';
import {
  selectEvent,
  selectItemsById,
  selectToday,
} from '@app/redux/selectors';
import { useServices } from '@app/services/ServicesContext';
import { moveRange } from '@data/dates';
import {
  createEvent,
  deleteEvent,
  type EventValues,
  updateEvent,
} from '@data/events/editing';
import { getPlannedEntries } from '@data/events/packing';
import type { RentalEvent } from '@data/schema';

import { EventFields } from '../components/EventFields';
import { RepeatNotice } from '../components/RepeatNotice';
import { createDeleteConfirmation } from '../confirmations';

function getEventValues(
  event: RentalEvent | undefined,
  today: string,
): EventValues {
  return {
    name: event?.name ?? '',
    customerName: event?.customerName ?? '',
    customerContact: event?.customerContact ?? '',
    venue: event?.venue ?? '',
    notes: event?.notes ?? '',
    startDate: event?.startDate ?? today,
    endDate: event?.endDate ?? today,
  };
}

export function EventEditorScreen({
  navigation,
  route,
}: ScreenProps<'EventEditor'>): ReactElement {
  const { eventId: existingEventId, sourceEventId } = route.params;
  const store = useAppStore();
  const formatter = useFormatter();
  const { createId, dialogs } = useServices();
  const today = useAppSelector(selectToday);
  const itemsById = useAppSelector(selectItemsById);
  const [eventId] = useState(() => existingEventId ?? createId());
  // The edited or repeated event as it was on opening. It outlives a deletion,
  // so the form stays filled while the editor closes.
  const [initialEvent] = useState(() =>
    selectEvent(store.getState(), sourceEventId ?? eventId),
  );
  const plan =
    sourceEventId && initialEvent
      ? getPlannedEntries(initialEvent, itemsById)
      : undefined;

  const editor = useEditor(() => {
    const values = getEventValues(initialEvent, today);
    return sourceEventId ? { ...values, ...moveRange(values, today) } : values;
  });

  function openCreatedEvent(): void {
    navigation.popTo('Tabs', {
      screen: 'EventsTab',
      params: { screen: 'EventDetail', params: { eventId } },
    });
  }

  function saveEvent(): void {
    const input = { eventId, values: editor.values };
    if (existingEventId) {
      editor.submitRule(updateEvent, input);
    } else {
      editor.submitRule(
        createEvent,
        { ...input, entries: plan?.entries ?? [] },
        openCreatedEvent,
      );
    }
  }

  async function confirmDeletion(event: RentalEvent): Promise<void> {
    if (
      await dialogs.requestConfirmation(
        createDeleteConfirmation(event, formatter),
      )
    ) {
      await editor.submitRule(deleteEvent, { eventId });
    }
  }

  const creationTitle = sourceEventId ? 'Repeat event' : 'New event';
  return (
    <EditorScreen
      title={existingEventId ? 'Edit event' : creationTitle}
      onSave={saveEvent}
    >
      {plan && <RepeatNotice plan={plan} />}
      <EventFields editor={editor} autoFocus={!initialEvent} />
      {existingEventId && initialEvent && (
        <GroupedSection>
          <ActionRow
            isDestructive
            label="Delete event"
            onPress={() => confirmDeletion(initialEvent)}
          />
        </GroupedSection>
      )}
    </EditorScreen>
  );
}
