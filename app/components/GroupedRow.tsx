import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorName, SIZES, SPACING } from '@app/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface GroupedRowProps {
  title: string;
  titleColor?: ColorName;
  /** Sets the title in semibold, for a row that represents a record. */
  isProminent?: boolean;
  subtitle?: string;
  /** Further lines below the subtitle. */
  children?: ReactNode;
  /** An `IconTile` or a `Thumbnail`. */
  leading?: ReactNode;
  value?: string;
  /** Ends the pressable area, such as a badge. */
  accessory?: ReactNode;
  /** A control beside the pressable area, such as a stepper or a button. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
}

export function GroupedRow({
  title,
  titleColor,
  isProminent = false,
  subtitle,
  children,
  leading,
  value,
  accessory,
  trailing,
  onPress,
  hasChevron,
}: GroupedRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // The trailing control wraps below the text when the text has less than this.
  const flexBasis = (leading ? 144 : 100) * fontScale;
  const contentStyle = [styles.content, { flexBasis }];

  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant={isProminent ? 'rowTitle' : 'body'} color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {value ? (
        <AppText color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {accessory}
      {(hasChevron ?? (onPress && !trailing)) && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} />
        </View>
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.rowHeight,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: '38%', textAlign: 'right' },
  chevron: { marginHorizontal: -6 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.md,
    paddingVertical: 6,
  },
});
