import { type Asset, launchImageLibrary } from 'react-native-image-picker';

import type { PhotoLibraryService, PhotoSelection } from '../types';
import { convertUriToPath } from './filePaths';
import { files } from './files';

// The library stores one callback, so a second launch would abandon the first.
let isPickerOpen = false;

/** iOS returns a URI without a file size for a photo that it could not load. */
function getAssetPaths(assets: Asset[]): string[] {
  return assets.flatMap(({ uri, fileSize }) =>
    uri && fileSize ? [convertUriToPath(uri)] : [],
  );
}

async function launchPicker(maxCount: number): Promise<PhotoSelection> {
  const { didCancel, errorCode, errorMessage, assets } =
    await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      assetRepresentationMode: 'compatible',
      // `true` would require the photo library permission.
      includeExtra: false,
    });
  if (didCancel) {
    return { status: 'canceled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode || !assets) {
    throw new Error(
      `launchImageLibrary failed (errorCode=${errorCode}, errorMessage=${errorMessage})`,
    );
  }

  // Older Android pickers ignore `selectionLimit`.
  const excessPaths = getAssetPaths(assets.slice(maxCount));
  await Promise.allSettled(excessPaths.map(files.remove));

  const selectedAssets = assets.slice(0, maxCount);
  const paths = getAssetPaths(selectedAssets);
  const failedCount = selectedAssets.length - paths.length;
  return { status: 'selected', paths, failedCount };
}

export const photoLibrary: PhotoLibraryService = {
  async selectPhotos(maxCount) {
    // The library reads a `selectionLimit` of 0 as unlimited.
    if (maxCount < 1) {
      throw new RangeError(`maxCount must be at least 1, received ${maxCount}`);
    }
    if (isPickerOpen) {
      return { status: 'canceled' };
    }
    isPickerOpen = true;
    try {
      return await launchPicker(maxCount);
    } finally {
      isPickerOpen = false;
    }
  },
};
