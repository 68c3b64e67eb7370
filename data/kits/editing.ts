import {
  acceptChanges,
  rejectInput,
  rejectSchemaError,
  type Rule,
} from '../rule';
import { type Kit, kitSchema } from '../schema';
import { mergeEntries } from './entries';

export const saveKit: Rule<{ kit: Kit; isNew: boolean }> = (
  { kit, isNew },
  { records },
) => {
  if (!isNew && !records.kits[kit.id]) {
    return rejectInput('This kit has been deleted.');
  }

  const entries = mergeEntries(kit.entries).filter(
    ({ itemId }) => records.items[itemId],
  );
  const emptyEntry = entries.find(({ qty }) => qty < 1);
  if (emptyEntry) {
    return rejectInput(
      `Enter 1 or more for “${records.items[emptyEntry.itemId]?.name}”, or remove it.`,
      'entries',
    );
  }

  const result = kitSchema.safeParse({ ...kit, entries });
  if (!result.success) {
    return rejectSchemaError(result.error);
  }
  return entries.length === 0
    ? rejectInput('Add at least one item.', 'entries')
    : acceptChanges({ kits: { upsert: [result.data] } });
};

export const deleteKit: Rule<string> = kitId =>
  acceptChanges({ kits: { remove: [kitId] } });
