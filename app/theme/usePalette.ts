import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { type Palette, PALETTES } from './tokens';

type ThemeName = keyof typeof PALETTES;

/** Overrides the system theme for a subtree. */
export const ThemeOverrideContext = createContext<ThemeName | undefined>(
  undefined,
);

export function useThemeName(): ThemeName {
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return use(ThemeOverrideContext) ?? systemThemeName;
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}
