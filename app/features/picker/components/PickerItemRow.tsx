import type { ReactElement } from 'react';

import { StatusText } from '@app/components/StatusText';
import { AvailabilityCaption } from '@app/features/availability/components/AvailabilityCaption';
import { useFormatter } from '@app/hooks/useFormatter';
import type { Item } from '@data/schema';

import type { EventSelection } from '../hooks/useEventSelection';
import { SelectableItemRow } from './SelectableItemRow';

interface PickerItemRowProps {
  item: Item;
  selection: EventSelection;
}

export function PickerItemRow({
  item,
  selection,
}: PickerItemRowProps): ReactElement {
  const { formatNumber } = useFormatter();
  const { stock, qtyByItemId, setItemQty } = selection;
  const availability = stock.lookUpAvailability(item);
  const lineQty = stock.getLineQty(item.id);
  const qty = qtyByItemId.get(item.id);

  return (
    <SelectableItemRow
      item={item}
      qty={qty}
      isDimmed={availability.freeQty === 0}
      onChange={newQty => setItemQty(item.id, newQty)}
    >
      <AvailabilityCaption
        item={item}
        availability={availability}
        requiredQty={lineQty + (qty ?? 0)}
      />
      {lineQty > 0 && (
        <StatusText
          tone="accent"
          text={`${formatNumber(lineQty)} already on this event`}
        />
      )}
    </SelectableItemRow>
  );
}
