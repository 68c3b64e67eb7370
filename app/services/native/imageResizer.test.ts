import ImageResizer from '@bam.tech/react-native-image-resizer';

import { imageResizer } from './imageResizer';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));

const { createResizedImage } = ImageResizer;
const OPTIONS = { maxEdge: 1600, format: 'jpeg', quality: 80 };
const RESIZED_IMAGE = { path: '/cache/1.jpg', width: 1200, height: 1600 };

beforeEach(() => {
  createResizedImage
    .mockReset()
    .mockResolvedValue({ ...RESIZED_IMAGE, uri: 'file:///cache/1.jpg' });
});

test.each([
  ['jpeg', 'JPEG'],
  ['png', 'PNG'],
])(
  'keeps a %s upright, bounded and free of metadata',
  async (format, expectedFormat) => {
    await imageResizer.resizeImage('/cache/a.heic', { ...OPTIONS, format });

    expect(createResizedImage).toHaveBeenCalledWith(
      'file:///cache/a.heic',
      1600,
      1600,
      expectedFormat,
      80,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
  },
);

test('returns the path and dimensions that the library reports', async () => {
  expect(await imageResizer.resizeImage('/cache/a.jpg', OPTIONS)).toEqual(
    RESIZED_IMAGE,
  );
});

test('resizes one image at a time', async () => {
  const calls = [];
  createResizedImage.mockImplementation(async () => {
    calls.push('start');
    await new Promise(resolve => setTimeout(resolve));
    calls.push('end');
    return RESIZED_IMAGE;
  });

  await Promise.all([
    imageResizer.resizeImage('/cache/a.jpg', OPTIONS),
    imageResizer.resizeImage('/cache/b.jpg', OPTIONS),
  ]);

  expect(calls).toEqual(['start', 'end', 'start', 'end']);
});

test('resizes the next image after a failure', async () => {
  createResizedImage.mockRejectedValueOnce(new Error('Unable to load source'));

  const results = await Promise.allSettled([
    imageResizer.resizeImage('/cache/corrupt.jpg', OPTIONS),
    imageResizer.resizeImage('/cache/b.jpg', OPTIONS),
  ]);

  expect(results.map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});
