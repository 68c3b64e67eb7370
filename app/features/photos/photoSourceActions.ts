import type { MenuAction } from '@app/hooks/useActionMenu';

import type { PhotoImporter } from './hooks/usePhotoImporter';

/** The action sheet entries for a screen that has one photo button. */
export function listPhotoSourceActions(importer: PhotoImporter): MenuAction[] {
  return [
    { label: 'Camera', onSelect: importer.openCamera },
    { label: 'Library', onSelect: importer.openLibrary },
  ];
}
