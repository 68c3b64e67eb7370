import type { ReactElement } from 'react';

import { Notice } from '@app/components/Notice';
import { SheetScreen } from '@app/components/SheetScreen';
import type { ScreenProps } from '@app/navigation/types';
import { useAppSelector } from '@app/redux/hooks';
import { selectEvent, selectItemsById } from '@app/redux/selectors';

import { ReturnEntryForm } from '../components/ReturnEntryForm';
import { ReturnEntrySummary } from '../components/ReturnEntrySummary';
import { useLine } from '../hooks/useLine';
import { getLineSummary } from '../lineSummary';

export function ReturnEntryScreen({
  route,
}: ScreenProps<'ReturnEntry'>): ReactElement {
  const event = useAppSelector(state =>
    selectEvent(state, route.params.eventId),
  );
  const itemsById = useAppSelector(selectItemsById);
  const line = useLine(route.params);
  if (!event || !line) {
    return (
      <SheetScreen title="Return" isDirty={false}>
        <Notice
          icon="file-question-outline"
          message="This item is no longer on the event."
        />
      </SheetScreen>
    );
  }
  const details = { ...getLineSummary(event, line, itemsById), line };
  return details.status === 'closed' ? (
    <ReturnEntrySummary {...details} />
  ) : (
    <ReturnEntryForm {...details} />
  );
}
