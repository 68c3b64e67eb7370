import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@app/components/AppText';
import { Icon } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import { useServices } from '@app/services/ServicesContext';
import { SPACING } from '@app/theme/tokens';

interface CheckboxRowProps {
  title: string;
  picture: ReactNode;
  isChecked: boolean;
  onToggle: () => void;
  /** Greys the row out. It stays selectable. */
  isDimmed?: boolean;
  isDisabled?: boolean;
  /** A control beside the pressable area, or below it in a narrow layout. */
  trailing?: ReactNode;
  /** Caption lines below the title. */
  children?: ReactNode;
}

/** Below this width a checkbox, a picture and a stepper leave no room for one word. */
const MINIMUM_INLINE_WIDTH = 375;

export function CheckboxRow({
  title,
  picture,
  isChecked,
  onToggle,
  isDimmed = false,
  isDisabled = false,
  trailing,
  children,
}: CheckboxRowProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MINIMUM_INLINE_WIDTH;
  const { triggerHaptic } = useServices();

  function toggleRow(): void {
    // The keyboard of the search field would cover the screen's actions.
    Keyboard.dismiss();
    triggerHaptic('selection');
    onToggle();
  }

  return (
    <View style={!isNarrow && styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        disabled={isDisabled}
        onPress={toggleRow}
        style={[styles.content, !isNarrow && styles.flexible]}
      >
        <Icon
          name={isChecked ? 'check-circle' : 'circle-outline'}
          color={isChecked ? 'accent' : 'textSecondary'}
        />
        <View style={isDimmed && styles.dimmed}>{picture}</View>
        <View style={styles.flexible}>
          <AppText
            variant="rowTitle"
            color={isDimmed ? 'textSecondary' : 'textPrimary'}
          >
            {title}
          </AppText>
          {children}
        </View>
      </Touchable>
      {trailing ? (
        <View style={isNarrow ? styles.trailingBelow : styles.trailing}>
          {trailing}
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
    paddingLeft: SPACING.md,
    paddingRight: 6,
    paddingVertical: 10,
  },
  flexible: { flex: 1 },
  dimmed: { opacity: 0.45, filter: 'grayscale(1)' },
  trailing: { paddingRight: SPACING.sm },
  trailingBelow: {
    alignSelf: 'flex-end',
    paddingRight: SPACING.md,
    paddingBottom: 10,
  },
});
