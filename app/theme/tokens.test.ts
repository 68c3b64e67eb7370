import { getTint, PALETTES } from './tokens';

const MINIMUM_CONTRAST = 4.5;
const TONES = [
  'accent',
  'success',
  'warning',
  'danger',
  'missing',
  'info',
  'textSecondary',
];

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))(
  'in the %s palette',
  (_name, palette) => {
    test.each(['textPrimary', ...TONES])(
      '%s is readable on every background',
      color => {
        const contrasts = ['background', 'surface', 'fill', 'control'].map(
          background => getContrast(palette[color], palette[background]),
        );

        expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
      },
    );

    test.each(TONES)('%s is readable on its own tint', tone => {
      expect(
        getContrast(palette[tone], getTint(palette, tone)),
      ).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
    });

    test.each([
      ['onAccent', 'accent'],
      ['onAccent', 'danger'],
      ['textPrimary', 'raised'],
      ['surface', 'textPrimary'],
      ['inverseAccent', 'textPrimary'],
    ])('%s is readable on %s', (color, background) => {
      expect(
        getContrast(palette[color], palette[background]),
      ).toBeGreaterThanOrEqual(MINIMUM_CONTRAST);
    });
  },
);
