import { screen } from '@testing-library/react-native';

import {
  buildDeliveredLine,
  buildEvent,
  buildItem,
  buildPhoto,
} from '@test/builders';
import { readStoredEvents, renderEventDetail } from '@test/eventScreens';
import {
  chooseMenuAction,
  getOpenDialog,
  press,
  pressDialogButton,
  pressTwice,
  renderApp,
  restartApp,
  typeText,
} from '@test/renderApp';

describe('a new event', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await press('Create event');
  });

  test('opens in Event detail after Save', async () => {
    await typeText('Name', 'Gala');
    await press('Save');

    expect(screen.getByRole('heading', { name: 'Gala' })).toBeVisible();
  });

  test('is listed after a restart', async () => {
    await typeText('Name', 'Gala');
    await press('Save');
    await restartApp();

    expect(screen.getByText('Gala')).toBeVisible();
  });

  test('without a name shows the error beside the field', async () => {
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a name/);
  });

  test('has an end date that follows its start date', async () => {
    await typeText('Start date', '2027-07-03');

    expect(screen.getByLabelText('End date').props.value).toBe('2027-07-03');
  });

  test('is created once by a double tap on Save', async () => {
    await typeText('Name', 'Gala');
    await pressTwice('Save');

    expect(await readStoredEvents(services)).toHaveLength(1);
  });

  test('closes without a question when nothing was typed', async () => {
    await press('Cancel');

    expect(screen.getByText('No events yet')).toBeVisible();
  });

  test('keeps typed text when the user declines to discard it', async () => {
    await typeText('Name', 'Gala');
    await press('Cancel');
    await pressDialogButton('Keep editing');

    expect(screen.getByDisplayValue('Gala')).toBeVisible();
  });

  test('is not stored when the user discards it', async () => {
    await typeText('Name', 'Gala');
    await press('Cancel');
    await pressDialogButton('Discard');

    expect(screen.getByText('No events yet')).toBeVisible();
  });

  describe('whose write fails', () => {
    beforeEach(async () => {
      await typeText('Name', 'Gala');
      services.databases.failNext('setMany');
      await press('Save');
    });

    test('stays in the editor', () => {
      expect(screen.getByDisplayValue('Gala')).toBeVisible();
    });

    test.each(['Save', 'Retry'])('is stored once by %s', async buttonName => {
      await press(buttonName);

      expect(await readStoredEvents(services)).toMatchObject([
        { name: 'Gala' },
      ]);
    });
  });
});

describe('an existing event', () => {
  const arch = buildItem();
  const line = buildDeliveredLine(arch, { qty: 2, photos: [buildPhoto()] });

  beforeEach(async () => {
    await renderEventDetail({
      items: [arch],
      events: [buildEvent({ status: 'out', lines: [line] })],
    });
    await press('More actions');
    await chooseMenuAction('Edit details');
  });

  test('shows its edit on the detail screen', async () => {
    await typeText('Venue', 'Elm Barn');
    await press('Save');

    expect(screen.getByText(/Elm Barn/)).toBeVisible();
  });

  test('says what goes with it before it is deleted', async () => {
    await press('Delete event');

    expect(getOpenDialog().message).toMatch(
      /1 evidence photo.*2 units are still out/,
    );
  });

  test('leads back to the list once deleted', async () => {
    await press('Delete event');
    await pressDialogButton('Delete event');

    expect(screen.getByText('No events yet')).toBeVisible();
  });
});

describe('a repeated event', () => {
  const arch = buildItem();
  const archivedSign = buildItem({ name: 'Old sign', archived: true });
  const lines = [arch, archivedSign].map(item =>
    buildDeliveredLine(item, {
      damagedQty: 1,
      returnNote: 'Bent',
      photos: [buildPhoto()],
    }),
  );
  let services;

  beforeEach(async () => {
    services = await renderEventDetail({
      items: [arch, archivedSign],
      events: [buildEvent({ status: 'closed', lines })],
    });
    await press('More actions');
    await chooseMenuAction('Repeat on new dates');
  });

  test('names the items that it skips', () => {
    expect(screen.getByText(/Skipped.*Old sign/)).toBeVisible();
  });

  test('has no return notes or photos', async () => {
    await press('Save');

    const [repeatedEvent] = await readStoredEvents(services);
    expect(
      repeatedEvent.lines.map(line => [line.returnNote, line.photos]),
    ).toEqual([[undefined, []]]);
  });

  test('opens as a Draft after Save', async () => {
    await press('Save');

    expect(screen.getByRole('button', { name: 'Start loading' })).toBeVisible();
  });
});
