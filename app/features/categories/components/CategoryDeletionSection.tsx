import type { ReactElement } from 'react';

import { ActionRow } from '@app/components/ActionRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { Notice } from '@app/components/Notice';
import { useActionMenu } from '@app/hooks/useActionMenu';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppSelector } from '@app/redux/hooks';
import { selectCategories } from '@app/redux/selectors';
import { useServices } from '@app/services/ServicesContext';
import type { Category } from '@data/schema';

import { selectItemCountByCategoryId } from '../selectors';

interface CategoryDeletionSectionProps {
  category: Category;
  /** `destinationId` is the category that receives the items, if there are any. */
  onDelete: (destinationId?: string) => void;
}

export function CategoryDeletionSection({
  category,
  onDelete,
}: CategoryDeletionSectionProps): ReactElement {
  const showMenu = useActionMenu();
  const { dialogs } = useServices();
  const { formatCount } = useFormatter();
  const otherCategories = useAppSelector(selectCategories).filter(
    ({ id }) => id !== category.id,
  );
  const itemCount = useAppSelector(
    state => selectItemCountByCategoryId(state).get(category.id) ?? 0,
  );

  async function confirmDeletion(destination?: Category): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete “${category.name}”?`,
      message: destination
        ? `${formatCount(itemCount, 'item moves', 'items move')} to “${destination.name}”.`
        : 'It has no items.',
      confirmLabel: 'Delete category',
      isDestructive: true,
    });
    if (isConfirmed) {
      onDelete(destination?.id);
    }
  }

  function chooseDestination(): void {
    showMenu({
      title: `Move its ${formatCount(itemCount, 'item')} to`,
      actions: otherCategories.map(destination => ({
        label: destination.name,
        onSelect: () => confirmDeletion(destination),
      })),
    });
  }

  if (otherCategories.length === 0) {
    return (
      <Notice
        icon="lock-outline"
        message="Every item needs a category, so your last one can’t be deleted."
      />
    );
  }
  return (
    <GroupedSection
      footer={
        itemCount > 0
          ? 'Its items are kept. You choose where they go.'
          : undefined
      }
    >
      <ActionRow
        isDestructive
        label="Delete category"
        onPress={itemCount > 0 ? chooseDestination : confirmDeletion}
      />
    </GroupedSection>
  );
}
