import { hasSpaceForImages } from '@app/features/photos/freeSpace';
import { LOGO_RESIZE_OPTIONS } from '@app/features/photos/resizeOptions';
import { getPhotoPath, getTemporaryDirectory } from '@app/services/paths';
import type {
  ProgressListener,
  ResizeOptions,
  Services,
} from '@app/services/types';
import { PALETTES } from '@app/theme/tokens';
import type { Formatter } from '@data/formatter';
import { getReportFileName } from '@data/reports/fileName';
import { getPageFormat } from '@data/reports/pageFormat';
import { buildReportHtml, getReportPhotos } from '@data/reports/report';
import type { ReportKind } from '@data/reports/reportKind';
import type { EmbeddedImage, ReportSubject } from '@data/reports/types';
import type { Settings } from '@data/schema';

const JPEG_QUALITY = 72;

export interface ReportRequest {
  kind: ReportKind;
  subject: ReportSubject;
  settings: Settings;
  formatter: Formatter;
  /** Aborting skips the remaining photos and the conversion. */
  signal: AbortSignal;
  onProgress: ProgressListener;
}

export type ReportResult =
  | { status: 'created'; path: string; unavailablePhotoCount: number }
  | { status: 'noSpace' | 'failed' | 'aborted' };

/** Resolves to `undefined` for a missing or corrupt file, which never fails a PDF. */
async function embedImage(
  { files, imageResizer }: Services,
  fileName: string,
  options: ResizeOptions,
): Promise<EmbeddedImage | undefined> {
  try {
    const { path, width, height } = await imageResizer.resizeImage(
      getPhotoPath(files, fileName),
      options,
    );
    const base64 = await files
      .read(path, 'base64')
      .finally(() => files.remove(path));
    return {
      dataUri: `data:image/${options.format};base64,${base64}`,
      width,
      height,
    };
  } catch {
    return undefined;
  }
}

/** Writes the PDF to the temporary directory, under the name that a recipient sees. */
export async function createReportPdf(
  services: Services,
  { kind, subject, settings, formatter, signal, onProgress }: ReportRequest,
): Promise<ReportResult> {
  const { files } = services;
  if (!(await hasSpaceForImages(files))) {
    return { status: 'noSpace' };
  }

  const logo = settings.logoUri
    ? await embedImage(services, settings.logoUri, LOGO_RESIZE_OPTIONS)
    : undefined;
  const { photos, maxEdge } = getReportPhotos(kind, subject);
  const imagesByPhotoId = new Map<string, EmbeddedImage>();
  for (const [index, photo] of photos.entries()) {
    if (signal.aborted) {
      break;
    }
    const image = await embedImage(services, photo.fileUri, {
      maxEdge,
      format: 'jpeg',
      quality: JPEG_QUALITY,
    });
    if (image) {
      imagesByPhotoId.set(photo.id, image);
    }
    // The conversion is the last step.
    onProgress((index + 1) / (photos.length + 1));
  }
  if (signal.aborted) {
    return { status: 'aborted' };
  }

  const pageFormat = getPageFormat(services.getLocale().regionCode);
  const html = buildReportHtml(kind, {
    ...subject,
    businessName: settings.businessName,
    logo,
    imagesByPhotoId,
    generatedAt: services.getCurrentTime().toISOString(),
    formatter,
    pageFormat,
    colors: PALETTES.light,
  });
  const directory = `${getTemporaryDirectory(files)}/reports/${services.createId()}`;
  const path = `${directory}/${getReportFileName(kind, subject.event)}`;
  await files.move(await services.pdf.createPdf({ html, ...pageFormat }), path);
  return {
    status: 'created',
    path,
    unavailablePhotoCount: photos.filter(
      photo => !imagesByPhotoId.has(photo.id),
    ).length,
  };
}
