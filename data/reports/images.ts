import { html, type Markup } from './html';
import type { EmbeddedImage } from './types';

/** The sum of squared long edges that one PDF may embed: 100 photos at 800 px. */
const MAX_TOTAL_PIXELS = 64_000_000;

/** Lowers `preferredEdge` for many photos, which bounds the size of the HTML. */
export function limitImageEdge(
  preferredEdge: number,
  photoCount: number,
): number {
  return Math.min(
    preferredEdge,
    Math.floor(Math.sqrt(MAX_TOTAL_PIXELS / photoCount)),
  );
}

/** Fits `image` inside `bounds`, uncropped and with explicit dimensions. */
export function renderImage(
  image: EmbeddedImage,
  description: string,
  bounds: { width: number; height: number },
): Markup {
  const scale = Math.min(
    bounds.width / image.width,
    bounds.height / image.height,
  );
  return html`<img
    src="${image.dataUri}"
    alt="${description}"
    width="${Math.ceil(image.width * scale)}"
    height="${Math.ceil(image.height * scale)}"
  />`;
}
