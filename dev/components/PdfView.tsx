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

export function createPdfView(
  fileSystem: FileSystem,
): ComponentType<PdfViewProps> {
  async function renderFile(path: string): Promise<string[]> {
    // PDF.js is large, so it loads on first use.
    const { renderPdfPages } = await import('./renderPdfPages');
    return renderPdfPages(fileSystem.readFile(path));
  }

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
