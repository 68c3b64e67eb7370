const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes case and accents, so that `cafe` matches `Café`. */
export function normalizeText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

/**
 * Equal for two spellings of one name: ignores case and spacing.
 * Accents count: "Rose" and "Rosé" are two colors.
 */
export function getNameKey(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').toLowerCase();
}

export interface SearchEntry<T> {
  value: T;
  normalizedText: string;
}

/** Normalizes `fields` once, so that a keystroke only compares substrings. */
export function createSearchEntry<T>(
  value: T,
  fields: (string | undefined)[],
): SearchEntry<T> {
  // The line break keeps a query from matching across two fields.
  return { value, normalizedText: normalizeText(fields.join('\n')) };
}

export function searchEntries<T>(
  entries: readonly SearchEntry<T>[],
  query: string,
): T[] {
  const normalizedQuery = normalizeText(query.trim());
  return entries
    .filter(entry => entry.normalizedText.includes(normalizedQuery))
    .map(entry => entry.value);
}

const collator = new Intl.Collator(undefined, { numeric: true });

/** Orders text as users expect: `Table 2` before `Table 10`. */
export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}

export function sortByName<T extends { name: string }>(
  records: readonly T[],
): T[] {
  return [...records].sort((first, second) =>
    compareText(first.name, second.name),
  );
}
