import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@app/components/AppText';
import { SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

interface SwipeToRemoveProps {
  onRemove: () => void;
  children: ReactNode;
}

/** Removes a row on a swipe to the left. The row's menu is the accessible alternative. */
export function SwipeToRemove({
  onRemove,
  children,
}: SwipeToRemoveProps): ReactElement {
  const palette = usePalette();
  return (
    <ReanimatedSwipeable
      testID="swipe-to-remove"
      rightThreshold={96}
      overshootRight={false}
      onSwipeableOpen={() => onRemove()}
      childrenContainerStyle={{ backgroundColor: palette.surface }}
      renderRightActions={() => (
        <View
          aria-hidden
          style={[styles.action, { backgroundColor: palette.danger }]}
        >
          <AppText variant="label" color="onAccent">
            Remove
          </AppText>
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.lg,
  },
});
