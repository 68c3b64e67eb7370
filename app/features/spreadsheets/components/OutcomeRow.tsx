import type { ReactElement } from 'react';

import { GroupedRow } from '@app/components/GroupedRow';
import { StatusText } from '@app/components/StatusText';
import { useFormatter } from '@app/hooks/useFormatter';
import type { PlannedItem } from '@data/spreadsheets/importPlan';
import type { RejectedRow } from '@data/spreadsheets/itemRows';

import { describeItem, describeRowNumbers } from '../planSummary';

export function OutcomeRow({
  row,
}: {
  row: PlannedItem | RejectedRow;
}): ReactElement {
  const formatter = useFormatter();
  if ('message' in row) {
    const rowLabel = `Row ${formatter.formatNumber(row.rowNumber)}`;
    return (
      <GroupedRow
        isProminent
        title={row.name ? `${rowLabel} · ${row.name}` : rowLabel}
      >
        <StatusText tone="danger" icon="alert-circle" text={row.message} />
      </GroupedRow>
    );
  }
  return (
    <GroupedRow
      isProminent
      title={row.item.name}
      subtitle={describeItem(row, formatter)}
      value={`× ${formatter.formatNumber(row.item.totalQty)}`}
    >
      {row.rowNumbers.length > 1 && (
        <StatusText
          tone="info"
          icon="call-merge"
          text={describeRowNumbers(row.rowNumbers, formatter)}
        />
      )}
      {row.item.archived && (
        <StatusText
          tone="warning"
          icon="archive-outline"
          text="Stays archived"
        />
      )}
    </GroupedRow>
  );
}
