import type { ReactElement, ReactNode } from 'react';

import { QuantityStepper } from '@app/components/QuantityStepper';
import { ItemThumbnail } from '@app/components/Thumbnail';
import type { Item } from '@data/schema';

import { CheckboxRow } from './CheckboxRow';

interface SelectableItemRowProps {
  item: Item;
  /** Undefined while the item is not selected. */
  qty: number | undefined;
  onChange: (qty: number | undefined) => void;
  isDimmed?: boolean;
  caption: ReactNode;
  /** Further lines below the caption. */
  children?: ReactNode;
}

export function SelectableItemRow({
  item,
  qty,
  onChange,
  isDimmed,
  caption,
  children,
}: SelectableItemRowProps): ReactElement {
  const isSelected = qty !== undefined;
  const isOnlyUnit = item.totalQty === 1 && qty === 1;
  return (
    <CheckboxRow
      title={item.name}
      picture={<ItemThumbnail item={item} />}
      isChecked={isSelected}
      isDimmed={isDimmed}
      caption={caption}
      onToggle={() => onChange(isSelected ? undefined : 1)}
      stepper={
        isSelected &&
        !isOnlyUnit && (
          <QuantityStepper
            key={item.id}
            label={`${item.name} quantity`}
            min={1}
            value={qty}
            onChange={onChange}
          />
        )
      }
    >
      {children}
    </CheckboxRow>
  );
}
