import { useState } from 'react';

import { getDraftPhotoPath, getPhotoPath } from '@app/services/paths';
import { useServices } from '@app/services/ServicesContext';
import { LIMITS } from '@data/limits';
import type { Photo } from '@data/schema';

import { type PhotoImporter, usePhotoImporter } from './usePhotoImporter';

export interface PhotoDraft {
  /** The value to save. `applyRule` stores the files of the new photos. */
  photos: Photo[];
  isDirty: boolean;
  /** More photos are on their way, so Save must wait. */
  isBusy: boolean;
  importer: PhotoImporter;
  /** Adds copies of stored photos, with their own ids and files. */
  addCopies: (storedPhotos: Photo[]) => void;
  getPath: (photo: Photo) => string;
  setCaption: (photoId: string, caption: string) => void;
  setCover: (photoId: string) => void;
  removePhoto: (photoId: string) => void;
}

/** An editor's photos. `initialPhotos` is read once; draft files are deleted on unmount. */
export function usePhotoDraft(initialPhotos: Photo[]): PhotoDraft {
  const { files } = useServices();
  const [storedPhotos] = useState(initialPhotos);
  const [photos, setPhotos] = useState(initialPhotos);
  const importer = usePhotoImporter({
    maxCount: LIMITS.photosPerOwner - photos.length,
    onImport: photo => setPhotos(current => [...current, photo]),
  });

  return {
    photos,
    isDirty: JSON.stringify(photos) !== JSON.stringify(storedPhotos),
    isBusy: importer.isBusy,
    importer,
    addCopies: importer.importCopies,
    getPath: ({ id, fileUri }) =>
      storedPhotos.some(photo => photo.id === id)
        ? getPhotoPath(files, fileUri)
        : getDraftPhotoPath(files, fileUri),
    setCaption: (photoId, caption) =>
      setPhotos(current =>
        current.map(photo =>
          photo.id === photoId
            ? { ...photo, caption: caption || undefined }
            : photo,
        ),
      ),
    setCover: photoId =>
      setPhotos(current => [
        ...current.filter(photo => photo.id === photoId),
        ...current.filter(photo => photo.id !== photoId),
      ]),
    removePhoto: photoId =>
      setPhotos(current => current.filter(photo => photo.id !== photoId)),
  };
}
