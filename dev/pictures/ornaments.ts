import {
  COLORS,
  cycleColor,
  drawCircle,
  fillPath,
  getCirclePoint,
  type Point,
  positionShape,
  repeatShape,
  strokePath,
} from './shapes';

const { berry, blush, butter, cream, leaf, lilac, peach, rose, sage, sky } =
  COLORS;

export const FLOWER_COLORS = [rose, cream, blush, berry, peach];
export const PARTY_COLORS = [rose, butter, sky, sage, lilac, peach];

export function drawLeaf(point: Point, degrees: number, scale = 1): string {
  const shape = fillPath(
    'M0 0Q-10 -15 0 -32Q10 -15 0 0Z',
    Math.round(degrees) % 2 === 0 ? leaf : sage,
  );
  return positionShape(point, shape, { degrees, scale });
}

export function drawRose(point: Point, radius: number, color: string): string {
  const petals = repeatShape(6, index =>
    drawCircle(getCirclePoint([0, 0], 5.4, index * 60), 5.2, color),
  );
  const spiral = strokePath(
    'M0 0a1.6 1.6 0 0 1 2.6 1.2a3.2 3.2 0 0 1 -5.8 .8a4.6 4.6 0 0 1 4.6 -6M6 -2a6.4 6.4 0 0 1 -5 8.6',
    '#8C3B4A40',
    0.9,
  );
  return positionShape(point, drawCircle([0, 0], 6, color) + petals + spiral, {
    scale: radius / 10,
    degrees: point[0] * 7,
  });
}

/** Draws roses and leaves along `count` points. */
export function drawGarland(
  count: number,
  getPoint: (index: number) => Point,
): string {
  const leaves = repeatShape(count * 4, index =>
    drawLeaf(
      getPoint(Math.floor(index / 4)),
      index * 97,
      0.8 + (index % 3) / 9,
    ),
  );
  const roses = repeatShape(count, index => {
    const [x, y] = getPoint(index);
    const offset = index % 2 === 0 ? 4 : -4;
    return (
      drawRose(
        [x - offset * 2, y - offset * 2],
        7,
        cycleColor(FLOWER_COLORS, index + 2),
      ) +
      drawRose(
        [x + offset, y + offset],
        10 + (index % 3) * 2,
        cycleColor(FLOWER_COLORS, index),
      )
    );
  });
  return leaves + roses;
}

export function drawSphere(
  point: Point,
  radius: number,
  color: string,
): string {
  const shape =
    drawCircle([0, 0], 10, color) +
    fillPath('M8 -6A10 10 0 0 1 -6 8A13 13 0 0 0 8 -6Z', COLORS.ink, 0.1) +
    strokePath('M-6.5 -2.5A7 7 0 0 1 -2.5 -6.5', '#FFFFFFA0', 1.5);
  return positionShape(point, shape, { scale: radius / 10 });
}

/** Draws clusters of balloons along `count` points. */
export function drawBalloons(
  count: number,
  getPoint: (index: number) => Point,
): string {
  const colors = [rose, cream, peach, sage, blush, butter, berry];
  return [17, 19, 8]
    .map((radius, layer) =>
      repeatShape(count, index =>
        drawSphere(
          getCirclePoint(getPoint(index), 10, index * 67 + layer * 150),
          radius - (index % 3) * 1.5,
          cycleColor(colors, index * 2 + layer * 3),
        ),
      ),
    )
    .join('');
}

/** Draws a string of pennants, `width` wide, that is lowest at `point`. */
export function drawPennants(
  point: Point,
  width: number,
  colorOffset = 0,
): string {
  const sag = width / 9;
  const count = Math.floor(width / 46);
  const pennants = repeatShape(count, index => {
    const position = ((index + 0.5) / count) * 2 - 1;
    return positionShape(
      [(position * width) / 2, -sag * position ** 2],
      fillPath(
        'M-20 0H20L0 48Z',
        cycleColor(PARTY_COLORS, index + colorOffset),
      ) + fillPath('M0 0H20L0 48Z', COLORS.ink, 0.05),
      { degrees: position * -24 },
    );
  });
  const string = `M${-width / 2} ${-sag}Q0 ${sag} ${width / 2} ${-sag}`;
  return positionShape(point, pennants + strokePath(string, '#FFFFFF', 3.5));
}

/** Draws a fan of pampas grass that grows from `point`. */
export function drawPampas(point: Point, scale: number): string {
  const plume = (color: string): string =>
    strokePath('M0 0V-70', COLORS.timber, 1.4) +
    fillPath('M0 -38Q-17 -72 3 -118Q17 -70 0 -38Z', color) +
    repeatShape(9, index =>
      strokePath(`M-9 ${-60 - index * 6}l9 13l10 -13`, color, 1.6),
    );
  const plumes = repeatShape(7, index =>
    positionShape(
      [0, 0],
      plume(cycleColor(['#D9B98C', cream, '#EBD3AE'], index)),
      {
        degrees: (((index * 3) % 7) - 3) * 13,
        scale: 0.8 + (index % 3) / 10,
      },
    ),
  );
  return positionShape(point, plumes, { scale });
}

export function drawSparkle(point: Point, scale: number): string {
  const shape = fillPath(
    'M0 -10Q1 -1 10 0Q1 1 0 10Q-1 1 -10 0Q-1 -1 0 -10Z',
    '#FFFFFF',
  );
  return positionShape(point, shape, { scale });
}
