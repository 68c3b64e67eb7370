import { Platform } from 'react-native';
import { generatePDF, type PDFOptions } from 'react-native-html-to-pdf';
import uuid from 'react-native-uuid';

import { createTaskQueue } from '../taskQueue';
import type { PdfRequest, PdfService } from '../types';
import { files } from './files';

/** iOS has no timeout of its own and never reports a failed page load. */
const TIMEOUT_MS = 45_000;

// A second conversion replaces the first on iOS and is rejected on Android.
const enqueueConversion = createTaskQueue();

/** iOS ignores `@page` margins, and Android ignores `padding`. */
function applyMargin({ html, pageMargin }: PdfRequest): PDFOptions {
  if (Platform.OS === 'ios') {
    return { html, padding: pageMargin };
  }
  const pageStyle = `<style>@page { margin: ${pageMargin}pt; }</style>`;
  return { html: html.replace('</head>', `${pageStyle}</head>`) };
}

function rejectAfterTimeout<Result>(task: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`generatePDF timed out after ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
    task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function convertHtmlToPdf(request: PdfRequest): Promise<string> {
  const { filePath } = await rejectAfterTimeout(
    generatePDF({
      ...applyMargin(request),
      fileName: uuid.v4(),
      width: Math.round(request.pageWidth),
      height: Math.round(request.pageHeight),
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    }),
  );
  // iOS resolves even when it could not write the file.
  if ((await files.getSize(filePath)) === 0) {
    await files.remove(filePath);
    throw new Error(`generatePDF wrote an empty file (filePath=${filePath})`);
  }
  return filePath;
}

export const pdf: PdfService = {
  createPdf: request => enqueueConversion(() => convertHtmlToPdf(request)),
};
