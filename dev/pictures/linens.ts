import { drawGarland, drawLeaf, drawPennants } from './ornaments';
import {
  COLORS,
  cycleColor,
  drawRectangle,
  drawStudio,
  fillPath,
  mirrorShape,
  repeatShape,
  strokePath,
} from './shapes';

function drawFoldedNapkin(index: number): string {
  const x = -98 + ((index * 7) % 3) * 5;
  const y = 84 - index * 27;
  return (
    drawRectangle(
      [x, y, 186, 28],
      cycleColor(['#7FA07F', COLORS.sage], index),
      13,
    ) + strokePath(`M${x + 22} ${y + 14}H${x + 184}`, '#5F846255', 1.8)
  );
}

const CANDLE =
  strokePath('M56 -22V-44M48 -20H64', COLORS.gold, 4) +
  strokePath('M56 -46V-84', COLORS.rose, 5) +
  fillPath('M56 -104Q64 -92 56 -89Q48 -92 56 -104Z', '#F2A33A');

export const LINEN_PICTURES = {
  napkins: (): string =>
    drawStudio('#E6EDDF', 240) +
    repeatShape(6, drawFoldedNapkin) +
    drawRectangle([-10, -52, 20, 164], COLORS.cream) +
    drawLeaf([0, -54], 62, 1.7) +
    drawLeaf([0, -54], -28, 1.5) +
    mirrorShape(
      strokePath('M0 -54C20 -100 66 -66 0 -54L30 -18', COLORS.cream, 7),
    ),

  tablecloth: (): string =>
    drawStudio('#E2D3D6', 290) +
    fillPath(
      'M-108 -16L-124 104Q-104 118 -82 110Q-60 122 -40 114Q0 126 40 114Q60 122 82 110Q104 118 124 104L108 -16Z',
      COLORS.cream,
    ) +
    mirrorShape(
      fillPath('M76 4L90 112L78 111ZM36 8L46 116L34 115Z', '#E7DAC6'),
    ) +
    '<ellipse cy="-16" rx="108" ry="22" fill="#FFFFFF"/>' +
    mirrorShape(CANDLE) +
    fillPath('M-16 -44H16L10 -14H-10Z', COLORS.gold) +
    drawGarland(3, index => [index * 15 - 15, -58 - (index % 2) * 6]),

  bunting: (): string =>
    drawRectangle([-240, -180, 480, 360], '#E3EDF3') +
    drawPennants([-20, -92], 540) +
    drawPennants([30, -14], 560, 2) +
    drawPennants([-10, 66], 540, 4),
};
