import type { ReactElement } from 'react';

import { useActionMenu } from '@app/hooks/useActionMenu';
import { useRuleAction } from '@app/hooks/useRuleAction';
import { LIMITS } from '@data/limits';
import type { Item } from '@data/schema';

import { addItemPhoto } from '../addItemPhoto';
import { PhotoImporterStatus } from '../components/PhotoImporterStatus';
import { listPhotoSourceActions } from '../photoSourceActions';
import { usePhotoImporter } from './usePhotoImporter';

interface AddItemPhotos {
  /** Offers Camera and Library. Call it only while the item can take a photo. */
  choosePhotoSource: () => void;
  /** The camera, progress and messages. Render it below the item's picture. */
  overlay: ReactElement;
}

/** Adds photos to a stored item and saves each one, without an editor. */
export function useAddItemPhotos(item: Item): AddItemPhotos {
  const showMenu = useActionMenu();
  const applyRuleAction = useRuleAction();
  const importer = usePhotoImporter({
    maxCount: LIMITS.photosPerOwner - item.photos.length,
    onImport: photo =>
      applyRuleAction(
        addItemPhoto,
        { itemId: item.id, photo },
        'Photo not added',
      ),
  });

  return {
    choosePhotoSource: () =>
      showMenu({
        title: 'Add a photo',
        actions: listPhotoSourceActions(importer),
      }),
    overlay: <PhotoImporterStatus importer={importer} />,
  };
}
