import { SpreadsheetError } from '../sheet';

type FileTypeRule = readonly [pattern: RegExp, description: string];

const SIGNATURE_LENGTH = 16;

const UNSUPPORTED_SIGNATURES: FileTypeRule[] = [
  [/^%PDF-/, 'a PDF'],
  [/^(\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF[^]{4}WEBP)/, 'a picture'],
  [/^\0{3}[^]ftyp/, 'a picture or a video'],
  [/^\xd0\xcf\x11\xe0/, 'an older Office file (.xls) or has a password'],
  [/^\{\\rtf/, 'a text document'],
];

const UNSUPPORTED_ZIP_ENTRIES: FileTypeRule[] = [
  [/(^|\/)Index(\/.*\.iwa|\.zip)$/, 'a Numbers or Pages document'],
  [/^content\.xml$/, 'an OpenDocument file (.ods)'],
  [/^word\//, 'a Word document'],
  [/^xl\/workbook\.bin$/, 'a binary Excel workbook (.xlsb)'],
];

const UNSUPPORTED_TEXTS: FileTypeRule[] = [
  [/^\s*<(\?xml|!doctype|html|head|meta|table)/i, 'a web page or an XML file'],
  [/^\s*(\[\s*)?\{\s*"/, 'a JSON file'],
];

/** Control characters that no text file holds. */
const BINARY_CHARACTER = /[\0-\x08\x0e-\x19]/;
const TEXT_SAMPLE_LENGTH = 4096;

function createFileTypeError(description: string): SpreadsheetError {
  return new SpreadsheetError(
    `This is ${description}. Choose a spreadsheet saved as CSV or Excel (.xlsx).`,
  );
}

function assertNoMatch(rules: FileTypeRule[], texts: readonly string[]): void {
  const rule = rules.find(([pattern]) =>
    texts.some(text => pattern.test(text)),
  );
  if (rule) {
    throw createFileTypeError(rule[1]);
  }
}

function getSignature(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
}

export function isZipFile(bytes: Uint8Array): boolean {
  return /^PK(\x03\x04|\x05\x06)/.test(getSignature(bytes));
}

export function assertSupportedSignature(bytes: Uint8Array): void {
  assertNoMatch(UNSUPPORTED_SIGNATURES, [getSignature(bytes)]);
}

export function assertWorkbookEntries(entryPaths: readonly string[]): void {
  if (!entryPaths.includes('xl/workbook.xml')) {
    assertNoMatch(UNSUPPORTED_ZIP_ENTRIES, entryPaths);
    throw createFileTypeError('a zip archive');
  }
}

export function assertDelimitedText(text: string): void {
  const sample = text.slice(0, TEXT_SAMPLE_LENGTH);
  assertNoMatch(UNSUPPORTED_TEXTS, [sample]);
  if (BINARY_CHARACTER.test(sample)) {
    throw createFileTypeError('not a spreadsheet');
  }
}
