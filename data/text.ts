/** Empty parts are omitted, so a caller can write `condition && text`. */
type TextPart = string | false | undefined;

export function joinSentences(sentences: TextPart[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** `Arches · Shelf B · 2 owned` */
export function joinDetails(details: TextPart[]): string {
  return details.filter(Boolean).join(' · ');
}
