/**
 * Evaluates the file decoders on first use, because their lookup tables would
 * delay launch. `import()` works neither in Jest nor in the browser preview.
 *
 * @returns {typeof import('@data/spreadsheets/files/readSpreadsheet')}
 */
export function loadFileReader() {
  return require('@data/spreadsheets/files/readSpreadsheet');
}
