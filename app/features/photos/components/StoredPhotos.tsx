import { type ReactElement, useState } from 'react';

import type { Photo } from '@data/schema';

import { PhotoThumbnails } from './PhotoThumbnails';
import { PhotoViewer } from './PhotoViewer';

const THUMBNAIL_SIZE = 72;

/** Thumbnails that open the read-only viewer. */
export function StoredPhotos({ photos }: { photos: Photo[] }): ReactElement {
  const [viewerIndex, setViewerIndex] = useState<number>();
  return (
    <>
      <PhotoThumbnails
        photos={photos}
        size={THUMBNAIL_SIZE}
        onSelect={setViewerIndex}
      />
      {viewerIndex !== undefined && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(undefined)}
        />
      )}
    </>
  );
}
