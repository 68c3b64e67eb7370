import type { ReactElement } from 'react';

import { StatusText } from '@app/components/StatusText';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppSelector } from '@app/redux/hooks';

import { formatPendingQty } from '../conditionText';
import { selectPendingByItemId } from '../selectors';

export function WashingFlag({
  itemId,
}: {
  itemId: string;
}): ReactElement | null {
  const formatter = useFormatter();
  const dirtyQty = useAppSelector(
    state => selectPendingByItemId(state).get(itemId)?.dirty ?? 0,
  );
  return dirtyQty > 0 ? (
    <StatusText
      tone="warning"
      text={formatPendingQty('dirty', dirtyQty, formatter)}
    />
  ) : null;
}
