import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { ActionRow } from '@app/components/ActionRow';
import { GroupedSection } from '@app/components/GroupedSection';
import { QuantityRow } from '@app/components/QuantityRow';
import { SheetScreen } from '@app/components/SheetScreen';
import { useToast } from '@app/components/ToastProvider';
import { useEditor } from '@app/hooks/useEditor';
import { useExclusiveTask } from '@app/hooks/useExclusiveTask';
import { useFormatter } from '@app/hooks/useFormatter';
import { useServices } from '@app/services/ServicesContext';
import { getPendingQty } from '@data/conditions/pending';
import {
  type ResolutionInput,
  resolveCondition,
  writeOffUnits,
} from '@data/conditions/resolveCondition';
import type { Rule } from '@data/rule';
import type { ConditionRecord } from '@data/schema';

import { RESOLUTION_VERBS } from '../conditionText';
import { ConditionRecordRow } from './ConditionRecordRow';
import { EvidenceSection } from './EvidenceSection';

export function ResolutionForm({
  record,
}: {
  record: ConditionRecord;
}): ReactElement {
  const navigation = useNavigation();
  const { formatCount, formatNumber } = useFormatter();
  const { dialogs } = useServices();
  const showToast = useToast();
  const { runTask } = useExclusiveTask();
  const pendingQty = getPendingQty(record);
  const editor = useEditor(() => ({ qty: pendingQty }));
  const { qty } = editor.values;
  const verb = RESOLUTION_VERBS[record.condition];

  function submitResolution(
    rule: Rule<ResolutionInput>,
    outcome: string,
  ): Promise<void> {
    return editor.submitRule(rule, { record, qty }, () => {
      showToast({ message: `${formatCount(qty, 'unit')} ${outcome}` });
      navigation.goBack();
    });
  }

  async function confirmWriteOff(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Write off ${formatCount(qty, 'unit')}?`,
      message: `The total you own goes down by ${formatNumber(qty)}.`,
      confirmLabel: 'Write off',
      isDestructive: true,
    });
    if (isConfirmed) {
      await submitResolution(writeOffUnits, 'written off');
    }
  }

  return (
    <SheetScreen
      title={`Mark ${verb}`}
      isDirty={editor.isDirty}
      onSave={() => submitResolution(resolveCondition, `marked ${verb}`)}
    >
      <GroupedSection>
        <ConditionRecordRow record={record} />
        {pendingQty > 1 && (
          <QuantityRow
            label="How many"
            subtitle={`Up to ${formatNumber(pendingQty)}`}
            value={qty}
            max={pendingQty}
            error={editor.getError('qty')}
            onChange={newQty => editor.setValues({ qty: newQty })}
          />
        )}
      </GroupedSection>
      <EvidenceSection record={record} />
      <GroupedSection
        footer={`For units that can’t be ${verb}. This lowers the total you own.`}
      >
        <ActionRow
          isDestructive
          label={`Write off ${formatNumber(qty)}`}
          onPress={() => runTask(confirmWriteOff)}
        />
      </GroupedSection>
    </SheetScreen>
  );
}
