import {
  exportPreview,
  servePreview,
} from '../../../scripts/preview/exportedPreview';

/** Serves a development build, which logs React's warnings, unless `PREVIEW_URL` is set. */
export default async function startServer() {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  const server = await servePreview(await exportPreview('development'));
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
