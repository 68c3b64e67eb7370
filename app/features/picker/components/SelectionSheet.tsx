import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import BottomSheet from '@gorhom/bottom-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '@app/components/Button';
import { SheetBackground, SheetHandle } from '@app/components/SheetSurface';
import { useBottomInset } from '@app/hooks/useBottomInset';
import { useFormatter } from '@app/hooks/useFormatter';
import { SIZES, SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

import type { EventSelection } from '../hooks/useEventSelection';
import { SelectionReview } from './SelectionReview';

interface SelectionSheetProps {
  selection: EventSelection;
  /** The screen behind the sheet. It ends where the collapsed sheet begins. */
  children: ReactNode;
}

/** The handle and one line of buttons. A covered screen measures 0, which is not a valid snap point. */
const MIN_BAR_HEIGHT = 83;

/** A bar with the Add button, which expands to the selected items. */
export function SelectionSheet({
  selection,
  children,
}: SelectionSheetProps): ReactElement {
  const palette = usePalette();
  const bottomInset = useBottomInset();
  const { formatCount } = useFormatter();
  const [barHeight, setBarHeight] = useState(MIN_BAR_HEIGHT);
  const [isExpanded, setIsExpanded] = useState(false);
  const sheetRef = useRef<BottomSheet>(null);
  const itemCount = selection.entries.length;

  function moveSheet(shouldExpand: boolean): void {
    Keyboard.dismiss();
    setIsExpanded(shouldExpand);
    sheetRef.current?.snapToIndex(shouldExpand ? 1 : 0);
  }

  function clearSelection(): void {
    selection.clearEntries();
    moveSheet(false);
  }

  function submitSelection(): void {
    // The expanded sheet would cover the message of a failed write.
    moveSheet(false);
    selection.submitEntries();
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <View
        aria-hidden={isExpanded}
        style={[styles.screen, { marginBottom: barHeight }]}
      >
        {children}
      </View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={[barHeight + bottomInset, '100%']}
        enableDynamicSizing={false}
        enableContentPanningGesture={isExpanded || itemCount > 0}
        animateOnMount={false}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        backgroundStyle={{ backgroundColor: palette.surface }}
        handleComponent={null}
        onChange={index => setIsExpanded(index > 0)}
      >
        <View style={styles.column}>
          <View
            onLayout={event =>
              setBarHeight(
                Math.max(MIN_BAR_HEIGHT, event.nativeEvent.layout.height),
              )
            }
          >
            <SheetHandle />
            <View style={styles.actions}>
              {(isExpanded || itemCount > 0) && (
                <Button
                  variant="tinted"
                  label={isExpanded ? 'Hide' : 'Review'}
                  accessibilityLabel={
                    isExpanded ? 'Hide selection' : 'Review selection'
                  }
                  icon={isExpanded ? 'chevron-down' : 'chevron-up'}
                  onPress={() => moveSheet(!isExpanded)}
                  style={styles.toggle}
                />
              )}
              <Button
                label={
                  itemCount > 0
                    ? `Add ${formatCount(itemCount, 'item')}`
                    : 'Select items to add'
                }
                isDisabled={itemCount === 0}
                onPress={submitSelection}
                style={styles.add}
              />
            </View>
          </View>
          {isExpanded && (
            <SelectionReview selection={selection} onClear={clearSelection} />
          )}
        </View>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  screen: { flex: 1 },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.contentWidth,
  },
  actions: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  toggle: { maxWidth: '55%', gap: SPACING.xs, paddingLeft: SPACING.md },
  add: { flex: 1 },
});
