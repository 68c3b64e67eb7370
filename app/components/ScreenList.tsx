import type { ReactElement, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomInset } from '@app/hooks/useBottomInset';
import { SPACING } from '@app/theme/tokens';

// Leaves room to scroll the last row clear of a toast.
const END_PADDING = 72;
/** How far past the viewport rows are mounted, in points. */
const DRAW_DISTANCE = 250;
const NO_POSITION_MAINTENANCE = { disabled: true };

function ListScrollView(props: ScrollViewProps): ReactElement {
  // The default mode scrolls a short list under an iOS large title when the keyboard closes.
  return (
    <KeyboardAwareScrollView
      mode="layout"
      bottomOffset={SPACING.xxl}
      {...props}
    />
  );
}

/** A virtualized list with the page's margins. Rows are recycled, so they keep no state. */
export function ScreenList<Row>({
  contentContainerStyle,
  ...props
}: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <FlashList
      renderScrollComponent={ListScrollView}
      contentInsetAdjustmentBehavior="automatic"
      keyboardShouldPersistTaps="handled"
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      // The default would scroll the list when a filter inserts rows at the top.
      maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
      {...props}
      contentContainerStyle={[
        {
          paddingHorizontal: SPACING.lg,
          paddingBottom: bottomInset + END_PADDING,
        },
        contentContainerStyle,
      ]}
    />
  );
}
