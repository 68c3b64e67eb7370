/**
 * Text that a spreadsheet app would evaluate. Leading apostrophes match too, so
 * that unescaping removes only the apostrophe that the export added.
 */
export const FORMULA_PATTERN = /^'*[=+\-@]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}
