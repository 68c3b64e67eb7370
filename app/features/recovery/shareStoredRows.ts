import { readRawRows } from '@app/redux/storage/readRawRows';
import { getTemporaryDirectory } from '@app/services/paths';
import type { Services } from '@app/services/types';

/** Shares the databases' rows as they are stored, for repair by a developer. */
export async function shareStoredRows(services: Services): Promise<void> {
  const { appVersion, files, share } = services;
  const databases = await readRawRows(services);
  const path = `${getTemporaryDirectory(files)}/recovery/${services.createId()}/Bunting-stored-data.json`;
  await files.write(path, JSON.stringify({ appVersion, databases }), 'utf8');
  await share.shareFile({ path, mimeType: 'application/json' });
}
