import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { HeaderButton } from '@app/components/HeaderButton';
import { IconButton } from '@app/components/IconButton';
import { MissingRecordScreen } from '@app/components/MissingRecordScreen';
import { Screen } from '@app/components/Screen';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { EmptyInventoryState } from '@app/features/inventory/components/EmptyInventoryState';
import { selectHasActiveItems } from '@app/features/inventory/selectors';
import { useGoBack } from '@app/hooks/useGoBack';
import type { ScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/redux/hooks';
import { selectEvent } from '@app/redux/selectors';
import type { RentalEvent } from '@data/schema';

import { PickerList } from '../components/PickerList';
import { SelectionSheet } from '../components/SelectionSheet';
import { useEventSelection } from '../hooks/useEventSelection';

function ItemPicker({ event }: { event: RentalEvent }): ReactElement {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const selection = useEventSelection(event);
  const hasItems = useAppSelector(selectHasActiveItems);

  const screenProps = {
    title: 'Add items',
    headerLeft: <HeaderButton label="Cancel" onPress={goBack} />,
    headerRight: (
      <IconButton
        icon="plus"
        size={28}
        label="New item"
        onPress={() => navigation.navigate('ItemEditor', {})}
      />
    ),
  };
  return hasItems ? (
    <SelectionSheet selection={selection}>
      <Screen {...screenProps}>
        <PickerList range={event} selection={selection} />
      </Screen>
    </SelectionSheet>
  ) : (
    <Screen {...screenProps}>
      <ScreenScrollView>
        <EmptyInventoryState />
      </ScreenScrollView>
    </Screen>
  );
}

export function ItemPickerScreen({
  route,
}: ScreenProps<'ItemPicker'>): ReactElement {
  const event = useAppSelector(state =>
    selectEvent(state, route.params.eventId),
  );
  return event ? (
    <ItemPicker event={event} />
  ) : (
    <MissingRecordScreen recordName="event" />
  );
}
