import { Platform } from 'react-native';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';

import type { DocumentService } from '../types';
import {
  convertPathToUri,
  convertUriToPath,
  getBaseName,
  getParentDirectory,
} from './filePaths';

/** `IN_PROGRESS` answers a second tap while the system dialog is open. */
const CANCELLATION_CODES: string[] = [
  errorCodes.OPERATION_CANCELED,
  errorCodes.IN_PROGRESS,
];

const IOS_FILE_TYPES = {
  backup: [types.zip],
  // `public.text` covers comma-separated, tab-separated and plain text.
  spreadsheet: ['public.text', types.xlsx, types.xls],
};

/** The original name can be absent or hold characters that are unsafe in a path. */
const LOCAL_FILE_NAME = 'document';

function ignoreCancellation(error: unknown): undefined {
  if (isErrorWithCode(error) && CANCELLATION_CODES.includes(error.code)) {
    return undefined;
  }
  throw error;
}

export const documents: DocumentService = {
  async selectDocument(kind) {
    // Android's providers label the same file with different MIME types.
    const type = Platform.OS === 'ios' ? IOS_FILE_TYPES[kind] : types.allFiles;
    const selection = await pick({ type }).catch(ignoreCancellation);
    if (!selection) {
      return undefined;
    }

    const [{ uri, name }] = selection;
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: LOCAL_FILE_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed (copyError=${copy.copyError})`);
    }
    const path = convertUriToPath(copy.localUri);
    return {
      path,
      directory: getParentDirectory(path),
      name: name ?? undefined,
    };
  },

  async saveDocument({ path, mimeType }) {
    const results = await saveDocuments({
      sourceUris: [convertPathToUri(path)],
      fileName: getBaseName(path),
      mimeType,
      // iOS moves the source by default.
      copy: true,
    }).catch(ignoreCancellation);
    if (!results) {
      return 'canceled';
    }
    const [{ error }] = results;
    if (error) {
      throw new Error(`saveDocuments failed (error=${error})`);
    }
    return 'saved';
  },
};
