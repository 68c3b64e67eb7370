import { screen } from '@testing-library/react-native';

import {
  buildDeliveredLine,
  buildEvent,
  buildItem,
  buildKit,
} from '@test/builders';
import type { FakeServices } from '@test/fakes/createFakeServices';
import { readStoredRecords } from '@test/fakes/storedRecords';
import {
  chooseMenuAction,
  getOpenDialog,
  openTab,
  press,
  pressDialogButton,
  renderApp,
  typeQuantity,
  typeText,
} from '@test/renderApp';

const arch = buildItem({ name: 'White arch' });
const chair = buildItem({ name: 'Gold chair', totalQty: 120 });
const kit = buildKit({
  name: 'Ceremony',
  entries: [
    { itemId: arch.id, qty: 1 },
    { itemId: chair.id, qty: 60 },
  ],
});

async function openKits(kits = [kit]) {
  const services = await renderApp({ items: [arch, chair], kits });
  await openTab('Settings');
  await press(/^Kits/);
  return services;
}

async function readStoredKits(services: FakeServices) {
  return Object.values((await readStoredRecords(services)).kits);
}

describe('kit editor', () => {
  test('creates a kit from the empty state', async () => {
    await openKits([]);
    await press('Create kit');
    await typeText('Name', 'Dinner');
    await press(/Gold chair/, 'checkbox');
    await press('Increase Gold chair quantity');
    await press('Save');

    expect(screen.getByRole('button', { name: /Dinner/ })).toHaveTextContent(
      /2 × Gold chair/,
    );
  });

  test('refuses a kit without items', async () => {
    await openKits([]);
    await press('Create kit');
    await typeText('Name', 'Dinner');
    await press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /Add at least one item/,
    );
  });

  test('saves a new name, a changed quantity and a removed item', async () => {
    const services = await openKits();
    await press(/Ceremony/);
    await typeText('Name', 'Seating');
    await typeQuantity('Gold chair quantity', 80);
    await press(/White arch/, 'checkbox');
    await press('Save');

    expect(await readStoredKits(services)).toEqual([
      { id: kit.id, name: 'Seating', entries: [{ itemId: chair.id, qty: 80 }] },
    ]);
  });

  test('lists an item that was added from the inventory', async () => {
    await openKits([{ ...kit, entries: [kit.entries[0]] }]);
    await press(/Ceremony/);
    await press('Add items', 'tab');
    await press(/Gold chair/, 'checkbox');
    await press('In this kit (2)', 'tab');

    expect(screen.getByRole('checkbox', { name: /Gold chair/ })).toBeChecked();
  });

  test('asks before Cancel discards a change', async () => {
    await openKits();
    await press(/Ceremony/);
    await press('Increase White arch quantity');
    await press('Cancel');

    expect(getOpenDialog()?.title).toBe('Discard changes?');
  });

  test('deletes a kit after confirmation', async () => {
    await openKits();
    await press(/Ceremony/);
    await press('Delete kit');
    await pressDialogButton('Delete kit');

    expect(screen.getByText('No kits yet')).toBeVisible();
  });
});

describe('Save as kit', () => {
  async function openEditorFromEvent() {
    const lines = [
      buildDeliveredLine(chair, { qty: 90, plannedQty: 100, goodQty: 90 }),
      buildDeliveredLine(arch, { goodQty: 1 }),
      buildDeliveredLine(buildItem({ name: 'Old sign' }), { goodQty: 1 }),
    ];
    const services = await renderApp({
      items: [chair, { ...arch, archived: true }],
      events: [buildEvent({ name: 'Gala', status: 'closed', lines })],
    });
    await press(/Gala/);
    await press('More actions');
    await chooseMenuAction('Save as kit');
    return services;
  }

  test('stores the planned quantities under the event’s name', async () => {
    const services = await openEditorFromEvent();
    await press('Save');

    expect(await readStoredKits(services)).toMatchObject([
      { name: 'Gala', entries: [{ itemId: chair.id, qty: 100 }] },
    ]);
  });

  test('names the archived and deleted items that it skips', async () => {
    await openEditorFromEvent();

    expect(
      screen.getByText(
        'Skipped because archived or deleted: White arch, Old sign.',
      ),
    ).toBeVisible();
  });
});
