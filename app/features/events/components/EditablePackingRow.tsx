import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { QuantityStepper } from '@app/components/QuantityStepper';
import { StepperRow } from '@app/components/StepperRow';
import { ItemThumbnail } from '@app/components/Thumbnail';
import { useToast } from '@app/components/ToastProvider';
import { AvailabilityCaption } from '@app/features/availability/components/AvailabilityCaption';
import { AvailabilityDetails } from '@app/features/availability/components/AvailabilityDetails';
import { useActionMenu } from '@app/hooks/useActionMenu';
import { useFormatter } from '@app/hooks/useFormatter';
import { useRuleAction } from '@app/hooks/useRuleAction';
import { useScreenSelector } from '@app/hooks/useScreenSelector';
import { useAppStore } from '@app/redux/hooks';
import { selectEvent } from '@app/redux/selectors';
import { useServices } from '@app/services/ServicesContext';
import { removeLine, restoreLine, setLineQty } from '@data/events/packing';
import { isEnteringShortage } from '@data/events/shortages';
import { LIMITS } from '@data/limits';
import type { Item } from '@data/schema';

import {
  createLineOverbookingConfirmation,
  createLineRemovalConfirmation,
} from '../confirmations';
import type { LineDetails } from '../lineSummary';
import { selectLineAvailability } from '../selectors';
import { SwipeToRemove } from './SwipeToRemove';

export function EditablePackingRow({
  eventId,
  lineId,
  line,
  name,
  item,
  status,
}: LineDetails & { item: Item }): ReactElement {
  const navigation = useNavigation();
  const store = useAppStore();
  const formatter = useFormatter();
  const applyRuleAction = useRuleAction();
  const showMenu = useActionMenu();
  const showToast = useToast();
  const { dialogs } = useServices();
  const availability = useScreenSelector(state =>
    selectLineAvailability(state, eventId, item),
  );

  async function changeQty(qty: number): Promise<void> {
    const needsConfirmation =
      availability &&
      qty <= LIMITS.quantity &&
      isEnteringShortage(line.qty, qty, availability);
    if (
      !needsConfirmation ||
      (await dialogs.requestConfirmation(
        createLineOverbookingConfirmation(name, qty, availability, formatter),
      ))
    ) {
      await applyRuleAction(
        setLineQty,
        { eventId, lineId, qty },
        'Quantity not changed',
      );
    }
  }

  async function removeFromEvent(): Promise<void> {
    const index =
      selectEvent(store.getState(), eventId)?.lines.indexOf(line) ?? 0;
    const confirmation = createLineRemovalConfirmation(name, line, formatter);
    if (confirmation && !(await dialogs.requestConfirmation(confirmation))) {
      return;
    }
    if (
      (await applyRuleAction(removeLine, { eventId, lineId }, 'Not removed')) &&
      !confirmation
    ) {
      const entry = { itemId: item.id, qty: line.qty };
      showToast({
        message: `Removed “${name}”`,
        action: {
          label: 'Undo',
          onPress: () =>
            applyRuleAction(
              restoreLine,
              { eventId, entry, index },
              'Can’t undo',
            ),
        },
      });
    }
  }

  function openMenu(): void {
    showMenu({
      title: name,
      actions: [
        {
          label: 'View item',
          onSelect: () =>
            navigation.navigate('ItemDetail', { itemId: item.id }),
        },
        {
          label: 'Remove from event',
          isDestructive: true,
          onSelect: removeFromEvent,
        },
      ],
    });
  }

  const availabilityProps = availability && {
    item,
    availability,
    requiredQty: line.qty,
  };
  const row = (
    <StepperRow
      name={name}
      picture={<ItemThumbnail item={item} />}
      touchableProps={{
        accessibilityHint: 'Opens a menu to view or remove the item',
        onPress: openMenu,
      }}
      stepper={
        <QuantityStepper
          key={lineId}
          commitsOnBlur
          label={`${name} quantity`}
          value={line.qty}
          min={1}
          onChange={changeQty}
        />
      }
      caption={
        availabilityProps && <AvailabilityCaption {...availabilityProps} />
      }
    >
      {availabilityProps && <AvailabilityDetails {...availabilityProps} />}
    </StepperRow>
  );

  return status === 'draft' ? (
    <SwipeToRemove key={lineId} onRemove={removeFromEvent}>
      {row}
    </SwipeToRemove>
  ) : (
    row
  );
}
