import { getDraftPhotoPath, getPhotoPath } from '@app/services/paths';
import { createFakeFiles } from '@test/fakes/files';
import {
  CAMERA_IMAGE,
  readFakeImage,
  writeFakeImage,
} from '@test/fakes/images';

import { copyDraftPhotos } from './photoFiles';

test('a partial copy that cannot be deleted is not taken for the photo by the next save', async () => {
  const files = createFakeFiles();
  writeFakeImage(files, getDraftPhotoPath(files, 'arch.jpg'));
  const { copy } = files;
  jest
    .spyOn(files, 'copy')
    .mockImplementationOnce((sourcePath, destinationPath) => {
      files.setFreeSpace(0);
      files.failAlways('remove');
      return copy(sourcePath, destinationPath);
    });
  await copyDraftPhotos(files, ['arch.jpg']);
  files.setFreeSpace(1_000_000);
  files.clearFaults();

  await copyDraftPhotos(files, ['arch.jpg']);

  expect(readFakeImage(files, getPhotoPath(files, 'arch.jpg'))).toEqual(
    CAMERA_IMAGE,
  );
});
