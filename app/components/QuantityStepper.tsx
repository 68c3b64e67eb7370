import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { useFormatter } from '@app/hooks/useFormatter';
import { COMPACT_FONT_SCALE, FONTS, RADII, SIZES } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';
import { LIMITS } from '@data/limits';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { QuantityInput } from './QuantityInput';
import { Touchable } from './Touchable';

interface QuantityStepperProps {
  /** The buttons are labeled "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  /** A typed value may be outside `min`..`max`; the caller's rule reports it. */
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  /** Reports a typed value when editing ends, for steppers that save directly. */
  commitsOnBlur?: boolean;
}

const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Tapping the number opens the keypad. In a recycled row, give it a `key`. */
export function QuantityStepper({
  label,
  value,
  onChange,
  min = 0,
  max = LIMITS.quantity,
  commitsOnBlur = false,
}: QuantityStepperProps): ReactElement {
  const palette = usePalette();
  const { formatNumber } = useFormatter();
  const [isTyping, setIsTyping] = useState(false);

  function stepValue(step: number): void {
    // While a typed value is uncommitted, a button only ends the typing.
    if (!(isTyping && commitsOnBlur)) {
      onChange(Math.min(max, Math.max(min, value + step)));
    }
    setIsTyping(false);
  }

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    stepValue(event.nativeEvent.actionName === 'increment' ? 1 : -1);
  }

  return (
    <View style={[styles.stepper, { backgroundColor: palette.control }]}>
      <IconButton
        icon="minus"
        size={20}
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => stepValue(-1)}
      />
      {isTyping ? (
        <QuantityInput
          label={label}
          initialValue={value}
          onInput={commitsOnBlur ? undefined : onChange}
          onCommit={commitsOnBlur ? onChange : undefined}
          onBlur={() => setIsTyping(false)}
          style={styles.input}
        />
      ) : (
        <Touchable
          // Any `role` would override this one, and iOS has no trait for "slider".
          role={undefined}
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={Math.max(max, value)}
          aria-valuenow={value}
          aria-valuetext={formatNumber(value)}
          accessibilityHint="Double tap to type a number"
          accessibilityActions={ADJUSTMENT_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => setIsTyping(true)}
          style={styles.value}
        >
          <AppText
            variant="headline"
            isTabular
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatNumber(value)}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon="plus"
        size={20}
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => stepValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.control + 2,
  },
  value: {
    minWidth: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {
    width: 64,
    height: SIZES.touchTarget,
    fontFamily: FONTS.semibold,
    textAlign: 'center',
  },
});
