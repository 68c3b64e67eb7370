import { type ReactElement, type ReactNode, useState } from 'react';

import { getCellPosition, GroupedCell } from '@app/components/GroupedCell';
import { GroupLabel } from '@app/components/GroupLabel';
import { ScreenList } from '@app/components/ScreenList';

import type { Outcome, RowsByOutcome } from '../planSummary';
import { OutcomeFilter } from './OutcomeFilter';
import { OutcomeRow } from './OutcomeRow';

interface OutcomeListProps {
  rowsByOutcome: RowsByOutcome;
  /** The list opens on the first of these that has rows. */
  outcomeOrder: Outcome[];
  /** Above the counts. */
  summary?: ReactNode;
  /** Below the counts. */
  notices?: ReactNode;
}

const LIST_TITLES: Record<Outcome, string> = {
  new: 'New items',
  updated: 'Updated items',
  unchanged: 'Already up to date',
  rejected: 'Rows left out',
};

export function OutcomeList({
  rowsByOutcome,
  outcomeOrder,
  summary,
  notices,
}: OutcomeListProps): ReactElement {
  const [outcome, setOutcome] = useState(
    outcomeOrder.find(candidate => rowsByOutcome[candidate].length > 0) ??
      'new',
  );
  const rows = rowsByOutcome[outcome];

  return (
    <ScreenList
      data={rows}
      ListHeaderComponent={
        <>
          {summary}
          <OutcomeFilter
            rowsByOutcome={rowsByOutcome}
            value={outcome}
            onChange={setOutcome}
          />
          {notices}
          {rows.length > 0 && <GroupLabel title={LIST_TITLES[outcome]} />}
        </>
      }
      renderItem={({ item: row, index }) => (
        <GroupedCell {...getCellPosition(index, rows.length)}>
          <OutcomeRow row={row} />
        </GroupedCell>
      )}
    />
  );
}
