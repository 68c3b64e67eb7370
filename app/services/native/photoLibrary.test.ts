import { launchImageLibrary } from 'react-native-image-picker';

import { files } from './files';
import { photoLibrary } from './photoLibrary';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('./files', () => ({ files: { remove: jest.fn() } }));

function buildAsset(name) {
  return { uri: `file:///cache/${name}`, fileSize: 2048 };
}

afterEach(() => jest.resetAllMocks());

test('asks for compatible photos without the library permission', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  await photoLibrary.selectPhotos(4);

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    selectionLimit: 4,
    assetRepresentationMode: 'compatible',
    includeExtra: false,
  });
});

test.each([
  ['canceled', { didCancel: true }],
  ['denied', { errorCode: 'permission' }],
])('reports a %s selection', async (status, response) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await photoLibrary.selectPhotos(1)).toEqual({ status });
});

test('rejects any other error, which the library resolves', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others' });

  await expect(photoLibrary.selectPhotos(1)).rejects.toThrow('others');
});

test('keeps the photos that loaded and counts the others', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [buildAsset('a%20b.jpg'), { uri: 'file:///cache/cloud-only.jpg' }],
  });

  expect(await photoLibrary.selectPhotos(5)).toEqual({
    status: 'selected',
    paths: ['/cache/a b.jpg'],
    failedCount: 1,
  });
});

test('deletes the photos past maxCount that an older Android picker returns', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [buildAsset('a.jpg'), buildAsset('b.jpg')],
  });

  const { paths } = await photoLibrary.selectPhotos(1);

  expect(paths).toEqual(['/cache/a.jpg']);
  expect(files.remove.mock.calls.map(([path]) => path)).toEqual([
    '/cache/b.jpg',
  ]);
});

test('rejects a maxCount of 0, which the library reads as unlimited', async () => {
  await expect(photoLibrary.selectPhotos(0)).rejects.toThrow(RangeError);
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('cancels a second selection while the picker is open', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [buildAsset('a.jpg')] });

  const selections = await Promise.all([
    photoLibrary.selectPhotos(1),
    photoLibrary.selectPhotos(1),
  ]);

  expect(selections.map(({ status }) => status)).toEqual([
    'selected',
    'canceled',
  ]);
  expect(launchImageLibrary).toHaveBeenCalledTimes(1);
});
