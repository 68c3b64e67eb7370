import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { useIsNarrowLayout } from '@app/hooks/useIsNarrowLayout';
import { SPACING } from '@app/theme/tokens';

import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface StepperRowProps {
  name: string;
  /** A `Thumbnail` or an `IconTile`. */
  picture: ReactNode;
  /** Greys the row out. */
  isDimmed?: boolean;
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

/** Below this width a tick, a picture and a stepper leave no room for one word. */
const MINIMUM_INLINE_WIDTH = 375;

/** The row of a checklist or picker: a picture, a name and an optional stepper. */
export function StepperRow({
  name,
  picture,
  isDimmed = false,
  children,
  leading,
  accessory,
  stepper,
  touchableProps,
}: StepperRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout(MINIMUM_INLINE_WIDTH);
  const Container = touchableProps ? Touchable : View;

  return (
    <View style={!isNarrow && styles.row}>
      <Container
        {...touchableProps}
        style={[styles.content, !isNarrow && styles.expanding]}
      >
        {leading}
        <View style={isDimmed && styles.dimmed}>{picture}</View>
        <View style={styles.text}>
          <AppText
            variant="rowTitle"
            color={isDimmed ? 'textSecondary' : 'textPrimary'}
            numberOfLines={4}
          >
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
  dimmed: { opacity: 0.45, filter: 'grayscale(1)' },
  text: { flex: 1, gap: 1 },
  stepper: { marginLeft: -SPACING.sm, marginRight: 10 },
  stackedStepper: {
    alignSelf: 'flex-end',
    marginTop: -SPACING.xs,
    marginRight: 10,
    marginBottom: 10,
  },
});
