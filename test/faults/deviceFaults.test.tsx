import { AppState } from 'react-native';
import { screen } from '@testing-library/react-native';

import { listEvents } from '@data/records';
import type { FakeServices } from '@test/fakes/createFakeServices';
import { CAMERA_IMAGE } from '@test/fakes/images';
import { readStoredPhotos, readStoredRecords } from '@test/fakes/storedRecords';
import {
  advanceTime,
  changeAppState,
  getOpenDialog,
  performAction,
  press,
  pressDialogButton,
  renderApp,
  typeText,
} from '@test/renderApp';

import { LISTS, openScreen, party, readStoredLoadedQty } from './scenario';

let services: FakeServices;

beforeEach(async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  services = await renderApp(LISTS);
});

describe('a tick whose write fails', () => {
  beforeEach(async () => {
    await openScreen('Event detail');
    services.databases.failAlways('setMany');
    await press(/White arch/, 'checkbox');
  });

  test('stays ticked, with a notice that outlasts a failed Retry', async () => {
    await press('Retry');

    expect(screen.getByRole('checkbox', { name: /White arch/ })).toBeChecked();
    expect(screen.getByText(/Couldn’t save your changes/)).toBeVisible();
  });

  test('is stored by Retry, which removes the notice', async () => {
    services.databases.clearFaults();

    await press('Retry');

    expect(await readStoredLoadedQty(services)).toBe(2);
    expect(screen.queryByText(/Couldn’t save your changes/)).toBeNull();
  });

  test('is stored when the app goes to the background', async () => {
    services.databases.clearFaults();

    await changeAppState('background');

    expect(await readStoredLoadedQty(services)).toBe(2);
  });
});

test('a full disk keeps a return entry open, and Save works once there is space', async () => {
  await openScreen('Return entry');
  await typeText('Return note', 'Left at the venue');
  services.photoLibrary.queueSelection([CAMERA_IMAGE]);
  await press(/Library/);
  services.files.setFreeSpace(0);
  await press('Save');
  expect(getOpenDialog()?.message).toMatch(/Free up space/);
  await pressDialogButton('OK');

  services.files.setFreeSpace(1_000_000_000);
  await press('Save');

  const [line] = (await readStoredRecords(services)).openEvents[party.id].lines;
  expect(line.returnNote).toBe('Left at the venue');
  expect(readStoredPhotos(services)).toEqual({
    [line.photos[0].fileUri]: expect.stringContaining('1600'),
  });
});

describe('going to the background', () => {
  test('during an edit keeps the typed text and stores nothing', async () => {
    await openScreen('Return entry');
    await typeText('Return note', 'Left at the venue');

    await changeAppState('background');
    await changeAppState('active');

    expect(screen.getByDisplayValue('Left at the venue')).toBeVisible();
    expect(services.databases.counters.writeCount).toBe(0);
  });

  test('during a write stores the change once and then closes the editor', async () => {
    await openScreen('Repeat event');
    const resumeWrite = services.databases.pause('setMany');
    await press('Save');

    await changeAppState('background');
    await performAction(resumeWrite);
    await changeAppState('active');

    expect(services.databases.counters.writeCount).toBe(1);
    expect(listEvents(await readStoredRecords(services))).toHaveLength(3);
    expect(screen.getByRole('button', { name: 'Start loading' })).toBeVisible();
  });
});

test('a time zone change that turns the date back ends Overdue and moves no event', async () => {
  expect(screen.getByLabelText('Overdue, 1 event')).toBeVisible();

  services.setCurrentTime(new Date(2027, 4, 31, 17));
  await advanceTime(60_000);

  expect(screen.getByLabelText('Due back, 1 event')).toBeVisible();
  expect(
    screen.getByRole('button', { name: /Garden wedding/ }),
  ).toHaveTextContent(/Jun 10/);
});
