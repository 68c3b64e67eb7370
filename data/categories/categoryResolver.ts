import type { RuleContext } from '../rule';
import type { Category } from '../schema';
import { getNameKey } from '../search';

/**
 * Returns a function that finds the category with a name, or creates it.
 * A created category is ordered last and is not stored yet.
 */
export function createCategoryResolver({
  records,
  createId,
}: RuleContext): (name: string) => Category {
  const categories = Object.values(records.categories);
  const categoriesByName = new Map(
    categories.map(category => [getNameKey(category.name), category]),
  );
  let lastSort = categories.reduce((max, { sort }) => Math.max(max, sort), -1);

  return name => {
    const nameKey = getNameKey(name);
    const category = categoriesByName.get(nameKey) ?? {
      id: createId(),
      name,
      sort: ++lastSort,
    };
    categoriesByName.set(nameKey, category);
    return category;
  };
}
