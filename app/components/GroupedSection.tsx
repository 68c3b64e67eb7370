import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@app/theme/tokens';

import { AppText } from './AppText';
import { getCellPosition, GroupedCell } from './GroupedCell';
import { GroupLabel } from './GroupLabel';

interface GroupedSectionProps {
  title?: string;
  footer?: string;
  /** Each child is one row; separators are drawn between them. */
  children: ReactNode;
}

/** An inset card with a few rows. It has its own top margin. */
export function GroupedSection({
  title,
  footer,
  children,
}: GroupedSectionProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={!title && styles.untitled}>
      {title && <GroupLabel title={title} />}
      {rows.map((row, index) => (
        <GroupedCell key={row.key} {...getCellPosition(index, rows.length)}>
          {row}
        </GroupedCell>
      ))}
      {footer && (
        <AppText variant="caption" color="textSecondary" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  untitled: { marginTop: SPACING.lg },
  footer: { marginTop: SPACING.sm, marginHorizontal: SPACING.lg },
});
