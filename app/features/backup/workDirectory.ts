import { ignoreFailure } from '@app/redux/storage/ignoreFailure';
import { getTemporaryDirectory } from '@app/services/paths';
import type { FileService, Services } from '@app/services/types';

export function removeDirectory(
  files: FileService,
  directory: string,
): Promise<void> {
  return ignoreFailure(files.remove(directory));
}

/** Gives `task` a new temporary directory, and deletes it when `task` rejects. */
export async function runInWorkDirectory<Result>(
  { files, createId }: Services,
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${getTemporaryDirectory(files)}/backups/${createId()}`;
  try {
    return await task(directory);
  } catch (error) {
    await removeDirectory(files, directory);
    throw error;
  }
}
