import {
  drawBalloons,
  drawLeaf,
  drawRose,
  drawSparkle,
  FLOWER_COLORS,
} from './ornaments';
import {
  COLORS,
  cycleColor,
  drawCircle,
  drawRectangle,
  drawStudio,
  fillPath,
  FLOOR_Y,
  mirrorShape,
  type Point,
  repeatShape,
  strokePath,
} from './shapes';

function drawPanel([x, top]: Point, width: number, color: string): string {
  const radius = width / 2;
  return fillPath(
    `M${x - radius} ${FLOOR_Y}V${top + radius}a${radius} ${radius} 0 0 1 ${width} 0V${FLOOR_Y}Z`,
    color,
  );
}

/** Returns the point at `index` in a square grid centered above the floor. */
function getGridPoint(index: number, columnCount: number): Point {
  const spacing = 196 / (columnCount - 1);
  return [
    (index % columnCount) * spacing - 98,
    Math.floor(index / columnCount) * spacing - 102,
  ];
}

const WALL_FEET = mirrorShape(
  strokePath('M84 100V110M70 110H98', COLORS.brass, 5),
);

export const BACKDROP_PICTURES = {
  blushPanels: (): string =>
    drawStudio('#F7E9DF', 290) +
    drawPanel([-72, -62], 104, '#D98F80') +
    drawPanel([0, -114], 124, COLORS.blush) +
    strokePath('M-50 106V-52a50 50 0 0 1 100 0V106', '#FFFFFF90', 2) +
    drawPanel([78, -26], 92, '#FFFFFF') +
    repeatShape(7, index =>
      strokePath(
        `M${45 + index * 11} 108V${8 - 7 * Math.min(index, 6 - index)}`,
        '#EFE3DA',
        2.5,
      ),
    ) +
    drawBalloons(3, index => [-112 + index * 8, 90 - index * 24]),

  flowerWall: (): string =>
    drawStudio('#E3E9DD', 250) +
    WALL_FEET +
    drawRectangle([-106, -110, 212, 212], COLORS.leaf, 8) +
    repeatShape(64, index =>
      drawLeaf(getGridPoint(index, 8), index * 83, 0.75),
    ) +
    repeatShape(81, index => {
      const [x, y] = getGridPoint(index, 9);
      const variant = (index * index * 7 + index * 3) % 11;
      return drawRose(
        [x + (variant % 5) - 2, y + (variant % 7) - 3],
        11 + (variant % 4),
        cycleColor(FLOWER_COLORS, variant + index),
      );
    }),

  shimmerWall: (): string =>
    drawStudio('#E4DDEE', 250) +
    WALL_FEET +
    drawRectangle([-108, -112, 216, 216], COLORS.brass, 5) +
    repeatShape(169, index =>
      drawCircle(
        getGridPoint(index, 13),
        7.8,
        cycleColor(
          [COLORS.gold, COLORS.butter, '#E3C06E', '#FBEBC0', '#D6B058'],
          (index * index + index * 3) % 17,
        ),
      ),
    ) +
    drawSparkle([-56, -60], 2) +
    drawSparkle([62, -14], 1.5) +
    drawSparkle([-14, 56], 1.2),
};
