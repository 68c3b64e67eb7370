type FileReaderModule =
  typeof import('@data/spreadsheets/files/readSpreadsheet');

/** Evaluates the file decoders on first use; their lookup tables would delay launch. */
export function loadFileReader(): FileReaderModule {
  return require('@data/spreadsheets/files/readSpreadsheet');
}
