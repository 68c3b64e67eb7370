import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@app/components/AppText';
import { GroupedCell } from '@app/components/GroupedCell';
import { SPACING } from '@app/theme/tokens';

import type { ChecklistRow } from '../checklistRows';
import { useLine } from '../hooks/useLine';
import { LoadingRow } from './LoadingRow';
import { PackingRow } from './PackingRow';
import { ReturnRow } from './ReturnRow';

const SEGMENT_ROWS = {
  packing: PackingRow,
  loading: LoadingRow,
  return: ReturnRow,
};

function LineCell({
  row,
}: {
  row: Exclude<ChecklistRow, { type: 'location' }>;
}): ReactElement | null {
  const line = useLine(row.summary);
  const SegmentRow = SEGMENT_ROWS[row.type];
  return line ? (
    <GroupedCell isFirst={row.isFirst} isLast={row.isLast}>
      <SegmentRow {...row.summary} line={line} />
    </GroupedCell>
  ) : null;
}

export function renderChecklistRow({
  item: row,
  index,
}: {
  item: ChecklistRow;
  index: number;
}): ReactElement {
  return row.type === 'location' ? (
    <AppText
      role="heading"
      variant="label"
      color="textSecondary"
      style={[styles.location, index > 0 && styles.laterLocation]}
    >
      {row.title}
    </AppText>
  ) : (
    <LineCell row={row} />
  );
}

const styles = StyleSheet.create({
  location: { paddingBottom: 6, paddingHorizontal: SPACING.xs },
  laterLocation: { paddingTop: SPACING.lg },
});
