import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import { usePalette } from '@app/theme/usePalette';

import type { PdfViewProps } from '../componentTypes';
import { convertPathToUri } from './filePaths';

export function PdfView({ path, onError }: PdfViewProps): ReactNode {
  const palette = usePalette();
  return (
    <PdfRendererView
      // iOS parses `source` as a URL; Android opens it without decoding.
      source={Platform.OS === 'ios' ? convertPathToUri(path) : `file://${path}`}
      style={{ backgroundColor: palette.fill }}
      onError={onError}
    />
  );
}
