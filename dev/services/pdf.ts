import type { PdfRequest, PdfService } from '@app/services/types';

import { PDF_ENDPOINT } from '../pdfEndpoint';
import { type FileSystem, writeCacheFile } from '../storage/fileSystem';
import { injectFault } from './faults';

const TIMEOUT_MS = 60_000;

export function createPdfService(fileSystem: FileSystem): PdfService {
  async function createPdf(request: PdfRequest): Promise<string> {
    const response = await fetch(PDF_ENDPOINT, {
      method: 'POST',
      body: JSON.stringify(request),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(
        `POST ${PDF_ENDPOINT} returned status ${response.status}: ${await response.text()}`,
      );
    }
    return writeCacheFile(fileSystem, await response.blob(), 'pdf');
  }

  return { createPdf: injectFault('pdf', createPdf) };
}
