import type { ImageResizerService } from '@app/services/types';

import { type FileSystem, writeCacheFile } from '../storage/fileSystem';
import { encodeImage } from './imageEncoding';

export function createImageResizer(
  fileSystem: FileSystem,
): ImageResizerService {
  return {
    async resizeImage(sourcePath, { maxEdge, format, quality }) {
      // The bitmap is upright: decoding applies the EXIF orientation.
      const image = await createImageBitmap(fileSystem.readFile(sourcePath));
      const scale = Math.min(1, maxEdge / Math.max(image.width, image.height));
      const width = Math.max(1, Math.round(image.width * scale));
      const height = Math.max(1, Math.round(image.height * scale));
      const blob = await encodeImage(image, { width, height, format, quality });
      image.close();
      const path = await writeCacheFile(fileSystem, blob, format);
      return { path, width, height };
    },
  };
}
