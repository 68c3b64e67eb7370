import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { LIMITS } from '../../limits';
import { SpreadsheetError } from '../sheet';
import { assertWorkbookEntries } from './fileTypes';

/** The parts that hold cells, and the parts that locate and format them. */
const DATA_ENTRY_PATH =
  /^xl\/(?!calcChain|drawings\/|charts\/|pivot|theme\/|externalLinks\/).*\.(xml|rels)$/;
/** Deflate expands at most about 1,000 times, which bounds the work of one step. */
const CHUNK_BYTE_COUNT = 4096;

function assertInflatedSize(byteCount: number): void {
  if (byteCount > LIMITS.spreadsheetBytes) {
    throw new SpreadsheetError(
      'This workbook holds more than 10 MB of data. Save the sheet you need as CSV, or split it into smaller files.',
    );
  }
}

/** Returns the declared size of each entry, without inflating any. */
function getEntrySizes(bytes: Uint8Array): Map<string, number> {
  const sizesByPath = new Map<string, number>();
  unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      sizesByPath.set(name, originalSize);
      return false;
    },
  });
  return sizesByPath;
}

/** Returns the workbook's data entries by path. Stops as soon as they pass the size limit. */
export function inflateWorkbook(bytes: Uint8Array): Record<string, Uint8Array> {
  const sizesByPath = getEntrySizes(bytes);
  assertWorkbookEntries([...sizesByPath.keys()]);
  const dataEntries = [...sizesByPath].filter(([path]) =>
    DATA_ENTRY_PATH.test(path),
  );
  assertInflatedSize(dataEntries.reduce((sum, [, size]) => sum + size, 0));
  const entries = new Map(
    dataEntries.map(([path, size]) => [path, new Uint8Array(size)]),
  );

  // Streaming stops at an entry that outgrows its declared size; `unzipSync` would decode it all.
  let inflatedByteCount = 0;
  const unzip = new Unzip(file => {
    const content = entries.get(file.name);
    if (!content) {
      return;
    }
    let offset = 0;
    file.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      inflatedByteCount += chunk.length;
      assertInflatedSize(inflatedByteCount);
      content.set(chunk, offset);
      offset += chunk.length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const endOffset = offset + CHUNK_BYTE_COUNT;
    unzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }
  return Object.fromEntries(entries);
}
