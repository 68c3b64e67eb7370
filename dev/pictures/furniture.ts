import { drawGarland, drawPampas } from './ornaments';
import {
  COLORS,
  cycleColor,
  drawRectangle,
  drawStudio,
  fillPath,
  getCirclePoint,
  mirrorShape,
  positionShape,
  repeatShape,
  strokePath,
} from './shapes';

const { brass, cream, gold, rattan, timber } = COLORS;

/** The origin is the middle of the chair's base. */
const GOLD_CHAIR =
  mirrorShape(strokePath('M34 -90L36 -12', brass, 6)) +
  strokePath('M-35 -44H35', brass, 4) +
  mirrorShape(
    strokePath('M42 -220L37 -100M46 -88L50 -2', gold, 7.5) +
      strokePath('M8 -184V-124M23 -184V-124M14 -206V-186', gold, 4) +
      strokePath('M37 -168H44M36 -146H43M44 -68H51M45 -18H52', brass, 2.5),
  ) +
  strokePath(
    'M-41 -204Q0 -214 41 -204M-40 -184H40M-38 -124H38M-47 -54H47M-48 -32H48',
    gold,
    5.5,
  ) +
  drawRectangle([-51, -92, 102, 10], gold, 4) +
  fillPath(
    'M-38 -110H38Q54 -104 54 -94Q54 -89 46 -89H-46Q-54 -89 -54 -94Q-54 -104 -38 -110Z',
    '#FFFFFF',
  );

function drawSofaBack(): string {
  return repeatShape(7, index => {
    // The outer channels come first, so the middle one overlaps them.
    const distance = 3 - Math.floor(index / 2);
    const side = index % 2 === 0 ? -1 : 1;
    return positionShape(
      [distance * side * 27, 56],
      drawRectangle(
        [-20, distance * 9 - 128, 40, 128 - distance * 9],
        cycleColor(['#EBA9A8', '#E29A9C'], distance),
        20,
      ),
      { degrees: distance * side * 6 },
    );
  });
}

export const FURNITURE_PICTURES = {
  goldChair: (): string =>
    drawStudio('#F1E6CF', 160) +
    positionShape([0, 112], GOLD_CHAIR) +
    drawGarland(2, index => [42, -84 + index * 18]),

  sofa: (): string =>
    drawStudio('#D8E2DC', 300) +
    mirrorShape(strokePath('M100 84L108 110', gold, 6)) +
    drawSofaBack() +
    positionShape([-70, 12], drawRectangle([-25, -25, 50, 50], cream, 11), {
      degrees: -14,
    }) +
    positionShape(
      [72, 14],
      drawRectangle([-23, -23, 46, 46], COLORS.butter, 11),
      { degrees: 12 },
    ) +
    drawRectangle([-122, 56, 244, 32], '#D4868C', 12) +
    drawRectangle([-112, 34, 224, 32], COLORS.blush, 15) +
    mirrorShape(drawRectangle([106, 8, 30, 78], '#E29A9C', 15)),

  peacockChair: (): string =>
    drawStudio('#EFD9CE', 190) +
    drawPampas([104, 110], 1) +
    fillPath('M-44 40C-150 -50 -70 -116 0 -116S150 -50 44 40Z', '#EFD5AB') +
    repeatShape(19, index => {
      const [x, y] = getCirclePoint([0, -34], 82, index * 12 - 108);
      return strokePath(`M0 36L${x} ${y}`, rattan, 2.2);
    }) +
    strokePath('M-44 40C-150 -50 -70 -116 0 -116S150 -50 44 40', timber, 7) +
    strokePath(
      'M-36 36C-120 -44 -58 -98 0 -98S120 -44 36 36M-22 34C-70 -26 -34 -60 0 -60S70 -26 22 34',
      '#C79A62',
      4,
    ) +
    fillPath('M-48 48H48Q20 80 48 110H-48Q-20 80 -48 48Z', rattan) +
    repeatShape(5, index =>
      mirrorShape(
        strokePath(
          `M${index * 14 - 40} 52L${index * 14 - 16} 108`,
          timber,
          1.5,
        ),
      ),
    ) +
    strokePath('M-48 110H48M-33 80H33', timber, 6) +
    mirrorShape(strokePath('M70 8Q60 18 52 48', timber, 8)) +
    drawRectangle([-54, 32, 108, 20], '#FFFFFF', 10),
};
