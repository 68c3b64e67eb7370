import { Buffer } from 'buffer';
import { analyse } from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTE_COUNT = 8192;
/** chardet gives up to 10 to any encoding that merely fits the bytes. */
const MAX_NOISE_CONFIDENCE = 10;
/** chardet confuses these on a short list: it reads `£` as `Ł`. */
const LATIN_ENCODING = /^(ASCII|ISO-2022|ISO-8859-[129]|windows-125[02478])/;

/** chardet is too slow for a whole file, and learns nothing from ASCII. */
function getSample(bytes: Uint8Array): Uint8Array {
  const firstIndex = bytes.findIndex(byte => byte === 0 || byte > 0x7f);
  const startIndex = Math.max(0, firstIndex - SAMPLE_BYTE_COUNT / 2);
  return bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT);
}

/** Legacy Latin text is read as Windows-1252, which Excel writes as plain "CSV". */
export function decodeText(bytes: Uint8Array): string {
  const match = analyse(getSample(bytes)).find(
    ({ name, confidence }) =>
      confidence > MAX_NOISE_CONFIDENCE && !LATIN_ENCODING.test(name),
  );
  return iconv.decode(Buffer.from(bytes), match?.name ?? 'windows-1252');
}
