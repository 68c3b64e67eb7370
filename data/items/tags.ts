import { normalizeText } from '../search';

/** Appends the comma-separated tags in `text`, without blanks or duplicates. */
export function addTags(tags: readonly string[], text: string): string[] {
  const tagsByKey = new Map(tags.map(tag => [normalizeText(tag), tag]));
  for (const tag of text.split(',').map(part => part.trim())) {
    if (tag !== '' && !tagsByKey.has(normalizeText(tag))) {
      tagsByKey.set(normalizeText(tag), tag);
    }
  }
  return [...tagsByKey.values()];
}
