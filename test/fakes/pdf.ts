import type { PdfRequest } from '@app/services/types';

import { createFaultInjector } from './faults';
import type { FakeFiles } from './files';

export function createFakePdf(files: FakeFiles) {
  const faults = createFaultInjector<'createPdf'>();
  const requests: PdfRequest[] = [];

  async function createPdf(request: PdfRequest) {
    const requestCount = requests.push(request);
    await faults.beginOperation('createPdf');
    const path = `${files.cacheDirectory}/generated-${requestCount}.pdf`;
    files.setBytes(path, Buffer.from(`%PDF-1.7\n${request.html}`));
    return path;
  }

  return { ...faults, requests, createPdf };
}
