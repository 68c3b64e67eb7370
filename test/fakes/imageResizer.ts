import type { ResizedImage, ResizeOptions } from '@app/services/types';

import { createFaultInjector } from './faults';
import type { FakeFiles } from './files';
import { readFakeImage, writeFakeImage } from './images';

export function createFakeImageResizer(files: FakeFiles) {
  const faults = createFaultInjector<'resizeImage'>();
  const calls: { path: string; options: ResizeOptions }[] = [];

  async function resizeImage(
    path: string,
    options: ResizeOptions,
  ): Promise<ResizedImage> {
    const callCount = calls.push({ path, options });
    await faults.beginOperation('resizeImage');
    const image = readFakeImage(files, path);
    const longEdge = Math.max(image.width, image.height);
    const scale = Math.min(1, options.maxEdge / longEdge);
    const dimensions = {
      width: Math.round(image.width * scale),
      height: Math.round(image.height * scale),
    };
    const outputPath = `${files.cacheDirectory}/resized-${callCount}.${options.format}`;
    writeFakeImage(files, outputPath, { ...image, ...dimensions });
    return { path: outputPath, ...dimensions };
  }

  return { ...faults, calls, resizeImage };
}
