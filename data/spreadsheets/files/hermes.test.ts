import { readFileSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

// Each module resolves as Metro resolves it for a phone.
jest.mock('buffer', () => jest.requireActual('buffer/index.js'));
jest.mock('string_decoder', () =>
  jest.requireActual('string_decoder/lib/string_decoder.js'),
);
jest.mock('stream', () => ({}));
jest.mock('fflate', () => jest.requireActual('fflate/browser'));
jest.mock('papaparse', () => jest.requireActual('papaparse/papaparse.min.js'));

const MISSING_GLOBALS = [
  'Buffer',
  'DOMParser',
  'DecompressionStream',
  'TextDecoder',
  'WebAssembly',
  'Worker',
  'crypto',
  'structuredClone',
];

function readBytes(fileName: string) {
  return Uint8Array.from(
    readFileSync(`test/fixtures/spreadsheets/${fileName}`),
  );
}

/** fflate starts a worker only for a large entry that compresses well. */
function createLargeWorkbook() {
  const entries = unzipSync(readBytes('sheets.xlsx'));
  const path = 'xl/sharedStrings.xml';
  return zipSync({
    ...entries,
    [path]: strToU8(strFromU8(entries[path]) + ' '.repeat(2_000_000)),
  });
}

describe('without the globals that Hermes lacks', () => {
  const descriptors = Object.getOwnPropertyDescriptors(globalThis);

  beforeEach(() => {
    jest.resetModules();
    MISSING_GLOBALS.forEach(name => Reflect.deleteProperty(globalThis, name));
  });

  afterEach(() => {
    MISSING_GLOBALS.filter(name => name in descriptors).forEach(name =>
      Object.defineProperty(globalThis, name, descriptors[name]),
    );
  });

  test.each([
    ['UTF-8 text', readBytes('semicolon.csv')],
    ['UTF-16 text', readBytes('utf-16.txt')],
    ['Windows-1252 text', readBytes('windows-1252.csv')],
    ['a large workbook', createLargeWorkbook()],
  ])('reads %s', async (_description, bytes) => {
    const { readSpreadsheet } = jest.requireActual('./readSpreadsheet');

    const [sheet] = await readSpreadsheet(bytes);

    expect(MISSING_GLOBALS.filter(name => name in globalThis)).toEqual([]);
    expect(sheet.rows.flat()).toContain('Piñata stand');
  });

  test('writes CSV', () => {
    const { createInventoryCsv } = jest.requireActual('../exportCsv');

    expect(createInventoryCsv({ items: {}, categories: {} })).toContain(
      'Name,',
    );
  });
});
