import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { useBottomInset } from '@app/hooks/useBottomInset';
import { SIZES, SPACING } from '@app/theme/tokens';
import { usePalette } from '@app/theme/usePalette';

import { ToastView } from './ToastView';
import { WriteFailureNotice } from './WriteFailureNotice';

export interface ScreenLayoutProps {
  title: string;
  /** A modal's Cancel or Done. A pushed screen keeps the native back button. */
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  /** A bar that stays at the bottom, usually with the screen's filled button. */
  footer?: ReactNode;
  /** A `ScreenList` or `ScreenScrollView` first, so that an iOS large title collapses. */
  children: ReactNode;
}

/** The frame of every screen: header, content column, toast and write failure. */
export function Screen({
  title,
  headerLeft,
  headerRight,
  footer,
  children,
}: ScreenLayoutProps): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  const bottomInset = useBottomInset();
  const contentInset = footer ? 0 : bottomInset;

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerLeft: headerLeft ? () => headerLeft : undefined,
      headerRight: headerRight
        ? () => <View style={styles.headerActions}>{headerRight}</View>
        : undefined,
    });
  }, [navigation, title, headerLeft, headerRight]);

  return (
    <View style={styles.screen}>
      <View style={styles.column}>
        <View style={styles.screen}>
          {children}
          <ToastView bottomInset={contentInset} />
        </View>
        <WriteFailureNotice bottomInset={contentInset} />
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              paddingBottom: bottomInset + SPACING.md,
              backgroundColor: palette.surface,
              borderColor: palette.separator,
            },
          ]}
        >
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.contentWidth,
  },
  headerActions: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  footer: {
    alignItems: 'center',
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  footerContent: {
    width: '100%',
    maxWidth: SIZES.contentWidth,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});
