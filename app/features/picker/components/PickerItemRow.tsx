import type { ReactElement } from 'react';

import { StatusText } from '@app/components/StatusText';
import { AvailabilityCaption } from '@app/features/availability/components/AvailabilityCaption';
import { AvailabilityDetails } from '@app/features/availability/components/AvailabilityDetails';
import { useFormatter } from '@app/hooks/useFormatter';
import type { Item } from '@data/schema';

import type { EventSelection } from '../hooks/useEventSelection';
import { SelectableItemRow } from './SelectableItemRow';

interface PickerItemRowProps extends Pick<
  EventSelection,
  'stock' | 'setItemQty'
> {
  item: Item;
  /** Undefined while the item is not selected. */
  qty: number | undefined;
}

export function PickerItemRow({
  item,
  qty,
  stock,
  setItemQty,
}: PickerItemRowProps): ReactElement {
  const { formatNumber } = useFormatter();
  const availability = stock.lookUpAvailability(item);
  const lineQty = stock.getLineQty(item.id);
  const availabilityProps = {
    item,
    availability,
    requiredQty: lineQty + (qty ?? 0),
  };

  return (
    <SelectableItemRow
      item={item}
      qty={qty}
      isDimmed={availability.freeQty === 0}
      onChange={newQty => setItemQty(item.id, newQty)}
      caption={<AvailabilityCaption {...availabilityProps} />}
    >
      <AvailabilityDetails {...availabilityProps} />
      {lineQty > 0 && (
        <StatusText
          tone="accent"
          text={`${formatNumber(lineQty)} already on this event`}
        />
      )}
    </SelectableItemRow>
  );
}
