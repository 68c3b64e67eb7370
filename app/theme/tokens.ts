import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F2F2F6',
  surface: '#FFFFFF',
  fill: '#E6E6EC',
  separator: '#DCDCE1',
  textPrimary: '#111114',
  textSecondary: '#66666D',
  accent: '#4B45D1',
  onAccent: '#FFFFFF',
  /** The accent on a `textPrimary` background. */
  inverseAccent: '#A5A1FF',
  success: '#17703C',
  warning: '#8A5400',
  danger: '#BE2620',
  missing: '#A3217F',
  info: '#0A6A7C',
  /** Background of a control on a `surface`. */
  control: '#F2F2F6',
  /** The selected segment, above `fill`. */
  raised: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorName, string>;

const DARK_COLORS: Palette = {
  background: '#000000',
  surface: '#1C1C1E',
  fill: '#2C2C2F',
  separator: '#38383B',
  textPrimary: '#FFFFFF',
  textSecondary: '#A0A0A8',
  accent: '#A5A1FF',
  onAccent: '#14123D',
  inverseAccent: '#4B45D1',
  success: '#5BD68A',
  warning: '#FFBD52',
  danger: '#FF8A80',
  missing: '#F590D8',
  info: '#62D0E3',
  control: '#2C2C2F',
  raised: '#505055',
};

export const PALETTES = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** A color that carries meaning and has a tinted background. */
export type Tone =
  | 'accent'
  | 'success'
  | 'warning'
  | 'danger'
  | 'missing'
  | 'info'
  | 'textSecondary';

const TINT_OPACITY = 0.12;

/** Returns `tone` at 12% over `surface`, as an opaque hex color. */
export function getTint(palette: Palette, tone: Tone): string {
  const channels = [1, 3, 5].map(offset => {
    const readChannel = (color: string): number =>
      parseInt(color.slice(offset, offset + 2), 16);
    const channel =
      readChannel(palette[tone]) * TINT_OPACITY +
      readChannel(palette.surface) * (1 - TINT_OPACITY);
    return Math.round(channel).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { small: 8, control: 10, card: 14, sheet: 22, pill: 999 };

export const SIZES = {
  touchTarget: 44,
  rowHeight: 52,
  thumbnail: 48,
  /** Upper bound of the content column on tablets. */
  contentWidth: 720,
};

/** Each name is both the font's file name (Android) and PostScript name (iOS). */
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TYPOGRAPHY = {
  largeTitle: {
    fontFamily: FONTS.bold,
    fontSize: 34,
    lineHeight: 41,
    letterSpacing: -0.8,
  },
  title: {
    fontFamily: FONTS.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  section: {
    fontFamily: FONTS.bold,
    fontSize: 20,
    lineHeight: 25,
    letterSpacing: -0.35,
  },
  headline: {
    fontFamily: FONTS.semibold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.25,
  },
  body: {
    fontFamily: FONTS.regular,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.25,
  },
  rowTitle: {
    fontFamily: FONTS.semibold,
    fontSize: 16,
    lineHeight: 21,
    letterSpacing: -0.2,
  },
  callout: {
    fontFamily: FONTS.regular,
    fontSize: 15,
    lineHeight: 21,
    letterSpacing: -0.15,
  },
  label: {
    fontFamily: FONTS.semibold,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.15,
  },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** Caps text scaling in controls whose width is fixed. */
export const COMPACT_FONT_SCALE = 1.4;
