import type { ReactElement } from 'react';

import { Notice } from '@app/components/Notice';

/** Names the items that a repeated event or a new kit leaves out. */
export function SkippedItemsNotice({
  names,
}: {
  names: string[];
}): ReactElement | null {
  return names.length > 0 ? (
    <Notice
      tone="warning"
      icon="alert"
      message={`Skipped because archived or deleted: ${names.join(', ')}.`}
    />
  ) : null;
}
