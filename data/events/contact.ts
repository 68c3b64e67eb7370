export interface ContactLink {
  kind: 'phone' | 'email';
  text: string;
  url: string;
}

const EMAIL_PATTERN = /[^\s,;:/<>()]+@[^\s,;:/<>()]+\.\p{L}{2,}/gu;
const PHONE_PATTERN = /[+(]{0,2}\d[\d ().\-–]{4,}\d/g;
// The trunk prefix in `+44 (0)20 …` is not dialed.
const TRUNK_PREFIX_PATTERN = /^(\+\d+ ?)\(0\)/;

/** Finds the phone numbers and email addresses in a free-text contact field. */
export function findContactLinks(contact: string): ContactLink[] {
  const emailAddresses = contact.match(EMAIL_PATTERN) ?? [];
  const phoneNumbers =
    contact.replace(EMAIL_PATTERN, ';').match(PHONE_PATTERN) ?? [];
  return [
    ...phoneNumbers.map((text): ContactLink => ({
      kind: 'phone',
      text,
      url: `tel:${text.replace(TRUNK_PREFIX_PATTERN, '$1').replace(/[^\d+]/g, '')}`,
    })),
    ...emailAddresses.map((text): ContactLink => ({
      kind: 'email',
      text,
      url: `mailto:${encodeURIComponent(text).replace('%40', '@')}`,
    })),
  ];
}
