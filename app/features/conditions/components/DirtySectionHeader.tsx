import type { ReactElement } from 'react';

import { CONDITION_STYLES } from '@app/components/conditionStyles';
import { SectionHeader } from '@app/components/SectionHeader';
import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import { useFormatter } from '@app/hooks/useFormatter';
import { useRuleAction } from '@app/hooks/useRuleAction';
import { useAppSelector } from '@app/redux/hooks';
import { useServices } from '@app/services/ServicesContext';
import { markAllCleaned } from '@data/conditions/resolveCondition';

import { selectPendingByItemId } from '../selectors';

export function DirtySectionHeader(): ReactElement {
  const { dialogs } = useServices();
  const { formatCount } = useFormatter();
  const applyRuleAction = useRuleAction();
  const { runTask } = useExclusiveTask();
  const pendingByItemId = useAppSelector(selectPendingByItemId);

  async function confirmCleaning(): Promise<void> {
    const dirtyQty = [...pendingByItemId.values()].reduce(
      (sum, { dirty }) => sum + dirty,
      0,
    );
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Mark all cleaned?',
      message: `${formatCount(dirtyQty, 'unit')} will no longer be flagged for washing.`,
      confirmLabel: 'Mark cleaned',
    });
    if (isConfirmed) {
      await applyRuleAction(markAllCleaned, undefined, 'Not marked cleaned');
    }
  }

  return (
    <SectionHeader
      title={CONDITION_STYLES.dirty.label}
      action={{
        label: 'Mark all cleaned',
        onPress: () => runTask(confirmCleaning),
      }}
    />
  );
}
