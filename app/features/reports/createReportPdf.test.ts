import { getPhotoPath } from '@app/services/paths';
import { INITIAL_RECORDS } from '@data/initialRecords';
import {
  buildDeliveredLine,
  buildEvent,
  buildItem,
  buildPhoto,
  FORMATTER,
} from '@test/builders';
import {
  createFakeServices,
  type FakeServicesOptions,
} from '@test/fakes/createFakeServices';
import { writeFakeImage } from '@test/fakes/images';

import { createReportPdf, type ReportRequest } from './createReportPdf';

function setUpReport(options?: FakeServicesOptions) {
  const services = createFakeServices(options);
  const photos = [buildPhoto(), buildPhoto(), buildPhoto()];
  const photoPaths = photos.map(photo =>
    getPhotoPath(services.files, photo.fileUri),
  );
  photoPaths.forEach(path => writeFakeImage(services.files, path));
  const event = buildEvent({
    lines: [buildDeliveredLine(buildItem(), { photos })],
  });
  const createPdf = (overrides?: Partial<ReportRequest>) =>
    createReportPdf(services, {
      kind: 'record',
      subject: { event, itemsById: {} },
      settings: INITIAL_RECORDS.settings,
      formatter: FORMATTER,
      signal: new AbortController().signal,
      onProgress: () => {},
      ...overrides,
    });
  return { ...services, photoPaths, createPdf };
}

describe('createReportPdf', () => {
  test('leaves only the named PDF in the cache directory', async () => {
    const { createPdf, files } = setUpReport();

    await createPdf();

    expect(files.listPaths(files.cacheDirectory)).toEqual([
      expect.stringMatching(/\/Garden-wedding-Event-record-2027-06-10\.pdf$/),
    ]);
  });

  test('embeds photos as small data URIs', async () => {
    const { createPdf, imageResizer, pdf } = setUpReport();

    await createPdf();

    expect(imageResizer.calls.map(call => call.options.maxEdge)).toEqual([
      400, 400, 400,
    ]);
    expect(
      pdf.requests[0].html.match(/data:image\/jpeg;base64,/g),
    ).toHaveLength(3);
  });

  test('succeeds when a photo file and the logo file are missing', async () => {
    const { createPdf, files, photoPaths } = setUpReport();
    await files.remove(photoPaths[0]);

    const result = await createPdf({
      settings: { ...INITIAL_RECORDS.settings, logoUri: 'missing.png' },
    });

    expect(result).toMatchObject({
      status: 'created',
      unavailablePhotoCount: 1,
    });
  });

  test('uses the page size of the region', async () => {
    const { createPdf, pdf } = setUpReport({
      locale: { languageTag: 'en-GB', regionCode: 'GB' },
    });

    await createPdf();

    expect(pdf.requests).toMatchObject([{ pageWidth: 595, pageHeight: 842 }]);
  });

  test('reports progress after each photo', async () => {
    const onProgress = jest.fn();

    await setUpReport().createPdf({ onProgress });

    expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [0.75]]);
  });

  test('skips the remaining work once aborted', async () => {
    const { createPdf, imageResizer, pdf } = setUpReport();
    const controller = new AbortController();

    await createPdf({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(imageResizer.calls).toHaveLength(1);
    expect(pdf.requests).toEqual([]);
  });

  test('refuses when the disk is nearly full', async () => {
    const { createPdf, files } = setUpReport();
    files.setFreeSpace(1_000);

    expect(await createPdf()).toEqual({ status: 'noSpace' });
  });
});
