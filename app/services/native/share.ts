import Share from 'react-native-share';

import type { ShareService } from '../types';
import { convertPathToUri } from './filePaths';
import { files } from './files';

export const share: ShareService = {
  async shareFile({ path, mimeType }) {
    // Android's file provider exposes no other directory, and fails silently.
    if (!path.startsWith(`${files.cacheDirectory}/`)) {
      throw new Error(
        `path must be inside ${files.cacheDirectory}, received ${path}`,
      );
    }
    await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
