// PDF.js uses standard APIs that Node 20 lacks, such as `Iterator`.
import 'core-js/stable';

import { readFile } from 'node:fs/promises';
import { extractImages, extractText, getDocumentProxy } from 'unpdf';

/** Returns the content of the PDF at `path`. Whitespace in `text` is collapsed. */
export async function readPdf(path: string) {
  const pdf = await getDocumentProxy(new Uint8Array(await readFile(path)));
  const { text: pageTexts } = await extractText(pdf);
  const imagesByPage = await Promise.all(
    pageTexts.map((_, index) => extractImages(pdf, index + 1)),
  );
  return {
    text: pageTexts.join(' ').replace(/\s+/g, ' '),
    pageCount: pageTexts.length,
    imageCount: imagesByPage.flat().length,
  };
}
