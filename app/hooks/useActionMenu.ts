import { Keyboard, useWindowDimensions } from 'react-native';
import { useActionSheet } from '@expo/react-native-action-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING, TYPOGRAPHY } from '@app/theme/tokens';
import { usePalette, useThemeName } from '@app/theme/usePalette';

export interface MenuAction {
  label: string;
  onSelect: () => void;
  isDestructive?: boolean;
}

interface ActionMenu {
  title?: string;
  /** `false` entries are omitted, so a caller can write `condition && action`. */
  actions: (MenuAction | false)[];
}

/** Returns a function that opens the platform's action sheet. */
export function useActionMenu(): (menu: ActionMenu) => void {
  const { showActionSheetWithOptions } = useActionSheet();
  const palette = usePalette();
  const themeName = useThemeName();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return menu => {
    const actions = menu.actions.filter(action => action !== false);
    // The Android sheet would open behind the keyboard.
    Keyboard.dismiss();
    showActionSheetWithOptions(
      {
        title: menu.title,
        options: [...actions.map(action => action.label), 'Cancel'],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: actions.flatMap((action, index) =>
          action.isDestructive ? [index] : [],
        ),
        userInterfaceStyle: themeName,
        // The remaining options style the Android sheet.
        showSeparators: true,
        separatorStyle: { backgroundColor: palette.separator },
        destructiveColor: palette.danger,
        textStyle: { ...TYPOGRAPHY.body, color: palette.textPrimary },
        titleTextStyle: { ...TYPOGRAPHY.label, color: palette.textSecondary },
        containerStyle: {
          maxHeight: height - insets.top - SPACING.xl,
          backgroundColor: palette.surface,
          borderTopLeftRadius: RADII.sheet,
          borderTopRightRadius: RADII.sheet,
          paddingTop: SPACING.sm,
          paddingBottom: insets.bottom + SPACING.sm,
        },
      },
      index => actions[index ?? actions.length]?.onSelect(),
    );
  };
}
