import type { ReactElement } from 'react';

import { Notice } from '@app/components/Notice';
import { useFormatter } from '@app/hooks/useFormatter';
import type { ImportPlan } from '@data/spreadsheets/importPlan';

import {
  describeCombinedRows,
  describeNewCategories,
  groupRowsByOutcome,
} from '../planSummary';
import { OutcomeList } from './OutcomeList';
import { type StepProps, StepScreen } from './StepScreen';

interface PreviewStepProps extends StepProps {
  plan: ImportPlan;
  onImport: () => void;
}

export function PreviewStep({
  plan,
  onImport,
  ...props
}: PreviewStepProps): ReactElement {
  const formatter = useFormatter();
  const rowsByOutcome = groupRowsByOutcome(plan);
  const changeCount = rowsByOutcome.new.length + rowsByOutcome.updated.length;
  const combinedText = describeCombinedRows(plan, formatter);
  const categoryText = describeNewCategories(plan, formatter);
  const label =
    changeCount > 0
      ? `Import ${formatter.formatCount(changeCount, 'item')}`
      : 'Nothing to import';

  return (
    <StepScreen
      {...props}
      title="Preview"
      action={{ label, isDisabled: changeCount === 0, onPress: onImport }}
    >
      <OutcomeList
        rowsByOutcome={rowsByOutcome}
        outcomeOrder={['new', 'updated', 'rejected', 'unchanged']}
        notices={
          <>
            {combinedText && (
              <Notice icon="call-merge" message={combinedText} />
            )}
            {categoryText && (
              <Notice icon="shape-outline" message={categoryText} />
            )}
          </>
        }
      />
    </StepScreen>
  );
}
