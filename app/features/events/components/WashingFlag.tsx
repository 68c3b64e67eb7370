import type { ReactElement } from 'react';

import { StatusText } from '@app/components/StatusText';
import { selectPendingByItemId } from '@app/features/conditions/selectors';
import { useFormatter } from '@app/hooks/useFormatter';
import { useAppSelector } from '@app/redux/hooks';

export function WashingFlag({
  itemId,
}: {
  itemId: string;
}): ReactElement | null {
  const { formatCount } = useFormatter();
  const dirtyQty = useAppSelector(
    state => selectPendingByItemId(state).get(itemId)?.dirty ?? 0,
  );
  return dirtyQty > 0 ? (
    <StatusText
      tone="warning"
      text={formatCount(dirtyQty, 'needs washing', 'need washing')}
    />
  ) : null;
}
