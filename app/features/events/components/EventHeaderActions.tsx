import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@app/components/IconButton';
import { useActionMenu } from '@app/hooks/useActionMenu';
import { canReturnToLoading } from '@data/events/loading';
import { isUpcoming } from '@data/events/status';
import type { RentalEvent } from '@data/schema';

import { useEventActions } from '../hooks/useEventActions';

export function EventHeaderActions({
  event,
}: {
  event: RentalEvent;
}): ReactElement {
  const navigation = useNavigation();
  const showMenu = useActionMenu();
  const actions = useEventActions(event);
  const eventId = event.id;

  function openReport(): void {
    navigation.navigate('ReportPreview', {
      eventId,
      kind: isUpcoming(event) ? 'packingList' : 'record',
    });
  }

  function openMenu(): void {
    showMenu({
      actions: [
        {
          label: 'Edit details',
          onSelect: () => navigation.navigate('EventEditor', { eventId }),
        },
        {
          label: 'Repeat on new dates',
          onSelect: () =>
            navigation.navigate('EventEditor', { sourceEventId: eventId }),
        },
        event.lines.length > 0 && {
          label: 'Save as kit',
          onSelect: () =>
            navigation.navigate('KitEditor', { sourceEventId: eventId }),
        },
        canReturnToLoading(event) && {
          label: 'Back to loading',
          onSelect: actions.returnToLoading,
        },
        event.status === 'closed' && {
          label: 'Reopen event',
          onSelect: actions.reopenEvent,
        },
        {
          label: 'Delete event',
          isDestructive: true,
          onSelect: actions.deleteEvent,
        },
      ],
    });
  }

  return (
    <>
      <IconButton
        icon="file-pdf-box"
        size={26}
        label="Export PDF"
        onPress={openReport}
      />
      <IconButton
        icon="dots-horizontal"
        size={26}
        label="More actions"
        onPress={openMenu}
      />
    </>
  );
}
