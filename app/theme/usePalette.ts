import { createContext, use } from 'react';

import { type Palette, PALETTES } from './tokens';

export type ThemeName = keyof typeof PALETTES;

/** `App` provides the system's theme. The camera and viewer override it. */
export const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}
