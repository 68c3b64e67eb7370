import { drawGarland, drawLeaf, drawRose } from './ornaments';
import {
  COLORS,
  drawCircle,
  drawGlow,
  drawRectangle,
  drawScriptText,
  drawStudio,
  fillPath,
  mirrorShape,
  type Point,
  positionShape,
  repeatShape,
  strokePath,
} from './shapes';

const HEART = 'M0 92C-150 -6 -70 -132 0 -44C70 -132 150 -6 0 92Z';

const MARQUEE_PATHS = [
  'M-132 8a32 32 0 0 1 64 0V66a32 32 0 0 1 -64 0Z',
  'M-28 98V-24L34 98V-24',
  'M130 -24H76V98H130M76 37H120',
];

function drawMarqueeLetter(path: string): string {
  const drawBulbs = (color: string, width: number): string =>
    `<g stroke-dasharray="0 20.3">${strokePath(path, color, width)}</g>`;
  return (
    positionShape([4, 2], strokePath(path, '#C9B9D6', 28)) +
    strokePath(path, '#FFFFFF', 28) +
    drawGlow(drawBulbs('#FFD36B', 16), 3) +
    drawBulbs('#F2B233', 9) +
    drawBulbs('#FFF6D8', 5)
  );
}

function drawSprig(point: Point, degrees: number): string {
  const leaves = repeatShape(4, index =>
    mirrorShape(drawLeaf([0, index * -11], 42 + index, 0.5)),
  );
  return positionShape(point, leaves, { degrees });
}

export const SIGN_PICTURES = {
  neonHeart: (): string =>
    drawRectangle([-240, -180, 480, 360], '#2B2542') +
    mirrorShape(strokePath('M44 -180V-72', '#5A5278', 1.5)) +
    drawGlow(fillPath(HEART, '#FF5FAE', 0.35), 36) +
    drawGlow(strokePath(HEART, '#FF5FAE', 16), 9) +
    strokePath(HEART, '#FF8FC8', 9) +
    strokePath(HEART, '#FFF0F8', 3.5),

  welcomeSign: (): string =>
    drawStudio('#DDE6E8', 170) +
    strokePath('M0 -116V100', '#96683F', 6) +
    mirrorShape(strokePath('M4 -116L60 110', COLORS.timber, 7)) +
    fillPath('M-64 56V-36a64 64 0 0 1 128 0V56Z', '#FFFFFF') +
    strokePath('M-56 48V-36a56 56 0 0 1 112 0V48Z', COLORS.gold, 1.2) +
    positionShape([0, -10], drawScriptText('Welcome', 21, COLORS.ink)) +
    strokePath('M-30 8H30M-18 20H18', '#C9C2CF', 2.5) +
    drawRectangle([-74, 54, 148, 8], COLORS.timber, 3) +
    drawGarland(3, index => [-56 + index * 15, -62 - index * 14]),

  marqueeLetters: (): string =>
    drawStudio('#DDD3EC', 320) + MARQUEE_PATHS.map(drawMarqueeLetter).join(''),

  chalkboard: (): string =>
    drawStudio('#EFE3CF', 190) +
    mirrorShape(strokePath('M50 -100L56 102', '#96683F', 8)) +
    fillPath('M-56 -102H56L70 72H-70Z', '#3F4A48') +
    strokePath('M-74 110L-56 -102H56L74 110M-70 72H70', COLORS.timber, 10) +
    positionShape([0, -36], drawScriptText('Café', 36, COLORS.cream)) +
    strokePath(
      'M-20 4H18V18a19 19 0 0 1 -38 0ZM18 9a8 8 0 1 1 0 16M-28 44H28M-8 -4q-5 -6 0 -12M6 -4q-5 -6 0 -12',
      COLORS.cream,
      2.5,
    ),

  logo: (): string =>
    drawRectangle([-240, -240, 480, 480], '#FFFFFF') +
    drawCircle([0, 0], 172, '#FBE9E6') +
    strokePath(
      'M-70 104V-30a70 70 0 0 1 140 0V104M-100 104H100',
      COLORS.berry,
      11,
    ) +
    strokePath('M-48 104V-30a48 48 0 0 1 96 0V104', COLORS.rose, 4) +
    strokePath('M0 102V20', COLORS.leaf, 5) +
    mirrorShape(drawLeaf([0, 84], 46, 1.3)) +
    mirrorShape(drawSprig([96, 84], 20)) +
    drawRose([0, 4], 31, COLORS.rose),
};
