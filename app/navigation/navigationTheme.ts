import { Platform } from 'react-native';
import type { Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { FONTS, PALETTES, TYPOGRAPHY } from '@app/theme/tokens';
import type { ThemeName } from '@app/theme/usePalette';

// Each weight is its own font family, so `fontWeight` stays normal.
const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
  bold: { fontFamily: FONTS.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
};

export function createNavigationTheme(themeName: ThemeName): Theme {
  const palette = PALETTES[themeName];
  return {
    dark: themeName === 'dark',
    fonts: NAVIGATION_FONTS,
    colors: {
      primary: palette.accent,
      background: palette.background,
      card: palette.background,
      text: palette.textPrimary,
      border: palette.separator,
      notification: palette.danger,
    },
  };
}

export function createHeaderOptions({
  theme,
}: {
  theme: Theme;
}): NativeStackNavigationOptions {
  return {
    title: '',
    headerShadowVisible: false,
    headerTintColor: theme.colors.primary,
    headerBackButtonDisplayMode: 'minimal',
    headerTitleStyle: {
      color: theme.colors.text,
      fontFamily: FONTS.semibold,
      fontSize: TYPOGRAPHY.headline.fontSize,
    },
  };
}

/** A tab's first screen has a large title on iOS and a bold one on Android. */
export function createTabRootOptions({
  theme,
}: {
  theme: Theme;
}): NativeStackNavigationOptions {
  const titleStyle = { color: theme.colors.text, fontFamily: FONTS.bold };
  return Platform.OS === 'ios'
    ? {
        // Before iOS 26 the collapsed header has no background of its own; from
        // iOS 26 a background hides the large title.
        headerStyle:
          parseInt(String(Platform.Version), 10) < 26
            ? { backgroundColor: theme.colors.card }
            : undefined,
        headerLargeTitleEnabled: true,
        headerLargeTitleShadowVisible: false,
        headerLargeTitleStyle: titleStyle,
      }
    : { headerTitleStyle: { ...titleStyle, fontSize: 28 } };
}

export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'modal',
  headerTitleAlign: 'center',
  headerBackVisible: false,
};

export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  headerShown: false,
  contentStyle: { backgroundColor: 'transparent' },
};
