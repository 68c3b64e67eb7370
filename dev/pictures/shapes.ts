// A picture is SVG markup in a 480 by 360 area whose origin is its center.
// Subjects stay within 120 of the origin vertically, so crops keep them whole.

export const COLORS = {
  blush: '#F3C1BE',
  rose: '#E5989B',
  berry: '#C96A7B',
  peach: '#F6C9A0',
  cream: '#FFF8EE',
  butter: '#F4D58A',
  gold: '#C9A043',
  brass: '#A9802D',
  sage: '#9DB89A',
  leaf: '#6F9672',
  sky: '#A9C4E8',
  lilac: '#C5B5E6',
  timber: '#B5835A',
  rattan: '#DDB57E',
  ink: '#3B3550',
};

export const FLOOR_Y = 112;

export type Point = [x: number, y: number];

export function repeatShape(
  count: number,
  drawShape: (index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Returns the element of `colors` at `index`, wrapping around. */
export function cycleColor(colors: string[], index: number): string {
  return colors[index % colors.length] ?? COLORS.cream;
}

/** `degrees` runs clockwise from the top of the circle. */
export function getCirclePoint(
  [x, y]: Point,
  radius: number,
  degrees: number,
): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + radius * Math.sin(radians), y - radius * Math.cos(radians)];
}

export function positionShape(
  [x, y]: Point,
  shape: string,
  { scale = 1, degrees = 0 }: { scale?: number; degrees?: number } = {},
): string {
  return `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${shape}</g>`;
}

/** Returns `shape` and its reflection in the vertical axis. */
export function mirrorShape(shape: string): string {
  return `${shape}<g transform="scale(-1 1)">${shape}</g>`;
}

export function fillPath(path: string, color: string, opacity = 1): string {
  return `<path d="${path}" fill="${color}" opacity="${opacity}"/>`;
}

export function strokePath(path: string, color: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawCircle(
  [x, y]: Point,
  radius: number,
  color: string,
): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
}

export function drawRectangle(
  [x, y, width, height]: [number, number, number, number],
  color: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${color}"/>`;
}

export function drawScriptText(
  text: string,
  fontSize: number,
  color: string,
): string {
  return `<text text-anchor="middle" font-family="Georgia, serif" font-style="italic" font-size="${fontSize}" fill="${color}">${text}</text>`;
}

export function drawGlow(shape: string, blurRadius: number): string {
  return `<filter id="blur${blurRadius}" filterUnits="userSpaceOnUse" x="-240" y="-180" width="480" height="360"><feGaussianBlur stdDeviation="${blurRadius}"/></filter><g filter="url(#blur${blurRadius})">${shape}</g>`;
}

/** Draws a lit wall and a floor, with the shadow of a subject `shadowWidth` wide. */
export function drawStudio(wallColor: string, shadowWidth = 0): string {
  return [
    drawRectangle([-400, -400, 800, 800], wallColor),
    '<radialGradient id="light"><stop stop-color="#fff" stop-opacity=".4"/><stop offset="1" stop-color="#fff" stop-opacity="0"/></radialGradient>',
    drawCircle([0, -20], 230, 'url(#light)'),
    fillPath('M-400 84H400V400H-400Z', COLORS.ink, 0.06),
    `<ellipse cy="${FLOOR_Y}" rx="${shadowWidth / 2}" ry="9" fill="${COLORS.ink}" opacity=".1"/>`,
  ].join('');
}

export interface SvgImage {
  /** A data URI. */
  uri: string;
  width: number;
  height: number;
}

/** Scales the picture area to cover `width` by `height` pixels. */
export function createSvgImage(
  markup: string,
  { width, height }: Pick<SvgImage, 'width' | 'height'>,
): SvgImage {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="-240 -180 480 360" preserveAspectRatio="xMidYMid slice">${markup}</svg>`;
  return {
    uri: `data:image/svg+xml,${encodeURIComponent(svg)}`,
    width,
    height,
  };
}
