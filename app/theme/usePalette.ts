import { useColorScheme } from 'react-native';

import { type Palette, PALETTES } from './tokens';

export function useThemeName(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}
