import type { DocumentService } from '@app/services/types';

import { createFaultInjector } from './faults';
import type { FakeFiles } from './files';
import { type ExportedFile, readExportedFile } from './share';

/** With an empty queue, the user cancels the picker. */
export function createFakeDocuments(files: FakeFiles) {
  const faults = createFaultInjector<keyof DocumentService>();
  const queue: { name: string; bytes: Uint8Array }[] = [];
  const savedFiles: ExportedFile[] = [];
  let selectionCount = 0;
  let isNextSaveCanceled = false;

  const service: DocumentService = {
    async selectDocument() {
      await faults.beginOperation('selectDocument');
      const document = queue.shift();
      if (!document) {
        return undefined;
      }
      selectionCount += 1;
      const directory = `${files.cacheDirectory}/document-${selectionCount}`;
      const path = `${directory}/document`;
      files.setBytes(path, document.bytes);
      return { path, directory, name: document.name };
    },
    async saveDocument(file) {
      await faults.beginOperation('saveDocument');
      if (isNextSaveCanceled) {
        isNextSaveCanceled = false;
        return 'canceled';
      }
      savedFiles.push(readExportedFile(files, file));
      return 'saved';
    },
  };

  return {
    ...service,
    ...faults,
    savedFiles,
    queueDocument(name: string, content: Uint8Array | string) {
      queue.push({ name, bytes: Buffer.from(content) });
    },
    cancelNextSave() {
      isNextSaveCanceled = true;
    },
  };
}
