import { screen } from '@testing-library/react-native';

import {
  buildConditionRecord,
  buildDeliveredLine,
  buildEvent,
  buildItem,
  buildLine,
  buildPhoto,
  getDefaultCategoryId,
} from '@test/builders';
import { readStoredRecords } from '@test/fakes/storedRecords';
import {
  chooseMenuAction,
  getOpenDialog,
  openTab,
  press,
  pressDialogButton,
  renderApp,
  restartApp,
  typeText,
} from '@test/renderApp';

const arch = buildItem();
const sign = buildItem({
  name: 'Café sign',
  categoryId: getDefaultCategoryId('Signs'),
  tags: ['rustic'],
  notes: 'Needs an easel',
  storageLocation: 'Loft',
});
const napkin = buildItem({
  name: 'Sage napkin',
  categoryId: getDefaultCategoryId('Linens'),
  totalQty: 200,
  replacementValue: 3.5,
  storageLocation: 'Shelf B',
});
const outEvent = buildEvent({
  status: 'out',
  lines: [buildDeliveredLine(arch)],
});

async function renderInventory(...options: Parameters<typeof renderApp>) {
  const services = await renderApp(...options);
  await openTab('Inventory');
  return services;
}

test('check 10: deleting an item on an Out event is blocked with an explanation', async () => {
  const services = await renderInventory({ items: [arch], events: [outEvent] });
  await press(/White arch/);
  await press('Edit');

  await press('Delete item');

  expect(getOpenDialog()).toEqual({
    title: 'Can’t delete “White arch”',
    message:
      'It’s on “Garden wedding”. Close that event or take the item off it first.',
    buttonLabels: ['OK'],
  });
  await pressDialogButton('OK');
  expect((await readStoredRecords(services)).items[arch.id]).toEqual(arch);
});

describe('inventory list', () => {
  test('the empty state offers adding and importing', async () => {
    await renderInventory();

    expect(screen.getByText('Add your first piece')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Add item' })).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Import spreadsheet' }),
    ).toBeVisible();
  });

  test('search matches name, category, tag, note and location', async () => {
    await renderInventory({ items: [arch, sign] });

    for (const query of ['cafe', 'SIGNS', 'rust', 'easel', 'loft']) {
      await typeText('Search inventory', query);
      expect(screen.getByText('Café sign')).toBeVisible();
      expect(screen.queryByText('White arch')).toBeNull();
    }
  });

  test('the category filter combines with search, and both can be cleared', async () => {
    await renderInventory({ items: [arch, sign] });

    await press('Signs', 'radio');
    await typeText('Search inventory', 'arch');
    expect(screen.getByText('No matching items')).toBeVisible();

    await press('Show all items');
    expect(screen.getByText('White arch')).toBeVisible();
    expect(screen.getByText('Café sign')).toBeVisible();
  });

  test('the list layout is kept after a restart', async () => {
    await renderInventory({ items: [napkin] });

    await press('Show as list');
    await restartApp();
    await openTab('Inventory');

    expect(screen.getByText('Linens · Shelf B')).toBeVisible();
  });

  test('a long inventory renders only part of its items', async () => {
    const items = Array.from({ length: 1000 }, (_, index) =>
      buildItem({ name: `Chair ${index}` }),
    );

    await renderInventory({ items });

    expect(screen.getAllByText(/^Chair \d+$/).length).toBeLessThan(150);
  });
});

describe('item detail', () => {
  test('shows the category, location, quantity and value', async () => {
    await renderInventory({ items: [napkin] });
    await press(/Sage napkin/);

    expect(
      screen.getByText('Linens · Shelf B · 200 owned · $3.50 each'),
    ).toBeVisible();
  });

  test('opens a photo in the viewer', async () => {
    const photos = [buildPhoto(), buildPhoto({ caption: 'Folded' })];
    await renderInventory({ items: [{ ...napkin, photos }] });
    await press(/Sage napkin/);

    await press('View photo 2');

    expect(screen.getByText('Folded')).toBeOnTheScreen();
  });

  test('shows the free units or the shortage of each day', async () => {
    await renderInventory({
      items: [napkin],
      events: [
        buildEvent({
          startDate: '2027-06-02',
          lines: [buildLine(napkin, { qty: 80 })],
        }),
        buildEvent({
          startDate: '2027-06-03',
          lines: [buildLine(napkin, { qty: 220 })],
        }),
      ],
    });

    await press(/Sage napkin/);

    expect(screen.getByLabelText('Tue, Jun 1, 2027: 200 free')).toBeVisible();
    expect(screen.getByLabelText('Wed, Jun 2, 2027: 120 free')).toBeVisible();
    expect(
      screen.getByLabelText('Thu, Jun 3, 2027: short by 20'),
    ).toBeVisible();
  });

  test('a booking opens its event', async () => {
    await renderInventory({ items: [arch], events: [outEvent] });
    await press(/White arch/);

    await press(/Garden wedding/);

    expect(screen.getByRole('button', { name: 'Start return' })).toBeVisible();
  });

  test('the return history shows the counts and note of each closed event', async () => {
    const line = buildDeliveredLine(napkin, {
      qty: 40,
      goodQty: 39,
      damagedQty: 1,
      returnNote: 'Burn mark',
    });
    await renderInventory({
      items: [napkin],
      events: [
        buildEvent({ name: 'Spring gala', status: 'closed', lines: [line] }),
      ],
    });

    await press(/Sage napkin/);

    expect(
      screen.getByRole('button', { name: /Spring gala/ }),
    ).toHaveTextContent(/39 good.*1 damaged.*Burn mark/);
  });

  test('150 dirty units of 200 are flagged and stay free', async () => {
    await renderInventory({
      items: [napkin],
      conditionRecords: [
        buildConditionRecord(napkin, { condition: 'dirty', qty: 150 }),
      ],
    });

    await press(/150 need washing/);

    expect(screen.getByLabelText('Tue, Jun 1, 2027: 200 free')).toBeVisible();
  });
});

describe('archive', () => {
  test('an archived item leaves the inventory', async () => {
    await renderInventory({ items: [arch, sign] });
    await press(/White arch/);

    await press('More actions');
    await chooseMenuAction('Archive');
    await restartApp();
    await openTab('Inventory');

    expect(screen.queryByText('White arch')).toBeNull();
    expect(screen.getByRole('button', { name: /Archived/ })).toHaveTextContent(
      /1 item/,
    );
  });

  test('archiving an item on an open event is blocked', async () => {
    await renderInventory({ items: [arch], events: [outEvent] });
    await press(/White arch/);

    await press('More actions');
    await chooseMenuAction('Archive');

    expect(getOpenDialog()?.message).toContain('“Garden wedding”');
  });

  test('the only item can be restored from the empty inventory', async () => {
    const services = await renderInventory({
      items: [{ ...arch, archived: true }],
    });
    await press(/Archived/);

    await press('Restore White arch');

    expect(screen.getByText('Nothing archived')).toBeVisible();
    expect((await readStoredRecords(services)).items[arch.id]?.archived).toBe(
      false,
    );
  });
});
