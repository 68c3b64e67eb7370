import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { Notice } from '@app/components/Notice';
import { SectionHeader } from '@app/components/SectionHeader';
import { useFormatter } from '@app/hooks/useFormatter';
import { convertTimestampToDate } from '@data/dates';
import { getCountedQty } from '@data/events/counts';
import { canReturnToLoading } from '@data/events/loading';
import { isUpcoming } from '@data/events/status';
import type { RentalEvent } from '@data/schema';

import { getCachedEventTotals } from '../eventProgress';
import { useEventActions } from '../hooks/useEventActions';

// Each header has the segment's title and bulk action, or the reason it is locked.

export function PackingHeader({ event }: { event: RentalEvent }): ReactElement {
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const title = formatCount(event.lines.length, 'item');

  return isUpcoming(event) ? (
    <SectionHeader
      title={title}
      action={{
        label: 'Add items',
        icon: 'plus',
        onPress: () => navigation.navigate('ItemPicker', { eventId: event.id }),
      }}
    />
  ) : (
    <>
      <Notice
        icon="lock-outline"
        message="The packing list is locked after delivery."
      />
      <SectionHeader title={title} />
    </>
  );
}

export function LoadingHeader({ event }: { event: RentalEvent }): ReactElement {
  const actions = useEventActions(event);
  const { formatNumber } = useFormatter();
  const { qty, loadedQty } = getCachedEventTotals(event);
  const remainingTitle = `${formatNumber(qty - loadedQty)} to load`;

  if (event.status === 'loading') {
    return loadedQty < qty ? (
      <SectionHeader
        title={remainingTitle}
        action={{ label: 'Load all', onPress: actions.loadAll }}
      />
    ) : (
      <SectionHeader title="All loaded" />
    );
  }
  if (event.status === 'draft') {
    return (
      <>
        <Notice
          icon="lock-outline"
          message="Tap Start loading to tick items onto the van."
        />
        <SectionHeader title={remainingTitle} />
      </>
    );
  }

  return (
    <>
      <Notice
        icon="lock-outline"
        message="Ticks are locked after delivery."
        action={
          canReturnToLoading(event)
            ? { label: 'Back to loading', onPress: actions.returnToLoading }
            : undefined
        }
      />
      <SectionHeader title={`${formatNumber(loadedQty)} delivered`} />
    </>
  );
}

export function ReturnHeader({ event }: { event: RentalEvent }): ReactElement {
  const actions = useEventActions(event);
  const { formatDate, formatNumber } = useFormatter();
  const totals = getCachedEventTotals(event);
  const uncountedQty = totals.qty - getCountedQty(totals);

  if (event.status === 'closed') {
    const closedDate = event.closedAt
      ? convertTimestampToDate(event.closedAt)
      : event.endDate;
    return (
      <>
        <Notice
          icon="lock-outline"
          message={`Closed on ${formatDate(closedDate)}. Counts are locked.`}
          action={{ label: 'Reopen', onPress: actions.reopenEvent }}
        />
        <SectionHeader title="All counted" />
      </>
    );
  }
  return uncountedQty > 0 ? (
    <SectionHeader
      title={`${formatNumber(uncountedQty)} to count`}
      action={{ label: 'Rest are good', onPress: actions.countRestAsGood }}
    />
  ) : (
    <SectionHeader title="All counted" />
  );
}
