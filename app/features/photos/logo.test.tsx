import { screen } from '@testing-library/react-native';

import { getPhotoPath } from '@app/services/paths';
import { CAMERA_IMAGE } from '@test/fakes/images';
import { readStoredRecords } from '@test/fakes/storedRecords';
import {
  chooseMenuAction,
  openTab,
  press,
  pressElement,
  renderApp,
  typeText,
} from '@test/renderApp';

describe('the business editor', () => {
  async function openBusinessEditor() {
    const services = await renderApp({
      settings: { businessName: 'Petal Co', logoUri: 'old.png' },
    });
    await openTab('Settings');
    await pressElement(screen.getByText('Petal Co'));
    return services;
  }

  test('saves the business name', async () => {
    await openBusinessEditor();

    await typeText('Business name', 'Fern Hire');
    await press('Save');

    expect(screen.getByText('Fern Hire')).toBeVisible();
  });

  test('replaces the logo with a 600 px PNG under a new name', async () => {
    const services = await openBusinessEditor();
    services.photoLibrary.queueSelection([CAMERA_IMAGE]);

    await press('Change logo');
    await chooseMenuAction('Library');
    await press('Save');

    const { logoUri = '' } = (await readStoredRecords(services)).settings;
    expect(logoUri).toMatch(/^generated-\d+\.png$/);
    expect(services.imageResizer.calls).toMatchObject([
      { options: { maxEdge: 600, format: 'png' } },
    ]);
    expect(services.files.listPaths()).toEqual([
      getPhotoPath(services.files, logoUri),
    ]);
  });

  test('deletes the file of a removed logo', async () => {
    const { files } = await openBusinessEditor();

    await press('Change logo');
    await chooseMenuAction('Remove logo');
    await press('Save');

    expect(files.listPaths()).toEqual([]);
  });
});
