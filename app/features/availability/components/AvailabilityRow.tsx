import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { GroupedRow } from '@app/components/GroupedRow';
import { ItemThumbnail } from '@app/components/Thumbnail';
import { useActionMenu } from '@app/hooks/useActionMenu';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppStore } from '@app/redux/hooks';
import type { AvailabilityLookup } from '@data/availability';
import type { Item } from '@data/schema';

import { listOpenEvents } from '../selectors';
import { AvailabilityCaption } from './AvailabilityCaption';
import { AvailabilityDetails } from './AvailabilityDetails';
import { FreeQtyBadge } from './FreeQtyBadge';

interface AvailabilityRowProps {
  item: Item;
  lookUpAvailability: AvailabilityLookup;
}

/** Opens the item, or a menu of the item and the events that hold it. */
export function AvailabilityRow({
  item,
  lookUpAvailability,
}: AvailabilityRowProps): ReactElement {
  const navigation = useNavigation();
  const store = useAppStore();
  const showMenu = useActionMenu();
  const { formatDateRange } = useFormatter();
  const availability = lookUpAvailability(item);
  const eventIds = [
    ...availability.overdueEventIds,
    ...availability.conflictingEventIds,
  ];

  function openItem(): void {
    navigation.navigate('ItemDetail', { itemId: item.id });
  }

  function openMenu(): void {
    const eventActions = listOpenEvents(store.getState(), eventIds).map(
      event => ({
        label: `${event.name} · ${formatDateRange(event)}`,
        onSelect: () =>
          navigation.navigate('EventDetail', { eventId: event.id }),
      }),
    );
    showMenu({
      title: item.name,
      actions: [...eventActions, { label: 'View item', onSelect: openItem }],
    });
  }

  return (
    <GroupedRow
      isProminent
      accessory={<FreeQtyBadge availability={availability} />}
      hasChevron={false}
      title={item.name}
      leading={<ItemThumbnail item={item} />}
      onPress={eventIds.length > 0 ? openMenu : openItem}
    >
      <AvailabilityCaption item={item} availability={availability} />
      <AvailabilityDetails isComplete item={item} availability={availability} />
    </GroupedRow>
  );
}
