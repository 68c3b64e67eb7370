import { type ReactElement, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '@app/hooks/useGoBack';
import { useScrollToFocusedInput } from '@app/hooks/useScrollToFocusedInput';
import { useServices } from '@app/services/ServicesContext';
import { SIZES, SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

import { AppText } from './AppText';
import { TextInputContext } from './AppTextInput';
import type { EditorLayoutProps } from './EditorScreen';
import { HeaderButton } from './HeaderButton';
import { SheetBackground, SheetHandle } from './SheetSurface';
import { WriteFailureNotice } from './WriteFailureNotice';

interface SheetScreenProps extends Omit<EditorLayoutProps, 'onSave'> {
  /** Without it the sheet is read-only, and Cancel reads "Done". */
  onSave?: () => void;
  saveLabel?: string;
  /** Disables dragging to close, which would bypass the discard confirmation. */
  isDirty: boolean;
}

/**
 * A short form in a bottom sheet. It is a transparent route, so the Android
 * back button and `useEditor` work as they do in a modal editor.
 */
export function SheetScreen({
  title,
  onSave,
  saveLabel = 'Save',
  isSaveDisabled,
  isDirty,
  children,
}: SheetScreenProps): ReactElement {
  const closeSheet = useGoBack();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { SheetTextInput } = useServices().components;
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  useScrollToFocusedInput(scrollRef, contentRef);

  return (
    <GestureHandlerRootView style={styles.backdrop}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={closeSheet}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.column}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + SPACING.xl}
          enablePanDownToClose={!isDirty}
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          onClose={closeSheet}
        >
          <BottomSheetScrollView
            ref={scrollRef}
            stickyHeaderIndices={[0]}
            keyboardShouldPersistTaps="handled"
          >
            <View
              style={[
                styles.stickyHeader,
                { backgroundColor: palette.background },
              ]}
            >
              <View style={styles.header}>
                <View style={styles.headerStart}>
                  <HeaderButton
                    label={onSave ? 'Cancel' : 'Done'}
                    onPress={closeSheet}
                  />
                </View>
                <AppText
                  role="heading"
                  variant="headline"
                  numberOfLines={2}
                  style={styles.title}
                >
                  {title}
                </AppText>
                <View style={styles.headerEnd}>
                  {onSave && (
                    <HeaderButton
                      isPrimary
                      label={saveLabel}
                      isDisabled={isSaveDisabled}
                      onPress={onSave}
                    />
                  )}
                </View>
              </View>
              <View style={styles.notice}>
                <WriteFailureNotice />
              </View>
            </View>
            <View
              ref={contentRef}
              collapsable={false}
              style={[
                styles.content,
                { paddingBottom: insets.bottom + SPACING.xl },
              ]}
            >
              <TextInputContext value={{ Input: SheetTextInput }}>
                {children}
              </TextInputContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.45)',
  },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: SIZES.contentWidth,
    pointerEvents: 'box-none',
  },
  stickyHeader: { marginHorizontal: SPACING.xs },
  notice: { marginHorizontal: -SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  headerStart: { minWidth: 80, alignItems: 'flex-start' },
  headerEnd: { minWidth: 80, alignItems: 'flex-end' },
  title: { flex: 1, textAlign: 'center' },
  content: { paddingHorizontal: SPACING.lg },
});
