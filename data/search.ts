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

const NUMBER_WIDTH = 12;

// `Intl.Collator` makes a native call per comparison on Hermes; a key is made once.
function getSortKey(text: string): string {
  return normalizeText(text).replace(/\d+/g, digits =>
    digits.padStart(NUMBER_WIDTH, '0'),
  );
}

/** Sorts a copy, ignoring case and accents, with `Table 2` before `Table 10`. */
export function sortByText<T>(
  values: readonly T[],
  getText: (value: T) => string,
): T[] {
  return values
    .map(value => ({ value, key: getSortKey(getText(value)) }))
    .sort((first, second) =>
      first.key < second.key ? -1 : Number(first.key > second.key),
    )
    .map(({ value }) => value);
}

export function sortByName<T extends { name: string }>(
  records: readonly T[],
): T[] {
  return sortByText(records, record => record.name);
}
