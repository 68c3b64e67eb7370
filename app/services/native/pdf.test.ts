import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';

import { files } from './files';
import { pdf } from './pdf';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('./files', () => ({
  files: { getSize: jest.fn(), remove: jest.fn() },
}));

const REQUEST = {
  html: '<head></head><p>Arch</p>',
  pageWidth: 595.28,
  pageHeight: 841.89,
  pageMargin: 36,
};

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  generatePDF.mockResolvedValue({ filePath: '/cache/1.pdf' });
  files.getSize.mockResolvedValue(2048);
});

afterEach(() => jest.useRealTimers());

test('returns the path of the PDF', async () => {
  expect(await pdf.createPdf(REQUEST)).toBe('/cache/1.pdf');
});

test('prints white pages of an integer size to the default directory', async () => {
  await pdf.createPdf(REQUEST);

  const [options] = generatePDF.mock.lastCall;
  expect(options).toMatchObject({
    width: 595,
    height: 842,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
    fileName: expect.stringMatching(/^[\w-]{3,}$/),
  });
  expect(options).not.toHaveProperty('directory');
});

test('applies the margin as padding on iOS and as a page rule on Android', async () => {
  await pdf.createPdf(REQUEST);

  const [{ html, padding }] = generatePDF.mock.lastCall;
  expect({ html, padding }).toEqual(
    Platform.select({
      ios: { html: REQUEST.html, padding: 36 },
      android: {
        html: '<head><style>@page { margin: 36pt; }</style></head><p>Arch</p>',
      },
    }),
  );
});

test('rejects when the conversion fails', async () => {
  generatePDF.mockRejectedValue(new Error('PDF_WRITE_FAILED'));

  await expect(pdf.createPdf(REQUEST)).rejects.toThrow('PDF_WRITE_FAILED');
});

test('rejects when the library resolves without writing the file', async () => {
  files.getSize.mockRejectedValue(new Error('ENOENT'));

  await expect(pdf.createPdf(REQUEST)).rejects.toThrow('ENOENT');
});

test('deletes and rejects an empty file', async () => {
  files.getSize.mockResolvedValue(0);

  await expect(pdf.createPdf(REQUEST)).rejects.toThrow('empty');
  expect(files.remove).toHaveBeenCalledWith('/cache/1.pdf');
});

test('starts the next conversion only once a stalled one has timed out', async () => {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));

  const results = Promise.allSettled([
    pdf.createPdf(REQUEST),
    pdf.createPdf(REQUEST),
  ]);
  await jest.advanceTimersByTimeAsync(44_999);
  expect(generatePDF).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);

  const [stalledResult, nextResult] = await results;
  expect(stalledResult.reason.message).toContain('timed out');
  expect(nextResult.value).toBe('/cache/1.pdf');
});
