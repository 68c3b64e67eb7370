import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@app/components/AppText';
import { Thumbnail } from '@app/components/Thumbnail';
import { Touchable, type TouchableProps } from '@app/components/Touchable';
import { useIsNarrowLayout } from '@app/hooks/useIsNarrowLayout';
import { SPACING } from '@app/theme/tokens';
import type { Item } from '@data/schema';

interface LineLayoutProps {
  name: string;
  item: Item | undefined;
  /** The captions below the name. */
  children: ReactNode;
  leading?: ReactNode;
  /** Ends the pressable area, such as a chevron or a count. */
  accessory?: ReactNode;
  /** Stands beside the pressable area, or below it in a narrow layout. */
  stepper?: ReactNode;
  /** Without it the row is not pressable. */
  touchableProps?: TouchableProps;
}

/** The thumbnail, name and stepper that the rows of all three segments share. */
export function LineLayout({
  name,
  item,
  children,
  leading,
  accessory,
  stepper,
  touchableProps,
}: LineLayoutProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const Container = touchableProps ? Touchable : View;

  return (
    <View style={!isNarrow && styles.row}>
      <Container
        {...touchableProps}
        style={[styles.content, !isNarrow && styles.expanding]}
      >
        {leading}
        <Thumbnail fileUri={item?.photos[0]?.fileUri} />
        <View style={styles.text}>
          <AppText variant="rowTitle" numberOfLines={4}>
            {name}
          </AppText>
          {children}
        </View>
        {accessory}
      </Container>
      {stepper ? (
        <View style={isNarrow ? styles.stackedStepper : styles.stepper}>
          {stepper}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
    paddingHorizontal: SPACING.md,
  },
  expanding: { flex: 1 },
  text: { flex: 1, gap: 1 },
  stepper: { marginLeft: -SPACING.sm, marginRight: 10 },
  stackedStepper: {
    alignSelf: 'flex-end',
    marginTop: -SPACING.xs,
    marginRight: 10,
    marginBottom: 10,
  },
});
