import { z } from 'zod';

import type { Services } from '@app/services/types';
import { FORMAT_VERSION } from '@data/migrations';

export const MANIFEST_DATABASE_NAME = 'manifest';
const MANIFEST_KEY = 'manifest';

const versionSchema = z.object({ formatVersion: z.int().positive() });
const databaseNamesSchema = z.object({
  activeDatabase: z.string(),
  standbyDatabase: z.string(),
});

/** The single row that points at the database with the current records. */
type Manifest = z.infer<typeof versionSchema> & DatabaseNames;
export type DatabaseNames = z.infer<typeof databaseNamesSchema>;

export class NewerFormatError extends Error {}

/** Resolves to `undefined` on a fresh install. */
export async function readManifestJson(
  services: Services,
): Promise<string | undefined> {
  const database = await services.openDatabase(MANIFEST_DATABASE_NAME);
  const values = await database.getMany([MANIFEST_KEY]);
  return values[MANIFEST_KEY] ?? undefined;
}

export function parseManifest(manifestJson: string): Manifest {
  const manifest: unknown = JSON.parse(manifestJson);
  // The version is checked first: a newer manifest may have other fields.
  const { formatVersion } = versionSchema.parse(manifest);
  if (formatVersion > FORMAT_VERSION) {
    throw new NewerFormatError(
      `formatVersion must be at most ${FORMAT_VERSION}, received ${formatVersion}`,
    );
  }
  return { formatVersion, ...databaseNamesSchema.parse(manifest) };
}

export async function writeManifest(
  services: Services,
  manifest: Manifest,
): Promise<void> {
  const database = await services.openDatabase(MANIFEST_DATABASE_NAME);
  await database.setMany({ [MANIFEST_KEY]: JSON.stringify(manifest) });
}
