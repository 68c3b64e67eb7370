import type { ReactElement } from 'react';

import { CONDITION_STYLES } from '@app/components/conditionStyles';
import { EmptyState } from '@app/components/EmptyState';
import {
  type CellPosition,
  getCellPosition,
  GroupedCell,
} from '@app/components/GroupedCell';
import { Screen } from '@app/components/Screen';
import { ScreenList } from '@app/components/ScreenList';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { SectionHeader } from '@app/components/SectionHeader';
import { useAppSelector } from '@app/redux/hooks';
import type { Condition, ConditionRecord } from '@data/schema';

import { AttentionRow } from '../components/AttentionRow';
import { DirtySectionHeader } from '../components/DirtySectionHeader';
import { selectPendingRecords } from '../selectors';

type ListRow =
  | { type: 'header'; key: Condition }
  | ({ type: 'record'; key: string; record: ConditionRecord } & CellPosition);

// Conditions that take units out of service come first.
const SECTION_ORDER: Condition[] = ['damaged', 'missing', 'dirty'];

function createRows(pendingRecords: ConditionRecord[]): ListRow[] {
  return SECTION_ORDER.flatMap((condition): ListRow[] => {
    const records = pendingRecords.filter(
      record => record.condition === condition,
    );
    const rows = records.map((record, index): ListRow => ({
      type: 'record',
      key: record.id,
      record,
      ...getCellPosition(index, records.length),
    }));
    return rows.length === 0
      ? []
      : [{ type: 'header', key: condition }, ...rows];
  });
}

function renderRow({ item: row }: { item: ListRow }): ReactElement {
  if (row.type === 'header') {
    return row.key === 'dirty' ? (
      <DirtySectionHeader />
    ) : (
      <SectionHeader title={CONDITION_STYLES[row.key].label} />
    );
  }
  return (
    <GroupedCell isFirst={row.isFirst} isLast={row.isLast}>
      <AttentionRow record={row.record} />
    </GroupedCell>
  );
}

export function NeedsAttentionScreen(): ReactElement {
  const rows = createRows(useAppSelector(selectPendingRecords));
  return (
    <Screen title="Needs attention">
      {rows.length > 0 ? (
        <ScreenList
          data={rows}
          renderItem={renderRow}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
        />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="check"
            tone="success"
            title="All taken care of"
            message="Anything that comes back dirty, damaged or missing shows up here."
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
