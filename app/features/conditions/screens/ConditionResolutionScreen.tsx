import { type ReactElement, useState } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { SheetScreen } from '@app/components/SheetScreen';
import type { ScreenProps } from '@app/navigation/types';
import { useAppStore } from '@app/redux/hooks';
import { selectConditionRecordsById } from '@app/redux/selectors';

import { ResolutionForm } from '../components/ResolutionForm';

export function ConditionResolutionScreen({
  route,
}: ScreenProps<'ConditionResolution'>): ReactElement {
  const store = useAppStore();
  // The record as it was on opening, which is what the rules count from.
  const [record] = useState(
    () =>
      selectConditionRecordsById(store.getState())[
        route.params.conditionRecordId
      ],
  );

  return record ? (
    <ResolutionForm record={record} />
  ) : (
    <SheetScreen title="Needs attention" isDirty={false}>
      <EmptyState
        icon="check"
        tone="success"
        title="Nothing to do here"
        message="These units no longer need attention."
      />
    </SheetScreen>
  );
}
