import { CAKE_STAND, drawPlinth, LANTERN } from './props';
import {
  COLORS,
  drawCircle,
  drawGlow,
  drawRectangle,
  drawStudio,
  fillPath,
  type Point,
  positionShape,
  repeatShape,
  strokePath,
} from './shapes';

const WALL_COLOR = '#C9C4BF';
const EMPTY_SLOT_INDEXES = [3, 6];

function drawStain(point: Point, scale: number): string {
  const stain = fillPath(
    'M-26 -8Q-20 -30 2 -22Q26 -30 26 -6Q38 14 12 20Q-4 34 -16 16Q-38 12 -26 -8Z',
    '#8E3A5B',
    0.6,
  );
  return positionShape(
    point,
    drawGlow(stain, 1) + drawCircle([38, 24], 4, '#8E3A5B99'),
    { scale, degrees: point[0] },
  );
}

function drawCrateSlot(index: number): string {
  const lanternTop =
    drawRectangle([-24, -24, 48, 48], COLORS.gold, 3) +
    strokePath('M-22 -22L22 22M22 -22L-22 22', COLORS.brass, 2) +
    drawCircle([0, 0], 9, COLORS.butter);
  return positionShape(
    [(index % 5) * 68 - 136, Math.floor(index / 5) * 76 - 38],
    drawRectangle([-31, -35, 62, 70], '#5E4630', 3) +
      (EMPTY_SLOT_INDEXES.includes(index) ? '' : lanternTop),
  );
}

export const EVIDENCE_PICTURES = {
  crackedPlinth: (): string =>
    drawStudio(WALL_COLOR) +
    positionShape([0, 420], drawPlinth(160), { scale: 3 }) +
    fillPath('M14 -38L44 -50L78 -44L66 -14L44 -2L30 -20Z', '#B79B78') +
    strokePath(
      'M44 -2L34 28L50 52L38 92M34 28L12 44M14 -38L-6 -56L-30 -60',
      '#6B5B4B',
      2.5,
    ),

  chippedCakeStand: (): string =>
    drawStudio('#B9C4C2', 190) +
    positionShape([0, 112], CAKE_STAND, { scale: 1.8 }) +
    fillPath('M40 -8H100L90 18L72 38L58 14Z', '#C3CCCA') +
    strokePath('M58 14L38 20L28 12', '#8D8794', 1.5) +
    fillPath('M104 112L122 88L150 104L136 118Z', '#FFFFFF'),

  stainedNapkin: (): string =>
    drawRectangle([-240, -180, 480, 360], '#D9C3A5') +
    repeatShape(5, index =>
      strokePath(`M-240 ${index * 80 - 160}H240`, '#C4AA87', 2),
    ) +
    positionShape(
      [0, 0],
      drawRectangle([-120, -120, 240, 240], COLORS.sage, 5) +
        strokePath(
          'M-110 -110H110V110H-110ZM0 -120V120M-120 0H120',
          '#86A584',
          1.5,
        ) +
        drawStain([26, -22], 1.5) +
        drawStain([-52, 48], 0.7),
      { degrees: -9 },
    ),

  brokenLantern: (): string =>
    drawStudio('#A9B0AE') +
    positionShape([0, 160], LANTERN, { scale: 2.1 }) +
    fillPath('M14 -52L34 -66L44 -40L50 -10L26 -22L8 -18Z', '#5F6664', 0.7) +
    strokePath(
      'M14 -52L-20 -74M8 -18L-34 4L-48 44M26 -22L34 40L22 96M14 -40L-48 -36',
      '#6B706E',
      1.6,
    ),

  incompleteCrate: (): string =>
    drawRectangle([-240, -180, 480, 360], WALL_COLOR) +
    positionShape(
      [0, 0],
      drawRectangle([-180, -86, 360, 172], COLORS.timber, 8) +
        repeatShape(10, drawCrateSlot),
      { degrees: -4, scale: 0.95 },
    ),
};
