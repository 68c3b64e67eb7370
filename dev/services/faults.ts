import type { RecordDatabase } from '@app/services/types';

import { type PreviewOptions, readPreviewOptions } from '../previewOptions';
import type { FileSystem } from '../storage/fileSystem';

type FaultName = keyof Pick<
  PreviewOptions,
  'disk' | 'pdf' | 'reads' | 'writes'
>;

/** Returns a function that calls `operation`, or rejects while the option `faultName` is set. */
export function injectFault<Arguments extends unknown[], Result>(
  faultName: FaultName,
  operation: (...operationArguments: Arguments) => Promise<Result>,
): (...operationArguments: Arguments) => Promise<Result> {
  return async (...operationArguments) => {
    const value = readPreviewOptions()[faultName];
    if (value !== undefined) {
      throw new Error(`Simulated failure: ${faultName}=${value}`);
    }
    return operation(...operationArguments);
  };
}

export function injectDatabaseFaults(database: RecordDatabase): RecordDatabase {
  return {
    getAllKeys: injectFault('reads', database.getAllKeys),
    getMany: injectFault('reads', database.getMany),
    setMany: injectFault('writes', database.setMany),
    removeMany: injectFault('writes', database.removeMany),
    clear: injectFault('writes', database.clear),
  };
}

export function injectFileFaults(fileSystem: FileSystem): FileSystem {
  return {
    ...fileSystem,
    writeFiles: injectFault('disk', fileSystem.writeFiles),
  };
}
