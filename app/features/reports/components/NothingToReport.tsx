import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import type { RentalEvent } from '@data/schema';

/** Replaces the customer report of an event with no dirty, damaged or missing unit. */
export function NothingToReport({
  event,
}: {
  event: RentalEvent;
}): ReactElement {
  return (
    <ScreenScrollView>
      {event.status === 'closed' ? (
        <EmptyState
          icon="check"
          tone="success"
          title="Nothing to report"
          message="Everything came back in good condition."
        />
      ) : (
        <EmptyState
          icon="clipboard-text-clock-outline"
          title="Nothing to report yet"
          message="Units that you count back as dirty, damaged or missing will be listed here."
        />
      )}
    </ScreenScrollView>
  );
}
