import { type ReactElement, useDeferredValue, useState } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { GroupedCell } from '@app/components/GroupedCell';
import { IconButton } from '@app/components/IconButton';
import { Screen } from '@app/components/Screen';
import { ScreenList } from '@app/components/ScreenList';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { SearchField } from '@app/components/SearchField';
import { SectionHeader } from '@app/components/SectionHeader';
import { BackupReminder } from '@app/features/backup/components/BackupReminder';
import { useScreenSelector } from '@app/hooks/useScreenSelector';
import type { ScreenProps } from '@app/navigation/types';
import { selectToday } from '@app/redux/selectors';
import { AGENDA_PREDICATES, type AgendaFilter } from '@data/events/agenda';

import { AgendaTiles } from '../components/AgendaTiles';
import { EventRow } from '../components/EventRow';
import { createEventListRows, type EventListRow } from '../eventListRows';
import { selectEventGroups } from '../selectors';

function renderRow({ item: row }: { item: EventListRow }): ReactElement {
  return row.type === 'header' ? (
    <SectionHeader title={row.title} />
  ) : (
    <GroupedCell isFirst={row.isFirst} isLast={row.isLast}>
      <EventRow event={row.event} />
    </GroupedCell>
  );
}

export function EventListScreen({
  navigation,
}: ScreenProps<'EventList'>): ReactElement {
  const groups = useScreenSelector(selectEventGroups);
  const today = useScreenSelector(selectToday);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<AgendaFilter>();
  const deferredQuery = useDeferredValue(query);

  const rows = createEventListRows(
    groups,
    deferredQuery,
    event => !filter || AGENDA_PREDICATES[filter](event, today),
  );
  const hasEvents = groups.some(group => group.entries.length > 0);

  function openEditor(): void {
    navigation.navigate('EventEditor', {});
  }

  function clearFilters(): void {
    setQuery('');
    setFilter(undefined);
  }

  return (
    <Screen
      title="Events"
      headerRight={
        <IconButton
          icon="plus"
          size={28}
          label="New event"
          onPress={openEditor}
        />
      }
    >
      {hasEvents ? (
        <ScreenList
          data={rows}
          renderItem={renderRow}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
          ListHeaderComponent={
            <>
              <SearchField
                label="Search events"
                placeholder="Event or customer"
                value={query}
                onChangeText={setQuery}
              />
              <AgendaTiles selectedFilter={filter} onChange={setFilter} />
              <BackupReminder />
            </>
          }
          ListEmptyComponent={
            <EmptyState
              icon={query ? 'magnify' : 'check'}
              title={query ? 'No matching events' : 'Nothing here today'}
              message={
                query ? 'Try another event or customer name.' : undefined
              }
              secondaryAction={{
                label: 'Show all events',
                onPress: clearFilters,
              }}
            />
          }
        />
      ) : (
        <ScreenScrollView>
          <BackupReminder />
          <EmptyState
            title="No events yet"
            message="Plan what goes out, tick it onto the van and check it all back in."
            action={{ label: 'Create event', onPress: openEditor }}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
