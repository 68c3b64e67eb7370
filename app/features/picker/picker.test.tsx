import { screen } from '@testing-library/react-native';

import {
  buildConditionRecord,
  buildEvent,
  buildItem,
  buildKit,
  buildLine,
  getDefaultCategoryId,
  type RecordLists,
} from '@test/builders';
import type { FakeServices } from '@test/fakes/createFakeServices';
import { readStoredRecords } from '@test/fakes/storedRecords';
import {
  getOpenDialog,
  press,
  pressDialogButton,
  pressTwice,
  renderApp,
  typeQuantity,
  typeText,
} from '@test/renderApp';

const arch = buildItem({ name: 'White arch', totalQty: 2 });
const chair = buildItem({
  name: 'Gold chair',
  totalQty: 120,
  categoryId: getDefaultCategoryId('Furniture'),
});
const event = buildEvent({ name: 'Garden wedding' });
const otherEvent = buildEvent({
  name: 'Gala',
  lines: [buildLine(arch, { qty: 2 })],
});

async function openPicker(lists: RecordLists = {}) {
  const services = await renderApp({
    items: [arch, chair],
    events: [event],
    ...lists,
  });
  await press(/Garden wedding/);
  await press('Add items');
  return services;
}

async function toggleRow(name: RegExp) {
  await press(name, 'checkbox');
}

async function readStoredLines(services: FakeServices) {
  const { openEvents } = await readStoredRecords(services);
  return openEvents[event.id].lines.map(line => `${line.qty} ${line.itemName}`);
}

describe('items', () => {
  test('adds the selected items with their quantities', async () => {
    const services = await openPicker();
    await toggleRow(/White arch/);
    await toggleRow(/Gold chair/);
    await typeQuantity('Gold chair quantity', 24);
    await press('Add 2 items');

    expect(screen.getByRole('button', { name: 'Start loading' })).toBeVisible();
    expect(await readStoredLines(services)).toEqual([
      '1 White arch',
      '24 Gold chair',
    ]);
  });

  test('does not count the event as its own conflict', async () => {
    await openPicker({
      events: [{ ...event, lines: [buildLine(arch, { qty: 2 })] }],
    });

    expect(screen.getByText('2 of 2 free')).toBeVisible();
    expect(screen.getByText('2 already on this event')).toBeVisible();
  });

  test('names the event that holds a fully booked item', async () => {
    await openPicker({ events: [event, otherEvent] });

    expect(screen.getByText('0 of 2 free · Fully booked')).toBeVisible();
    expect(screen.getByText('On “Gala”')).toBeVisible();
  });

  test('flags dirty units, which stay free', async () => {
    await openPicker({
      conditionRecords: [
        buildConditionRecord(chair, { condition: 'dirty', qty: 36 }),
      ],
    });

    expect(screen.getByText('120 of 120 free')).toBeVisible();
    expect(screen.getByText('36 need washing')).toBeVisible();
  });

  test('keeps a selected item that the search hides', async () => {
    await openPicker();
    await toggleRow(/White arch/);
    await typeText('Search inventory', 'chair');
    await toggleRow(/Gold chair/);

    expect(screen.queryByText('White arch')).toBeNull();
    expect(screen.getByRole('button', { name: 'Add 2 items' })).toBeEnabled();
  });

  test('leaves out an item whose typed quantity is 0', async () => {
    await openPicker();
    await toggleRow(/Gold chair/);
    await typeQuantity('Gold chair quantity', 0);

    expect(
      screen.getByRole('button', { name: 'Select items to add' }),
    ).toBeDisabled();
  });

  test('creates the first item without leaving the picker', async () => {
    await openPicker({ items: [] });
    await press('Add your first piece');
    await typeText('Name', 'Neon heart');
    await press('Save');

    expect(screen.getByRole('checkbox', { name: /Neon heart/ })).toBeVisible();
  });
});

describe('overbooking', () => {
  async function submitBookedArch() {
    const services = await openPicker({ events: [event, otherEvent] });
    await toggleRow(/White arch/);
    await press('Add 1 item');
    return services;
  }

  test('adds a booked item after confirmation', async () => {
    const services = await submitBookedArch();
    await pressDialogButton('Add anyway');

    expect(await readStoredLines(services)).toEqual(['1 White arch']);
  });

  test('keeps the selection and adds nothing when declined', async () => {
    const services = await submitBookedArch();
    await pressDialogButton('Keep choosing');

    expect(screen.getByRole('checkbox', { name: /White arch/ })).toBeChecked();
    expect(await readStoredLines(services)).toEqual([]);
  });

  test('names every shortage in one dialog, counting the existing lines', async () => {
    await openPicker({
      events: [
        { ...event, lines: [buildLine(chair, { qty: 100 })] },
        otherEvent,
      ],
    });
    await toggleRow(/White arch/);
    await toggleRow(/Gold chair/);
    await typeQuantity('Gold chair quantity', 25);
    await press('Add 2 items');

    expect(getOpenDialog()?.message).toBe(
      '“White arch” is short by 1.\n“Gold chair” is short by 5.',
    );
  });
});

describe('selection', () => {
  async function selectChair() {
    const services = await openPicker();
    await toggleRow(/Gold chair/);
    return services;
  }

  test('lists only the selected items in the expanded sheet', async () => {
    await selectChair();
    await press('Review selection');

    expect(screen.getByText('1 unit selected')).toBeVisible();
    expect(screen.getByRole('checkbox')).toHaveTextContent(/Gold chair/);
  });

  test('is cleared from the expanded sheet', async () => {
    await selectChair();
    await press('Review selection');
    await press('Clear selection');

    expect(
      screen.getByRole('checkbox', { name: /Gold chair/ }),
    ).not.toBeChecked();
  });

  test('asks before Cancel discards it', async () => {
    await selectChair();
    await press('Cancel');

    expect(getOpenDialog()?.title).toBe('Discard changes?');
  });

  test('is added once on a double tap', async () => {
    const services = await selectChair();
    await pressTwice('Add 1 item');

    expect(await readStoredLines(services)).toEqual(['1 Gold chair']);
  });

  test('is added once when Add is repeated after a failed write', async () => {
    const services = await selectChair();
    services.databases.failNext('setMany');
    await press('Add 1 item');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
    await press('Add 1 item');

    expect(await readStoredLines(services)).toEqual(['1 Gold chair']);
  });
});

describe('kits', () => {
  const chairEntry = { itemId: chair.id, qty: 3 };
  const chairKits = ['Ceremony', 'Dinner'].map(name =>
    buildKit({ name, entries: [chairEntry] }),
  );
  const archKit = buildKit({
    name: 'Entrance',
    entries: [chairEntry, { itemId: arch.id, qty: 1 }],
  });

  async function openKits(lists: RecordLists) {
    const services = await openPicker(lists);
    await press('Kits', 'radio');
    return services;
  }

  test('gives one line of 6 for two kits that each hold 3', async () => {
    const services = await openKits({ kits: chairKits });
    await toggleRow(/Ceremony/);
    await toggleRow(/Dinner/);
    await press('Add 1 item');

    expect(await readStoredLines(services)).toEqual(['6 Gold chair']);
  });

  test('takes back only the units of a deselected kit', async () => {
    const services = await openKits({ kits: chairKits });
    await toggleRow(/Ceremony/);
    await toggleRow(/Dinner/);
    await toggleRow(/Ceremony/);
    await press('Add 1 item');

    expect(await readStoredLines(services)).toEqual(['3 Gold chair']);
  });

  test('shows whether all of a kit is free', async () => {
    await openKits({
      kits: [chairKits[0], archKit],
      events: [event, otherEvent],
    });

    expect(
      screen.getByRole('checkbox', { name: /Ceremony/ }),
    ).toHaveTextContent(/All free/);
    expect(
      screen.getByRole('checkbox', { name: /Entrance/ }),
    ).toHaveTextContent(/Short by 1 White arch/);
  });

  test('skips an archived item with a notice', async () => {
    const services = await openKits({
      kits: [archKit],
      items: [chair, { ...arch, archived: true }],
    });
    expect(
      screen.getByText('Skipped because archived: White arch'),
    ).toBeVisible();
    await toggleRow(/Entrance/);
    await press('Add 1 item');

    expect(await readStoredLines(services)).toEqual(['3 Gold chair']);
  });
});
