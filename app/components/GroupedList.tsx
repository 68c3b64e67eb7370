import type { ComponentProps, ReactElement } from 'react';

import { getCellPosition, GroupedCell } from './GroupedCell';
import { ScreenList } from './ScreenList';

type GroupedListProps<Row> = Omit<
  ComponentProps<typeof ScreenList<Row>>,
  'data' | 'renderItem' | 'keyExtractor'
> & {
  rows: readonly Row[];
  renderRow: (row: Row) => ReactElement;
};

function getRowId(row: { id: string }): string {
  return row.id;
}

/** A virtualized list of records in one inset card. */
export function GroupedList<Row extends { id: string }>({
  rows,
  renderRow,
  ...listProps
}: GroupedListProps<Row>): ReactElement {
  return (
    <ScreenList
      data={rows}
      keyExtractor={getRowId}
      renderItem={({ item, index }) => (
        <GroupedCell {...getCellPosition(index, rows.length)}>
          {renderRow(item)}
        </GroupedCell>
      )}
      {...listProps}
    />
  );
}
