import type { ReactElement } from 'react';

import { Notice } from '@app/components/Notice';
import { useFormatter } from '@app/hooks/useFormatter';
import type { PlannedEntries } from '@data/events/packing';

import { SkippedItemsNotice } from './SkippedItemsNotice';

/** Says what a repeated event takes from its source. */
export function RepeatNotice({ plan }: { plan: PlannedEntries }): ReactElement {
  const { formatCount } = useFormatter();
  return (
    <>
      <Notice
        tone="accent"
        icon="content-copy"
        message={`Choose the new dates. ${formatCount(plan.entries.length, 'item')} will be copied.`}
      />
      <SkippedItemsNotice names={plan.skippedNames} />
    </>
  );
}
