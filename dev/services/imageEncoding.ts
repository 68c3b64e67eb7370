import type { SvgImage } from '../pictures/shapes';

interface EncodingOptions {
  width: number;
  height: number;
  format: 'jpeg' | 'png';
  /** 0..100 */
  quality: number;
}

/** Scales `image` to `width` by `height`. The result has no metadata. */
export function encodeImage(
  image: CanvasImageSource,
  { width, height, format, quality }: EncodingOptions,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error(`No 2D context for width=${width}, height=${height}`);
  }
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return canvas.convertToBlob({
    type: `image/${format}`,
    quality: quality / 100,
  });
}

export async function convertSvgToJpeg({
  uri,
  width,
  height,
}: SvgImage): Promise<Blob> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return encodeImage(image, { width, height, format: 'jpeg', quality: 90 });
}
