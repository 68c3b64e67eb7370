import { drawGarland, drawPampas, drawRose, drawSparkle } from './ornaments';
import {
  COLORS,
  cycleColor,
  drawCircle,
  drawGlow,
  drawRectangle,
  drawStudio,
  fillPath,
  FLOOR_Y,
  mirrorShape,
  type Point,
  positionShape,
  repeatShape,
  strokePath,
} from './shapes';

// The origin of each of these shapes is the middle of its base.

export function drawPlinth(height: number): string {
  return (
    fillPath(`M-36 ${-height}V-4a36 8 0 0 0 72 0V${-height}Z`, '#FFFFFF') +
    repeatShape(7, index =>
      strokePath(`M${index * 9.5 - 28.5} ${12 - height}V-4`, '#E4E6EE', 2),
    ) +
    fillPath(`M20 ${-height}V2.6Q32 1 36 -4V${-height}Z`, COLORS.ink, 0.06) +
    `<ellipse cy="${-height}" rx="36" ry="8" fill="#F1F2F7"/>`
  );
}

export const LANTERN =
  fillPath('M-36 -8V-116H36V-8Z', '#FFF6DC', 0.75) +
  drawGlow(drawCircle([0, -70], 22, '#FFD36B'), 9) +
  drawRectangle([-13, -58, 26, 50], '#FFFFFF', 3) +
  fillPath('M0 -82Q12 -64 0 -60Q-12 -64 0 -82Z', '#F2A33A') +
  strokePath('M-36 -8V-116H36V-8M0 -150a13 13 0 1 1 .1 0', COLORS.brass, 4.5) +
  strokePath('M-25 -8V-116M25 -8V-116', COLORS.gold, 1.5) +
  fillPath('M-44 -114L-12 -148H12L44 -114Z', COLORS.gold) +
  fillPath('M16 -114L4 -148H12L44 -114Z', COLORS.brass, 0.6) +
  drawRectangle([-43, -10, 86, 10], COLORS.gold, 3);

export const CAKE_STAND =
  fillPath('M-44 0Q-10 -10 -9 -52H9Q10 -10 44 0Z', '#F4F1F6') +
  repeatShape(11, index => drawCircle([index * 17.6 - 88, -53], 9, '#FFFFFF')) +
  drawRectangle([-98, -64, 196, 11], '#FFFFFF', 4) +
  strokePath('M-96 -63H96', COLORS.gold, 2.5);

function drawCakeTier(y: number, width: number): string {
  const dripCount = width / 16;
  return (
    drawRectangle([-width / 2, y, width, 58], COLORS.blush, 6) +
    repeatShape(dripCount, index =>
      drawRectangle(
        [index * 16 - width / 2, y, 16, 20 + ((index * 7) % 3) * 7],
        COLORS.cream,
        8,
      ),
    ) +
    drawRectangle([-width / 2, y, width, 12], COLORS.cream, 5)
  );
}

function drawVase(color: string): string {
  return (
    fillPath(
      'M-11 -92H11Q9 -68 26 -54Q48 -26 22 0H-22Q-48 -26 -26 -54Q-9 -68 -11 -92Z',
      color,
    ) + strokePath('M-24 -40Q-30 -26 -20 -12', '#FFFFFF70', 4)
  );
}

function drawDiscoBall(point: Point, scale: number): string {
  const colors = [
    '#FFFFFF',
    '#C9CCDD',
    '#A9AECB',
    '#E6E8F2',
    '#F3D4E6',
    '#8F95B8',
  ];
  const getCorner = (row: number, column: number): string => {
    const latitude = (row / 10) * Math.PI;
    const longitude = (column / 10) * Math.PI;
    return `${-60 * Math.sin(latitude) * Math.cos(longitude)} ${-60 * Math.cos(latitude)}`;
  };
  const tiles = repeatShape(100, index => {
    const [row, column] = [Math.floor(index / 10), index % 10];
    const path = `M${getCorner(row, column)}L${getCorner(row, column + 1)}L${getCorner(row + 1, column + 1)}L${getCorner(row + 1, column)}Z`;
    return (
      fillPath(path, cycleColor(colors, (index * index + row * 5) % 13)) +
      strokePath(path, '#6F7499', 0.6)
    );
  });
  return positionShape(point, strokePath('M0 -500V-58', '#8F95B8', 2) + tiles, {
    scale,
  });
}

export const PROP_PICTURES = {
  plinths: (): string =>
    drawStudio('#CFD9EA', 270) +
    positionShape([0, FLOOR_Y - 4], drawPlinth(184)) +
    positionShape([-78, FLOOR_Y], drawPlinth(96)) +
    positionShape([78, FLOOR_Y], drawPlinth(138)) +
    drawGarland(2, index => [index * 18 - 9, -90]),

  lanterns: (): string =>
    drawStudio('#D6DED6', 260) +
    positionShape([-36, FLOOR_Y], LANTERN, { scale: 1.25 }) +
    positionShape([68, FLOOR_Y], LANTERN, { scale: 0.85 }) +
    drawGarland(2, index => [-100 + index * 20, 94 + index * 8]),

  pampasVases: (): string =>
    drawStudio('#E5CDBF', 220) +
    drawPampas([-34, 26], 1.25) +
    positionShape([-34, FLOOR_Y], drawVase('#C4795E')) +
    drawPampas([62, 56], 0.75) +
    positionShape([62, FLOOR_Y], drawVase('#FFFFFF'), { scale: 0.66 }),

  cakeStand: (): string =>
    drawStudio('#D3E5E2', 150) +
    drawCakeTier(-10, 144) +
    drawCakeTier(-68, 96) +
    positionShape([0, FLOOR_Y], CAKE_STAND) +
    drawGarland(2, index => [index * 20 - 16, -78]) +
    drawRose([56, -14], 13, COLORS.rose),

  discoBalls: (): string =>
    drawRectangle([-240, -180, 480, 360], '#4A4178') +
    drawGlow(drawCircle([0, 0], 110, '#9A7FD0'), 36) +
    drawDiscoBall([104, -52], 0.62) +
    drawDiscoBall([-112, -66], 0.45) +
    drawDiscoBall([-6, 22], 1.4) +
    drawSparkle([-52, -24], 2.2) +
    mirrorShape(drawSparkle([122, 66], 1) + drawSparkle([176, -10], 0.6)),
};
