import { Buffer } from 'buffer';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTE_COUNT = 8192;
/** chardet gives up to 10 to any encoding that merely fits the bytes. */
const MAX_NOISE_CONFIDENCE = 10;
const UNICODE_ENCODING = /^UTF-/;
/** chardet ranks these at random on a list of short names: it reads `£` as `Ł`. */
const LATIN_ENCODING = /^(ISO-8859-[129]|windows-125[02478])$/;
/** What Excel writes as plain "CSV" in the Americas and Western Europe. */
const DEFAULT_ENCODING = 'windows-1252';

/** chardet is too slow for a whole file, and learns nothing from ASCII. */
function getSample(bytes: Uint8Array): Uint8Array {
  const firstIndex = bytes.findIndex(byte => byte === 0 || byte > 0x7f);
  const startIndex = Math.max(0, firstIndex - SAMPLE_BYTE_COUNT / 2);
  return bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT);
}

export function decodeText(bytes: Uint8Array): string {
  const encodings = analyse(getSample(bytes))
    .filter(({ confidence }) => confidence > MAX_NOISE_CONFIDENCE)
    .map(({ name }) => name);
  const encoding =
    encodings.find(name => UNICODE_ENCODING.test(name)) ?? encodings[0];
  const isReliable =
    encoding &&
    iconv.encodingExists(encoding) &&
    !LATIN_ENCODING.test(encoding);
  return iconv.decode(
    Buffer.from(bytes),
    isReliable ? encoding : DEFAULT_ENCODING,
  );
}
