import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '@app/hooks/useIsNarrowLayout';
import { SIZES, SPACING } from '@app/theme/tokens';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface StepperRowProps {
  name: string;
  /** A `Thumbnail` or an `IconTile`. */
  picture: ReactNode;
  /** Dims the picture and the name. */
  isDimmed?: boolean;
  /** A short line below the name. */
  caption?: ReactNode;
  /** Further lines. They run below an inline stepper, where they have room. */
  children?: ReactNode;
  leading?: ReactNode;
  /** Ends the pressable area, such as a chevron or a count. */
  accessory?: ReactNode;
  /** Stands beside the pressable area, or below it in a narrow layout. */
  stepper?: ReactNode;
  /** Without it the row is not pressable. */
  touchableProps?: TouchableProps;
}

/** Below this width a tick, a picture and a stepper leave no room for one word. */
const MIN_INLINE_WIDTH = 375;
/** A longer name would take more than three lines beside a stepper. */
const MAX_INLINE_NAME_LENGTH = 28;
const LEADING_WIDTH = 26;
const GAP = 10;

/** The row of a checklist or picker: a picture, a name and an optional stepper. */
export function StepperRow({
  name,
  picture,
  isDimmed = false,
  caption,
  children,
  leading,
  accessory,
  stepper,
  touchableProps,
}: StepperRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout(MIN_INLINE_WIDTH);
  const isInline =
    Boolean(stepper) && !isNarrow && name.length <= MAX_INLINE_NAME_LENGTH;
  const Container = touchableProps ? Touchable : View;
  const textInset =
    SPACING.md + (leading ? LEADING_WIDTH + GAP : 0) + SIZES.thumbnail + GAP;

  return (
    <View style={styles.cell}>
      <View style={styles.row}>
        <Container {...touchableProps} style={styles.content}>
          {leading ? <View style={styles.leading}>{leading}</View> : null}
          <View style={isDimmed && styles.dimmed}>{picture}</View>
          <View style={styles.text}>
            <AppText
              variant="rowTitle"
              color={isDimmed ? 'textSecondary' : 'textPrimary'}
              numberOfLines={4}
            >
              {name}
            </AppText>
            {caption}
            {!isInline && children}
          </View>
          {accessory}
        </Container>
        {isInline && <View style={styles.stepper}>{stepper}</View>}
      </View>
      {isInline && (
        <View style={[styles.details, { marginLeft: textInset }]}>
          {children}
        </View>
      )}
      {stepper && !isInline ? (
        <View style={styles.stackedStepper}>{stepper}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The cell supplies the bottom padding, which also has to follow the details.
  cell: { paddingBottom: GAP },
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: -GAP },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: GAP,
    paddingHorizontal: SPACING.md,
  },
  leading: { width: LEADING_WIDTH, alignItems: 'center' },
  dimmed: { opacity: 0.45, filter: 'grayscale(1)' },
  text: { flex: 1, gap: 1 },
  details: { gap: 1, marginRight: SPACING.md, pointerEvents: 'none' },
  stepper: { marginLeft: -6, marginRight: GAP },
  stackedStepper: { alignSelf: 'flex-end', marginTop: 6, marginRight: GAP },
});
