import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@app/hooks/useBottomInset';
import { SPACING } from '@app/theme/tokens';

/** Scrolls a form or a short page, and keeps the focused field above the keyboard. */
export function ScreenScrollView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={SPACING.xxl * 2}
      contentInsetAdjustmentBehavior="automatic"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + SPACING.xxl },
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
