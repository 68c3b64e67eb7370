import { acceptChanges, rejectSchemaError, type Rule } from './rule';
import { type Settings, settingsSchema } from './schema';

export const updateSettings: Rule<Partial<Settings>> = (
  values,
  { records },
) => {
  const result = settingsSchema.safeParse({ ...records.settings, ...values });
  return result.success
    ? acceptChanges({ settings: result.data })
    : rejectSchemaError(result.error);
};
