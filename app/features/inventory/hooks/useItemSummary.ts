import { selectPendingByItemId } from '@app/features/conditions/selectors';
import { useAppSelector } from '@app/redux/hooks';
import { selectCategoriesById } from '@app/redux/selectors';
import type { PendingQuantities } from '@data/conditions/pending';
import type { Item } from '@data/schema';

interface ItemSummary {
  categoryName: string | undefined;
  /** Absent when no unit needs attention. */
  pending: PendingQuantities | undefined;
}

export function useItemSummary(item: Item): ItemSummary {
  return {
    categoryName: useAppSelector(
      state => selectCategoriesById(state)[item.categoryId]?.name,
    ),
    pending: useAppSelector(state => selectPendingByItemId(state).get(item.id)),
  };
}
