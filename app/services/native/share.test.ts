import Share from 'react-native-share';

import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('./files', () => ({ files: { cacheDirectory: '/cache' } }));

const FILE = { path: '/cache/exports/Gala.pdf', mimeType: 'application/pdf' };

afterEach(() => jest.resetAllMocks());

test('shares one file URI with its MIME type', async () => {
  await share.shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'file:///cache/exports/Gala.pdf',
      type: 'application/pdf',
    }),
  );
});

test('resolves when the user dismisses the sheet', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  });

  await expect(share.shareFile(FILE)).resolves.toBeUndefined();
});

test('rejects when the sheet cannot open', async () => {
  Share.open.mockRejectedValue(new Error('not_available'));

  await expect(share.shareFile(FILE)).rejects.toThrow('not_available');
});

test('rejects a file outside the cache directory, which Android cannot share', async () => {
  await expect(
    share.shareFile({ ...FILE, path: '/documents/Gala.pdf' }),
  ).rejects.toThrow('inside /cache');
  expect(Share.open).not.toHaveBeenCalled();
});
