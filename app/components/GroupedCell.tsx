import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

export interface CellPosition {
  isFirst: boolean;
  isLast: boolean;
}

export function getCellPosition(index: number, count: number): CellPosition {
  return { isFirst: index === 0, isLast: index === count - 1 };
}

interface GroupedCellProps extends CellPosition {
  children: ReactNode;
}

/** One slice of an inset card. A virtualized list renders one per row. */
export function GroupedCell({
  isFirst,
  isLast,
  children,
}: GroupedCellProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: palette.surface },
      ]}
    >
      {children}
      {!isLast && (
        <View
          style={[styles.separator, { backgroundColor: palette.separator }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  separator: {
    position: 'absolute',
    bottom: 0,
    left: SPACING.lg,
    right: 0,
    height: StyleSheet.hairlineWidth,
  },
});
