import { drawBalloons, drawGarland, drawPampas } from './ornaments';
import {
  COLORS,
  drawRectangle,
  drawStudio,
  fillPath,
  getCirclePoint,
  mirrorShape,
  positionShape,
  strokePath,
} from './shapes';

const ARCH_FRAME =
  strokePath('M-72 108V-30A72 72 0 0 1 72 -30V108', '#FFFFFF', 13) +
  mirrorShape(drawRectangle([54, 105, 36, 8], '#FFFFFF', 3));

const ARCH_FLOWERS =
  drawGarland(8, index => getCirclePoint([0, -30], 72, index * 16 - 100)) +
  drawGarland(3, index => [72, 52 + index * 19]);

export const FLORAL_ARCH = ARCH_FRAME + ARCH_FLOWERS;

const DRAPES = mirrorShape(
  fillPath(
    'M0 -98Q56 -96 68 -36L70 30L76 110H44L62 30Q40 -30 0 -98Z',
    COLORS.blush,
    0.9,
  ) +
    strokePath('M22 -88Q56 -40 65 28L58 106', COLORS.rose, 1.2) +
    strokePath('M60 30H72', COLORS.gold, 4),
);

export const ARCH_PICTURES = {
  whiteArch: (): string => drawStudio('#E6D6C9', 220) + FLORAL_ARCH,

  whiteArchDetail: (): string =>
    drawStudio('#E6D6C9') +
    positionShape([70, 170], FLORAL_ARCH, { scale: 2.5 }),

  drapedArch: (): string => drawStudio('#D5E1D3', 220) + DRAPES + FLORAL_ARCH,

  goldHoop: (): string =>
    drawStudio('#DCE6DA', 190) +
    mirrorShape(strokePath('M40 88L52 110M34 110H72', COLORS.brass, 5)) +
    strokePath('M0 -112A105 105 0 1 0 .1 -112', COLORS.gold, 6) +
    strokePath('M6 -102A95 95 0 1 0 6.1 -102', COLORS.gold, 2) +
    drawGarland(6, index => getCirclePoint([0, -7], 103, 18 + index * 11)) +
    drawGarland(5, index => getCirclePoint([0, -7], 103, 212 + index * 11)),

  hexagonArch: (): string =>
    drawStudio('#F2E2D2', 210) +
    strokePath('M-60 -98H60L118 4L60 106H-60L-118 4Z', COLORS.timber, 13) +
    strokePath('M-52 -84H52L102 4L52 92H-52L-102 4Z', '#96683F', 4) +
    drawPampas([-96, 84], 0.85) +
    drawGarland(4, index => [-104 + index * 14, 70 + index * 10]) +
    drawGarland(5, index => [52 + index * 11, -100 + index * 17]),

  balloonArch: (): string =>
    drawStudio('#D9E4F2', 250) +
    drawBalloons(21, index => {
      if (index < 5) {
        return [-88, 92 - index * 21];
      }
      return index < 17
        ? getCirclePoint([0, -8], 88, (index - 5) * 16 - 88)
        : [88, 16 + (index - 17) * 25];
    }),
};
