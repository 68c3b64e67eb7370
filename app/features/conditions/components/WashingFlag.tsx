import type { ReactElement } from 'react';

import { StatusText } from '@app/components/StatusText';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppSelector } from '@app/redux/hooks';
import { selectConditionRecordsById } from '@app/redux/selectors';

import { formatPendingQty } from '../conditionText';
import { getPendingByItemId } from '../selectors';

export function WashingFlag({
  itemId,
}: {
  itemId: string;
}): ReactElement | null {
  const formatter = useFormatter();
  // Derived in render: every checklist row runs its selectors on each tick.
  const recordsById = useAppSelector(selectConditionRecordsById);
  const dirtyQty = getPendingByItemId(recordsById).get(itemId)?.dirty ?? 0;
  return dirtyQty > 0 ? (
    <StatusText
      tone="warning"
      text={formatPendingQty('dirty', dirtyQty, formatter)}
    />
  ) : null;
}
