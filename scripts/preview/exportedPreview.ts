import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

import { REPOSITORY_DIRECTORY, runExpoCli } from './expoCli';
import { handlePdfRequest } from './pdfMiddleware';

interface PreviewServer {
  url: string;
  close(): void;
}

/** Builds a static copy of the preview and returns its directory. */
export async function exportPreview(
  mode: 'development' | 'production',
): Promise<string> {
  const outputDirectory = path.join(
    REPOSITORY_DIRECTORY,
    'dev',
    '.expo',
    `export-${mode}`,
  );
  await runExpoCli([
    'export',
    '--platform=web',
    `--output-dir=${outputDirectory}`,
    ...(mode === 'development' ? ['--dev', '--no-minify'] : []),
  ]);
  return outputDirectory;
}

/** Serves an exported preview and its PDF endpoint on a free localhost port. */
export async function servePreview(directory: string): Promise<PreviewServer> {
  const serveFile = sirv(directory);
  const server = createServer((request, response) =>
    handlePdfRequest(request, response, () => serveFile(request, response)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
