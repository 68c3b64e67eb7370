import { useToast } from '@app/components/ToastProvider';
import { useRuleAction } from '@app/hooks/useRuleAction';
import { restoreItem } from '@data/items/removeItem';
import type { Item } from '@data/schema';

export function useRestoreItem(): (item: Item) => Promise<void> {
  const applyRuleAction = useRuleAction();
  const showToast = useToast();
  return async item => {
    if (
      await applyRuleAction(
        restoreItem,
        item.id,
        `Can’t restore “${item.name}”`,
      )
    ) {
      showToast({ message: `“${item.name}” is back in your inventory` });
    }
  };
}
