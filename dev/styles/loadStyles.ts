import './global.css';

import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { loadAsync } from 'expo-font';

import { FONTS, type Palette, PALETTES } from '@app/theme/tokens';

import interBold from '../../assets/fonts/Inter-Bold.ttf';
import interMedium from '../../assets/fonts/Inter-Medium.ttf';
import interRegular from '../../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../../assets/fonts/Inter-SemiBold.ttf';

/** Loads the fonts and exposes each color token as a CSS custom property. */
export async function loadStyles(): Promise<void> {
  const { light, dark } = PALETTES;
  for (const name of Object.keys(light) as (keyof Palette)[]) {
    document.documentElement.style.setProperty(
      `--${name}`,
      `light-dark(${light[name]}, ${dark[name]})`,
    );
  }
  await loadAsync({
    [FONTS.regular]: interRegular,
    [FONTS.medium]: interMedium,
    [FONTS.semibold]: interSemiBold,
    [FONTS.bold]: interBold,
    MaterialDesignIcons: iconFont,
  });
}
