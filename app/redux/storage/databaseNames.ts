import type { Services } from '@app/services/types';

import type { DatabaseNames } from './manifest';

/** Bounds the search when no database can be read. */
const MAX_GENERATION = 100;

function getDatabaseNames(generation: number): DatabaseNames {
  return {
    activeDatabase: `records-${generation}-a`,
    standbyDatabase: `records-${generation}-b`,
  };
}

/** An unreadable database counts as used. */
async function isUnused(services: Services, name: string): Promise<boolean> {
  try {
    const database = await services.openDatabase(name);
    return (await database.getAllKeys()).length === 0;
  } catch {
    return false;
  }
}

/** Each recovery starts a new generation, so that it overwrites nothing. */
export async function findDatabaseNames(
  services: Services,
): Promise<{ usedNames: string[]; unusedNames: DatabaseNames }> {
  const usedNames: string[] = [];
  for (let generation = 1; generation <= MAX_GENERATION; generation += 1) {
    const names = getDatabaseNames(generation);
    if (
      (await isUnused(services, names.activeDatabase)) &&
      (await isUnused(services, names.standbyDatabase))
    ) {
      return { usedNames, unusedNames: names };
    }
    usedNames.push(names.activeDatabase, names.standbyDatabase);
  }
  throw new Error(`No generation in 1..${MAX_GENERATION} is unused`);
}
