import type { ReactElement } from 'react';

import { Notice } from '@app/components/Notice';
import { SheetScreen } from '@app/components/SheetScreen';
import type { ScreenProps } from '@app/navigation/types';

import { ReturnEntryForm } from '../components/ReturnEntryForm';
import { ReturnEntrySummary } from '../components/ReturnEntrySummary';
import { useLine } from '../hooks/useLine';

export function ReturnEntryScreen({
  route,
}: ScreenProps<'ReturnEntry'>): ReactElement {
  const details = useLine(route.params);
  if (!details) {
    return (
      <SheetScreen title="Return" isDirty={false}>
        <Notice
          icon="file-question-outline"
          message="This item is no longer on the event."
        />
      </SheetScreen>
    );
  }
  return details.status === 'closed' ? (
    <ReturnEntrySummary {...details} />
  ) : (
    <ReturnEntryForm {...details} />
  );
}
