import { getDraftPhotoPath, getPhotoPath } from '@app/services/paths';
import { buildPhoto } from '@test/builders';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { writeFakeImage } from '@test/fakes/images';

import { createDraftFiles } from './draftFiles';
import { PHOTO_RESIZE_OPTIONS } from './resizeOptions';

function setUpDraftFiles(sourceCount = 1) {
  const services = createFakeServices();
  const draftFiles = createDraftFiles(services);
  const onResult = jest.fn();
  const sourcePaths = Array.from(
    { length: sourceCount },
    (_, index) => `/device/cache/source-${index}.jpg`,
  );
  sourcePaths.forEach(path => writeFakeImage(services.files, path));
  return {
    ...services,
    draftFiles,
    onResult,
    importImages: () =>
      draftFiles.importImages(
        sourcePaths,
        PHOTO_RESIZE_OPTIONS.standard,
        onResult,
      ),
    getResults: () => onResult.mock.calls.map(([result]) => result),
  };
}

describe('importImages', () => {
  test('reports the dimensions that the resizer returns', async () => {
    const { importImages, getResults } = setUpDraftFiles();

    await importImages();

    expect(getResults()).toMatchObject([
      { fileUri: 'generated-1.jpg', width: 1600, height: 1200 },
    ]);
  });

  test('replaces the source file with a draft file', async () => {
    const { importImages, files } = setUpDraftFiles();

    await importImages();

    expect(files.listPaths()).toEqual([
      getDraftPhotoPath(files, 'generated-1.jpg'),
    ]);
  });

  test('continues after an unreadable image', async () => {
    const { importImages, getResults, imageResizer } = setUpDraftFiles(2);
    imageResizer.failNext('resizeImage');

    await importImages();

    expect(getResults()).toMatchObject(['unreadable', { width: 1600 }]);
  });

  test('does not call the resizer when the disk is nearly full', async () => {
    const { importImages, getResults, files, imageResizer } = setUpDraftFiles();
    files.setFreeSpace(1_000);

    await importImages();

    expect(getResults()).toEqual(['noSpace']);
    expect(imageResizer.calls).toEqual([]);
  });
});

describe('copyPhotos', () => {
  test('gives a copy its own id and file and keeps the caption', async () => {
    const { draftFiles, onResult, getResults, files } = setUpDraftFiles(0);
    const photo = buildPhoto({ caption: 'Front' });
    writeFakeImage(files, getPhotoPath(files, photo.fileUri));

    await draftFiles.copyPhotos([photo], onResult);

    expect(getResults()).toEqual([
      { ...photo, id: 'generated-1', fileUri: 'generated-1.jpg' },
    ]);
    expect(files.listPaths()).toHaveLength(2);
  });
});

describe('removeAll', () => {
  test('also deletes the files of an import that is in progress', async () => {
    const { importImages, draftFiles, files } = setUpDraftFiles(3);

    await Promise.all([importImages(), draftFiles.removeAll()]);

    expect(files.listPaths()).toEqual([]);
  });
});
