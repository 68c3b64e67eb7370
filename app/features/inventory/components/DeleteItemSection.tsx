import type { ReactElement } from 'react';

import { ActionRow } from '@app/components/ActionRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppStore } from '@app/redux/hooks';
import { selectRecords } from '@app/redux/selectors';
import { useServices } from '@app/services/ServicesContext';
import { getItemRemovalError } from '@data/items/removeItem';

interface DeleteItemSectionProps {
  itemId: string;
  itemName: string;
  onConfirm: () => Promise<void>;
}

export function DeleteItemSection({
  itemId,
  itemName,
  onConfirm,
}: DeleteItemSectionProps): ReactElement {
  const store = useAppStore();
  const formatter = useFormatter();
  const { dialogs } = useServices();
  const { runTask } = useExclusiveTask();

  async function confirmDeletion(): Promise<void> {
    const removalError = getItemRemovalError(
      itemId,
      selectRecords(store.getState()),
      formatter,
    );
    if (removalError) {
      await dialogs.showAlert({
        title: `Can’t delete “${itemName}”`,
        message: removalError,
      });
      return;
    }
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete “${itemName}”?`,
      message:
        'Its photos and damage records are deleted too, and it’s taken out of your kits. Closed events still list it. This can’t be undone.',
      confirmLabel: 'Delete item',
      isDestructive: true,
    });
    if (isConfirmed) {
      await onConfirm();
    }
  }

  return (
    <GroupedSection>
      <ActionRow
        isDestructive
        label="Delete item"
        onPress={() => runTask(confirmDeletion)}
      />
    </GroupedSection>
  );
}
