import type { ReactElement } from 'react';

import { useGoBack } from '@app/hooks/useGoBack';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

/** Replaces a screen whose record was deleted, or dropped by a restore. */
export function MissingRecordScreen({
  recordName,
}: {
  recordName: 'event' | 'item' | 'kit';
}): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen title="">
      <ScreenScrollView>
        <EmptyState
          icon="file-question-outline"
          tone="textSecondary"
          title={`This ${recordName} is gone`}
          message="It was deleted, or replaced when a backup was restored."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
