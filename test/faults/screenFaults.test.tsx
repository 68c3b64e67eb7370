import { screen } from '@testing-library/react-native';
import { Provider as StoreProvider } from 'react-redux';

import { replaceRecords } from '@app/redux/thunks';
import { buildRecords } from '@test/builders';
import type { FakeServices } from '@test/fakes/createFakeServices';
import { readStoredRecords } from '@test/fakes/storedRecords';
import {
  getOpenDialog,
  openTab,
  performAction,
  press,
  pressDialogButton,
  pressTwice,
  renderApp,
  typeText,
} from '@test/renderApp';

import {
  arch,
  LISTS,
  openScreen,
  party,
  readStoredLoadedQty,
} from './scenario';

/** Replaces the records under the open screen, as a restore does. */
async function replaceAppRecords(records) {
  const { store } = screen.UNSAFE_getByType(StoreProvider).props;
  await performAction(() => store.dispatch(replaceRecords(records)));
}

let services: FakeServices;

beforeEach(async () => {
  services = await renderApp(LISTS);
});

describe('a double tap', () => {
  test.each([
    ['Event editor', 'Mark delivered'],
    ['Save as kit', 'Mark delivered'],
    ['Return entry', 'Close'],
    ['Report damage', 'Edit'],
    ['Kit editor', /Ceremony/],
    ['Category editor', 'New category'],
    ['Business editor', /^Categories/],
  ])(
    'on Save in %s writes once and goes back one screen',
    async (screenName, expectedButton) => {
      await openScreen(screenName);

      await pressTwice('Save');

      expect(services.databases.counters.writeCount).toBe(1);
      expect(
        screen.getByRole('button', { name: expectedButton }),
      ).toBeVisible();
    },
  );

  test('on Write off asks once and lowers the total once', async () => {
    await openScreen('Mark repaired');

    await pressTwice('Write off 3');
    await pressDialogButton('Write off');

    expect(getOpenDialog()).toBeUndefined();
    expect((await readStoredRecords(services)).items[arch.id].totalQty).toBe(6);
  });

  test('on “Save and add another” stores one item', async () => {
    await openScreen('New item');
    await typeText('Name', 'Festoon');

    await pressTwice('Save and add another');

    expect(Object.keys((await readStoredRecords(services)).items)).toHaveLength(
      2,
    );
  });

  test('on Close records the missing unit once, without an error', async () => {
    await press(/Graduation party/);

    await pressTwice('Close');

    const { conditionRecords } = await readStoredRecords(services);
    expect(getOpenDialog()).toBeUndefined();
    expect(
      Object.values(conditionRecords).filter(
        record => record.eventId === party.id,
      ),
    ).toMatchObject([{ condition: 'missing', qty: 1 }]);
  });

  test('on Load all can still be undone', async () => {
    await openScreen('Event detail');

    await pressTwice('Load all');
    await press('Undo');

    expect(await readStoredLoadedQty(services)).toBe(0);
  });

  test('on Export PDF opens one preview', async () => {
    await openScreen('Event detail');

    await pressTwice('Export PDF');
    await press('Done');

    expect(
      screen.getByRole('button', { name: 'Mark delivered' }),
    ).toBeVisible();
  });

  test('on Share inventory shares one file', async () => {
    await openScreen('Spreadsheets');

    await pressTwice('Share inventory');

    expect(services.share.sharedFiles).toHaveLength(1);
  });
});

describe('when a restore removes its record', () => {
  const OTHER_RECORDS = {
    ...buildRecords(),
    categories: { linens: { id: 'linens', name: 'Linens', sort: 0 } },
  };

  test.each([
    ['Event detail', 'No events yet'],
    ['Item detail', 'Add your first piece'],
    ['PDF preview', 'This event is gone'],
    ['Return entry', 'This item is no longer on the event.'],
  ])('%s gives way to “%s”', async (screenName, expectedText) => {
    await openScreen(screenName);

    await replaceAppRecords(OTHER_RECORDS);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('the item picker says that the event is gone', async () => {
    await openScreen('Event detail');
    await press(/Packing/, 'tab');
    await press('Add items');

    await replaceAppRecords(OTHER_RECORDS);

    expect(screen.getByText('This event is gone')).toBeVisible();
  });

  test.each([
    ['Event editor', /no longer exists/],
    ['Item editor', /has been deleted/],
    ['Report damage', /has been deleted/],
    ['Mark repaired', /no longer need attention/],
    ['Kit editor', /has been deleted/],
    ['Category editor', /has been deleted/],
  ])(
    'Save in %s explains it and stores nothing',
    async (screenName, expectedMessage) => {
      await openScreen(screenName);
      await replaceAppRecords(OTHER_RECORDS);

      await press('Save');

      expect(getOpenDialog()?.message).toMatch(expectedMessage);
      expect(await readStoredRecords(services)).toEqual(OTHER_RECORDS);
    },
  );

  test('a detail screen in another tab is left on return to that tab', async () => {
    await openScreen('Event detail');
    await openTab('Settings');
    await replaceAppRecords(OTHER_RECORDS);

    await openTab('Events');

    expect(screen.getByText('No events yet')).toBeVisible();
  });
});

describe('a render error', () => {
  beforeEach(async () => {
    // React logs each error that a boundary catches.
    jest.mocked(console.error).mockImplementation(() => {});
    jest.spyOn(services.components, 'DatePicker').mockImplementation(() => {
      throw new Error('Injected render error');
    });
    await openScreen('Event editor');
  });

  test('shows a message instead of a blank app', () => {
    expect(screen.getByText('Something went wrong')).toBeVisible();
  });

  test('is left with Try again, which shows the records', async () => {
    await press('Try again');

    expect(
      screen.getByRole('button', { name: /Garden wedding/ }),
    ).toBeVisible();
  });
});
