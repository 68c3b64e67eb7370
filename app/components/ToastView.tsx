import { type ReactElement, use } from 'react';
import { StyleSheet } from 'react-native';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { RADII, SIZES, SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

import { AppText } from './AppText';
import { CurrentToastContext, useToast } from './ToastProvider';
import { Touchable } from './Touchable';

/** Draws the current toast. Each screen has one, since iOS modals cover the root view. */
export function ToastView({
  bottomInset,
}: {
  bottomInset: number;
}): ReactElement | null {
  const palette = usePalette();
  const toast = use(CurrentToastContext);
  const showToast = useToast();
  const isFocused = useIsFocused();
  // An action such as Undo belongs to the screen that offered it.
  useFocusEffect(
    () => () => showToast(current => (current?.action ? undefined : current)),
  );

  if (!toast || !isFocused) {
    return null;
  }
  const { message, action } = toast;

  return (
    <KeyboardStickyView
      role="status"
      offset={{ opened: bottomInset }}
      style={[
        styles.toast,
        {
          bottom: bottomInset + SPACING.md,
          backgroundColor: palette.textPrimary,
        },
      ]}
    >
      <AppText variant="callout" color="surface" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={() => {
            showToast(undefined);
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="label" color="inverseAccent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.24)',
  },
  message: { flex: 1, paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  action: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
});
