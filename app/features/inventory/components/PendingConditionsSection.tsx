import type { ReactElement } from 'react';

import { GroupedSection } from '@app/components/GroupedSection';
import { PendingConditionRow } from '@app/features/conditions/components/PendingConditionRow';
import { selectItemPendingRecords } from '@app/features/conditions/selectors';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppSelector } from '@app/redux/hooks';

// The form is not virtualized; the detail screen lists every record.
const MAX_ROW_COUNT = 5;

export function PendingConditionsSection({
  itemId,
}: {
  itemId: string;
}): ReactElement | null {
  const { formatNumber } = useFormatter();
  const records = useAppSelector(state =>
    selectItemPendingRecords(state, itemId),
  );
  const hiddenCount = records.length - MAX_ROW_COUNT;
  return records.length === 0 ? null : (
    <GroupedSection
      title="Needs attention"
      footer={
        hiddenCount > 0
          ? `And ${formatNumber(hiddenCount)} more on the item’s page.`
          : undefined
      }
    >
      {records.slice(0, MAX_ROW_COUNT).map(record => (
        <PendingConditionRow key={record.id} record={record} />
      ))}
    </GroupedSection>
  );
}
