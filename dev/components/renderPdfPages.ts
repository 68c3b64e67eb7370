import { getDocument } from 'unpdf/pdfjs';

const RENDER_SCALE = 2;

/** Returns a data URI for each page. Headless Chromium has no PDF viewer. */
export async function renderPdfPages(pdf: Blob): Promise<string[]> {
  const pdfDocument = await getDocument({ data: await pdf.arrayBuffer() })
    .promise;
  const pageUris = [];
  for (let pageNumber = 1; pageNumber <= pdfDocument.numPages; pageNumber++) {
    const page = await pdfDocument.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    await page.render({ canvas, viewport }).promise;
    pageUris.push(canvas.toDataURL());
  }
  await pdfDocument.loadingTask.destroy();
  return pageUris;
}
