import type { ReactElement } from 'react';

import { StatusText } from '@app/components/StatusText';
import { KitCaption } from '@app/features/kits/components/KitCaption';
import { KitTile } from '@app/features/kits/components/KitTile';
import { useFormatter } from '@app/hooks/useFormatter';
import { expandKit } from '@data/kits/entries';
import type { Kit } from '@data/schema';

import { listSelectionShortages } from '../eventStock';
import type { EventSelection } from '../hooks/useEventSelection';
import { CheckboxRow } from './CheckboxRow';

interface PickerKitRowProps {
  kit: Kit;
  selection: EventSelection;
}

export function PickerKitRow({
  kit,
  selection,
}: PickerKitRowProps): ReactElement {
  const { formatNumber } = useFormatter();
  const { stock, qtyByItemId } = selection;
  const isSelected = selection.isKitSelected(kit);
  const { entries } = expandKit(kit, stock.itemsById);
  // A selected kit's quantities are already part of the selection.
  const totalEntries = entries.map(({ itemId, qty }) => ({
    itemId,
    qty: (qtyByItemId.get(itemId) ?? 0) + (isSelected ? 0 : qty),
  }));
  const shortages = listSelectionShortages(totalEntries, stock).map(
    ({ itemName, qty }) => `${formatNumber(qty)} ${itemName}`,
  );

  return (
    <CheckboxRow
      title={kit.name}
      picture={<KitTile />}
      isChecked={isSelected}
      isDisabled={entries.length === 0}
      onToggle={() => selection.toggleKit(kit)}
    >
      <KitCaption kit={kit} />
      {shortages.length > 0 ? (
        <StatusText
          tone="danger"
          icon="alert"
          numberOfLines={3}
          text={`Short by ${shortages.join(', ')}`}
        />
      ) : (
        entries.length > 0 && (
          <StatusText tone="success" icon="check" text="All free" />
        )
      )}
    </CheckboxRow>
  );
}
