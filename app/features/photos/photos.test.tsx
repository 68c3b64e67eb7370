import { fireEvent, screen } from '@testing-library/react-native';

import { PALETTES } from '@app/theme/tokens';
import type { Photo, Settings } from '@data/schema';
import { buildItem, buildPhoto } from '@test/builders';
import type { FakeServices } from '@test/fakes/createFakeServices';
import { CAMERA_IMAGE } from '@test/fakes/images';
import { readStoredRecords } from '@test/fakes/storedRecords';
import {
  chooseMenuAction,
  openTab,
  performAction,
  press,
  pressDialogButton,
  renderApp,
  typeText,
} from '@test/renderApp';

const ITEM = buildItem();

const buildPhotos = (length: number) =>
  Array.from({ length }, () => buildPhoto());

async function openItem(photos: Photo[] = [], settings?: Partial<Settings>) {
  const services = await renderApp({ items: [{ ...ITEM, photos }], settings });
  await openTab('Inventory');
  await press(/White arch/);
  return services;
}

async function openItemEditor(photos?: Photo[], settings?: Partial<Settings>) {
  const services = await openItem(photos, settings);
  await press('Edit');
  return services;
}

async function readPhotos(services: FakeServices) {
  return (await readStoredRecords(services)).items[ITEM.id].photos;
}

describe('the camera', () => {
  test('takes several photos in a row', async () => {
    await openItemEditor();

    await press('Camera');
    await press('Take photo');
    await press('Take another');
    await press('Take photo');
    await press('Use 2 photos');

    expect(screen.getByText('Photos · 2 of 10')).toBeVisible();
  });

  test('deletes the file of a retaken photo', async () => {
    const { files } = await openItemEditor();

    await press('Camera');
    await press('Take photo');
    await press('Retake');

    expect(files.listPaths()).toEqual([]);
  });

  test('fires the flash once it is turned on', async () => {
    const { camera } = await openItemEditor();

    await press('Camera');
    await press('Turn flash on');
    await press('Take photo');

    expect(camera.captures).toEqual([{ isFlashOn: true }]);
  });

  test('names the review and hides the flash while a photo is reviewed', async () => {
    await openItemEditor();

    await press('Camera');
    await press('Take photo');

    expect(
      screen.getByRole('heading', { name: 'Review photo' }),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText('Turn flash on')).toBeNull();
  });

  test('offers no further photo at the limit', async () => {
    await openItemEditor(buildPhotos(9));

    await press('Camera');
    await press('Take photo');

    expect(screen.queryByText('Take another')).toBeNull();
  });

  test('stays open after a failed capture', async () => {
    const { camera } = await openItemEditor();
    camera.failNext('capturePhoto');

    await press('Camera');
    await press('Take photo');

    expect(screen.getByText(/Couldn’t take the photo/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('points to the library on a device without a camera', async () => {
    const { camera } = await openItemEditor();
    camera.isAvailable = false;

    await press('Camera');

    expect(screen.getByText(/The camera isn’t available/)).toBeVisible();
  });

  test('does not open when the disk is nearly full', async () => {
    const { files } = await openItemEditor();
    files.setFreeSpace(1_000);

    await press('Camera');

    expect(screen.getByText(/isn’t enough free space/)).toBeVisible();
  });
});

describe('the library', () => {
  test('explains a full disk before it opens', async () => {
    const { files } = await openItemEditor();
    files.setFreeSpace(1_000);

    await press('Library');

    expect(screen.getByText(/isn’t enough free space/)).toBeVisible();
  });

  test('keeps the readable photos of a selection', async () => {
    const { photoLibrary } = await openItemEditor();
    photoLibrary.queueSelection(['unreadable', CAMERA_IMAGE], 1);

    await press('Library');

    expect(screen.getByText('Photos · 1 of 10')).toBeVisible();
    expect(screen.getByText(/2 photos couldn’t be read/)).toBeVisible();
  });

  test('shows progress and disables Save during an import', async () => {
    const { photoLibrary, imageResizer } = await openItemEditor();
    photoLibrary.queueSelection([CAMERA_IMAGE, CAMERA_IMAGE]);
    imageResizer.pause('resizeImage');

    await press('Library');

    expect(screen.getByText('Adding photo 1 of 2…')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('stops at 10 photos', async () => {
    const { photoLibrary } = await openItemEditor(buildPhotos(9));
    photoLibrary.queueSelection([CAMERA_IMAGE, CAMERA_IMAGE]);

    await press('Library');

    expect(screen.getByText('Photos · 10 of 10')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Library' })).toBeNull();
  });

  test('offers Open Settings when access is denied', async () => {
    const { photoLibrary } = await openItemEditor();
    photoLibrary.queueDenial();

    await press('Library');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  });

  test('stores a long edge of 2400 px at high quality', async () => {
    const services = await openItemEditor([], { photoQuality: 'high' });
    services.photoLibrary.queueSelection([{ width: 3000, height: 4000 }]);

    await press('Library');
    await press('Save');

    expect(await readPhotos(services)).toMatchObject([
      { width: 1800, height: 2400 },
    ]);
  });

  test('leaves no file when the editor is canceled', async () => {
    const { photoLibrary, files } = await openItemEditor();
    photoLibrary.queueSelection([CAMERA_IMAGE]);

    await press('Library');
    await press('Cancel');
    await pressDialogButton('Discard');

    expect(files.listPaths()).toEqual([]);
  });

  test('saves straight to an item from its empty picture', async () => {
    const services = await openItem();
    services.photoLibrary.queueSelection([CAMERA_IMAGE, CAMERA_IMAGE]);

    await press('Add a photo');
    await chooseMenuAction('Library');

    expect(await readPhotos(services)).toHaveLength(2);
  });
});

describe('the viewer', () => {
  test('uses the dark palette in the light theme', async () => {
    await openItem(buildPhotos(1));

    await press('View photos');

    expect(screen.getByText('1 of 1')).toHaveStyle({
      color: PALETTES.dark.textPrimary,
    });
  });

  test('saves a caption', async () => {
    const services = await openItemEditor(buildPhotos(1));

    await press('Photo 1');
    await typeText('Caption', 'Front');
    await press('Done');
    await press('Save');

    expect(await readPhotos(services)).toMatchObject([{ caption: 'Front' }]);
  });

  test('stays open on a caption that is too long', async () => {
    await openItemEditor(buildPhotos(1));

    await press('Photo 1');
    await typeText('Caption', 'x'.repeat(81));
    await press('Done');

    expect(screen.getByText('Use 80 characters or fewer.')).toBeOnTheScreen();
  });

  test('moves the chosen cover to the front', async () => {
    const [first, second] = buildPhotos(2);
    const services = await openItemEditor([first, second]);

    await press('Photo 2');
    await press('Use as cover');
    await press('Done');
    await press('Save');

    expect(await readPhotos(services)).toEqual([second, first]);
  });

  test('deletes a photo’s file only on Save', async () => {
    const { files } = await openItemEditor(buildPhotos(1));

    await press('Photo 1');
    await press('Delete photo');
    await pressDialogButton('Delete photo');
    expect(files.listPaths()).toHaveLength(1);
    await press('Save');

    expect(files.listPaths()).toEqual([]);
  });

  test('pages through stored photos without editing controls', async () => {
    await openItem([buildPhoto(), buildPhoto({ caption: 'Back' })]);

    await press('View photos');
    await press('Next photo');

    expect(screen.getByText('Back')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Delete photo')).toBeNull();
  });

  test('shows a placeholder for a missing file', async () => {
    await openItem([buildPhoto({ caption: 'Front' })]);

    await press('View photos');
    await performAction(() =>
      fireEvent(screen.getByLabelText('Front'), 'error', {
        nativeEvent: { error: 'ENOENT' },
      }),
    );

    expect(screen.getByText('Photo unavailable')).toBeOnTheScreen();
  });
});
