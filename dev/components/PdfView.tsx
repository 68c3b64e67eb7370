import './PdfView.css';

import {
  type ComponentType,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';

import type { PdfViewProps } from '@app/services/componentTypes';

import type { FileSystem } from '../storage/fileSystem';

const RENDER_SCALE = 2;

/** Returns a data URI for each page. Headless Chromium has no PDF viewer. */
async function renderPages(pdf: Blob): Promise<string[]> {
  const { getDocumentProxy } = await import('unpdf');
  const pdfDocument = await getDocumentProxy(await pdf.arrayBuffer());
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

export function createPdfView(
  fileSystem: FileSystem,
): ComponentType<PdfViewProps> {
  const renderFile = async (path: string): Promise<string[]> =>
    renderPages(fileSystem.readFile(path));

  return function PdfView({ path, onError }): ReactNode {
    const [pageUris, setPageUris] = useState<string[]>([]);
    const reportError = useEffectEvent(onError);

    useEffect(() => {
      let isCurrent = true;
      renderFile(path).then(
        uris => isCurrent && setPageUris(uris),
        () => isCurrent && reportError(),
      );
      return () => {
        isCurrent = false;
      };
    }, [path]);

    return (
      <div className="pdf-view" role="document" aria-label="PDF" tabIndex={0}>
        {pageUris.map((uri, index) => (
          <img
            key={index}
            src={uri}
            alt={`Page ${index + 1} of ${pageUris.length}`}
          />
        ))}
      </div>
    );
  };
}
