import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { chromium } from '@playwright/test';
import { z } from 'zod';

import { PDF_ENDPOINT } from '../../dev/pdfEndpoint';
import { findChromium } from './chromium';

const POINTS_PER_INCH = 72;
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const pdfRequestSchema = z.object({
  html: z.string(),
  pageWidth: z.number().positive(),
  pageHeight: z.number().positive(),
  pageMargin: z.number().nonnegative(),
});

function formatInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

function isLocalRequest({ socket, headers }: IncomingMessage): boolean {
  return (
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    LOCAL_ORIGIN.test(headers.origin ?? '')
  );
}

async function printPdf(request: IncomingMessage): Promise<Buffer> {
  const { html, pageWidth, pageHeight, pageMargin } = pdfRequestSchema.parse(
    await json(request),
  );
  const margin = formatInches(pageMargin);
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.setContent(html);
    return await page.pdf({
      width: formatInches(pageWidth),
      height: formatInches(pageHeight),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

/** Serves `PDF_ENDPOINT` to pages on this machine and passes on other requests. */
export function handlePdfRequest(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  if (request.method !== 'POST' || request.url !== PDF_ENDPOINT) {
    next();
    return;
  }
  if (!isLocalRequest(request)) {
    response.writeHead(403).end(`${PDF_ENDPOINT} requires a localhost origin`);
    return;
  }
  printPdf(request).then(
    pdf =>
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf),
    (error: unknown) => {
      console.error(`POST ${PDF_ENDPOINT} failed:`, error);
      response
        .writeHead(500, { 'Content-Type': 'text/plain' })
        .end(String(error));
    },
  );
}
