import ImageResizer from '@bam.tech/react-native-image-resizer';

import { createTaskQueue } from '../taskQueue';
import type { ImageResizerService } from '../types';
import { convertPathToUri } from './filePaths';

const FORMATS = { jpeg: 'JPEG', png: 'PNG' } as const;
/** The library already applies the EXIF orientation to the pixels. */
const EXTRA_ROTATION = 0;
/** `null` selects the cache directory. */
const OUTPUT_DIRECTORY = null;
/** `true` would copy the GPS tags. */
const KEEP_METADATA = false;

// Android decodes each source at full size, about 49 MB for 12 megapixels.
const enqueueResize = createTaskQueue();

export const imageResizer: ImageResizerService = {
  async resizeImage(sourcePath, { maxEdge, format, quality }) {
    const { path, width, height } = await enqueueResize(() =>
      ImageResizer.createResizedImage(
        convertPathToUri(sourcePath),
        maxEdge,
        maxEdge,
        FORMATS[format],
        quality,
        EXTRA_ROTATION,
        OUTPUT_DIRECTORY,
        KEEP_METADATA,
        { mode: 'contain', onlyScaleDown: true },
      ),
    );
    return { path, width, height };
  },
};
