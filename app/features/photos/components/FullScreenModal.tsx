import type { ReactElement, ReactNode } from 'react';
import { Modal, StatusBar, StyleSheet, TextInput, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@app/components/AppText';
import { TextInputContext } from '@app/components/AppTextInput';
import { HeaderButton } from '@app/components/HeaderButton';
import {
  COMPACT_FONT_SCALE,
  PALETTES,
  SIZES,
  SPACING,
} from '@app/theme/tokens';
import { ThemeContext } from '@app/theme/usePalette';

interface FullScreenModalProps {
  title: string;
  closeLabel: string;
  /** Also called by the Android back button. */
  onClose: () => void;
  headerRight?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/**
 * The frame of the camera and the viewer, dark in both themes. A `Modal` is a
 * separate native root, so it needs its own gesture handler and safe area, and
 * no sheet text input.
 */
export function FullScreenModal({
  title,
  closeLabel,
  onClose,
  headerRight,
  footer,
  children,
}: FullScreenModalProps): ReactElement {
  return (
    <Modal
      aria-label={title}
      animationType="fade"
      backdropColor={PALETTES.dark.background}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <ThemeContext value="dark">
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
              <SafeAreaView style={styles.fill}>
                <View style={styles.header}>
                  <View style={styles.headerStart}>
                    <HeaderButton label={closeLabel} onPress={onClose} />
                  </View>
                  <AppText
                    role="heading"
                    variant="headline"
                    isTabular
                    maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  >
                    {title}
                  </AppText>
                  <View style={styles.headerEnd}>{headerRight}</View>
                </View>
                <View style={styles.fill}>{children}</View>
                <View style={styles.footer}>
                  <TextInputContext value={{ Input: TextInput }}>
                    {footer}
                  </TextInputContext>
                </View>
              </SafeAreaView>
            </KeyboardAvoidingView>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: PALETTES.dark.background },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  headerStart: { flex: 1, alignItems: 'flex-start' },
  headerEnd: { flex: 1, alignItems: 'flex-end' },
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.contentWidth,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
