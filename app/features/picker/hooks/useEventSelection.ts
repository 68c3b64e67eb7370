import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { selectStockIndex } from '@app/features/availability/selectors';
import { useEditor } from '@app/hooks/useEditor';
import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppSelector } from '@app/redux/hooks';
import { selectItemsById } from '@app/redux/selectors';
import { useServices } from '@app/services/ServicesContext';
import {
  expandKit,
  mergeEntries,
  setEntryQty,
  subtractEntries,
  sumQtyByItemId,
} from '@data/kits/entries';
import type { Kit, KitEntry, RentalEvent } from '@data/schema';

import { addSelection } from '../addSelection';
import {
  createEventStock,
  type EventStock,
  listSelectionShortages,
} from '../eventStock';
import { createOverbookingConfirmation } from '../overbookingConfirmation';

export interface EventSelection {
  stock: EventStock;
  /** Omits an item whose quantity field is empty or 0. */
  entries: KitEntry[];
  qtyByItemId: Map<string, number>;
  setItemQty: (itemId: string, qty: number | undefined) => void;
  isKitSelected: (kit: Kit) => boolean;
  toggleKit: (kit: Kit) => void;
  clearEntries: () => void;
  /** Asks before overbooking, then saves and closes the screen. */
  submitEntries: () => void;
}

/** Holds what the user has chosen for `event`. A kit becomes ordinary entries at once. */
export function useEventSelection(event: RentalEvent): EventSelection {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { dialogs } = useServices();
  const { runTask } = useExclusiveTask();
  const itemsById = useAppSelector(selectItemsById);
  const stockIndex = useAppSelector(selectStockIndex);
  const editor = useEditor<{ entries: KitEntry[] }>(() => ({ entries: [] }));
  const [kitIds, setKitIds] = useState<string[]>([]);
  // The event before the first Add; from then on the stored lines include the selection.
  const [eventSnapshot, setEventSnapshot] = useState<RentalEvent>();

  const baseEvent = eventSnapshot ?? event;
  const stock = createEventStock(baseEvent, stockIndex, itemsById);
  const draftEntries = editor.values.entries;
  const qtyByItemId = sumQtyByItemId(draftEntries);
  const entries = draftEntries.filter(({ qty }) => qty > 0);
  const { updateValues } = editor;

  function setItemQty(itemId: string, qty: number | undefined): void {
    updateValues(values => ({
      entries: setEntryQty(values.entries, itemId, qty),
    }));
  }

  function isKitSelected(kit: Kit): boolean {
    return (
      kitIds.includes(kit.id) &&
      kit.entries.some(({ itemId }) => qtyByItemId.has(itemId))
    );
  }

  function toggleKit(kit: Kit): void {
    const kitEntries = expandKit(kit, itemsById).entries;
    if (isKitSelected(kit)) {
      setKitIds(kitIds.filter(id => id !== kit.id));
      editor.setValues({ entries: subtractEntries(entries, kitEntries) });
    } else {
      setKitIds([...kitIds, kit.id]);
      editor.setValues({ entries: mergeEntries([...entries, ...kitEntries]) });
    }
  }

  async function confirmAndSave(): Promise<void> {
    // The button still receives taps during the closing animation.
    if (!navigation.isFocused()) {
      return;
    }
    const shortages = listSelectionShortages(entries, stock);
    if (
      shortages.length === 0 ||
      (await dialogs.requestConfirmation(
        createOverbookingConfirmation(shortages, event, formatter),
      ))
    ) {
      setEventSnapshot(baseEvent);
      await editor.submitRule(addSelection, { baseEvent, entries });
    }
  }

  return {
    stock,
    entries,
    qtyByItemId,
    isKitSelected,
    toggleKit,
    setItemQty,
    clearEntries: () => {
      setKitIds([]);
      editor.setValues({ entries: [] });
    },
    submitEntries: () => runTask(confirmAndSave),
  };
}
