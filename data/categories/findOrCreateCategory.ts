import type { RuleContext } from '../rule';
import type { Category } from '../schema';

/** Matches `name` ignoring case. A created category is ordered last and is not stored yet. */
export function findOrCreateCategory(
  name: string,
  { records, createId }: RuleContext,
): Category {
  const categories = Object.values(records.categories);
  return (
    categories.find(
      category => category.name.toLowerCase() === name.toLowerCase(),
    ) ?? {
      id: createId(),
      name,
      sort: Math.max(-1, ...categories.map(category => category.sort)) + 1,
    }
  );
}
