import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useFormatter } from '@app/hooks/useFormatter';
import type { ImportPlan } from '@data/spreadsheets/importPlan';

import { groupRowsByOutcome } from '../planSummary';
import { OutcomeList } from './OutcomeList';
import { StepScreen } from './StepScreen';

interface ReportStepProps {
  plan: ImportPlan;
  onClose: () => void;
}

export function ReportStep({ plan, onClose }: ReportStepProps): ReactElement {
  const { formatCount } = useFormatter();
  const rowsByOutcome = groupRowsByOutcome(plan);
  const title = `${formatCount(rowsByOutcome.new.length + rowsByOutcome.updated.length, 'item')} imported`;
  const message =
    plan.rejectedRows.length > 0
      ? 'Fix the rejected rows in your spreadsheet and import it again. Nothing is added twice.'
      : 'Your inventory is up to date.';
  useAnnouncement(title);

  return (
    <StepScreen title="Import" action={{ label: 'Done', onPress: onClose }}>
      <OutcomeList
        rowsByOutcome={rowsByOutcome}
        outcomeOrder={['rejected', 'new', 'updated', 'unchanged']}
        summary={
          <EmptyState
            icon="check"
            tone="success"
            title={title}
            message={message}
          />
        }
      />
    </StepScreen>
  );
}
