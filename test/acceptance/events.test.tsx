import { screen } from '@testing-library/react-native';

import {
  buildDeliveredLine,
  buildEvent,
  buildItem,
  buildLine,
} from '@test/builders';
import { readStoredEvents, renderEventDetail } from '@test/eventScreens';
import {
  chooseMenuAction,
  getOpenDialog,
  openTab,
  press,
  renderApp,
  typeQuantity,
  typeText,
} from '@test/renderApp';

const arch = buildItem({ name: 'White arch' });
const plinth = buildItem({ name: 'Plinth', totalQty: 5 });

describe('check 1: empty start', () => {
  test('launch hides the splash screen', async () => {
    const services = await renderApp();

    expect(services.splashScreen.isVisible).toBe(false);
  });

  test('Events shows its empty state', async () => {
    await renderApp();

    expect(screen.getByText('No events yet')).toBeVisible();
  });

  test('Inventory shows its empty state', async () => {
    await renderApp();
    await openTab('Inventory');

    expect(screen.getByText('Add your first piece')).toBeVisible();
  });

  test('opening each tab writes nothing', async () => {
    const services = await renderApp();
    await openTab('Inventory');
    await openTab('Settings');

    expect(services.databases.counters.writeCount).toBe(0);
  });
});

describe('check 6: loading progress', () => {
  beforeEach(async () => {
    const lines = [buildLine(arch, { qty: 1 }), buildLine(plinth, { qty: 3 })];
    await renderEventDetail({
      items: [arch, plinth],
      events: [buildEvent({ status: 'loading', lines })],
    });
    await press(/White arch/, 'checkbox');
    await press(/Plinth/, 'checkbox');
  });

  test('ticking all units reads 4/4', () => {
    expect(screen.getByText('4/4')).toBeVisible();
  });

  test('Mark delivered then proceeds without a prompt', async () => {
    await press('Mark delivered');

    expect(screen.getByRole('button', { name: 'Start return' })).toBeVisible();
  });
});

describe('check 7: split return', () => {
  let services;

  beforeEach(async () => {
    services = await renderEventDetail({
      items: [plinth],
      events: [
        buildEvent({
          status: 'out',
          lines: [buildDeliveredLine(plinth, { qty: 5 })],
        }),
      ],
    });
    await press(/^Plinth/);
    await typeQuantity('Good units', 4);
    await press('Increase Damaged units');
    await typeText('Return note', 'Chipped corner');
    services.photoLibrary.queueSelection([{ width: 4000, height: 3000 }]);
    await press(/Library/);
    await press('Save');
  });

  test('the line shows complete', () => {
    expect(screen.getByLabelText('Complete')).toBeVisible();
  });

  test('the line shows its note and photo', () => {
    expect(screen.getByText('5 of 5 · 1 photo · Chipped corner')).toBeVisible();
  });

  test('after Close, availability drops by the damaged unit', async () => {
    await press('Close');
    await openTab('Inventory');
    await press(/availability/i);

    expect(screen.getByText(/^4 of 5 free/)).toBeVisible();
  });
});

test('check 8: a blocked close names the incomplete line', async () => {
  const lines = [
    buildDeliveredLine(arch, { goodQty: 1 }),
    buildDeliveredLine(plinth, { qty: 3 }),
  ];
  await renderEventDetail({
    items: [arch, plinth],
    events: [buildEvent({ status: 'returning', lines })],
  });

  await press('Close');

  expect(getOpenDialog().message).toBe('Plinth: 3 not counted');
});

describe('from the Events list, a 25-line, 400-unit event', () => {
  const items = Array.from({ length: 25 }, (_, index) =>
    buildItem({ name: `Piece ${index}`, totalQty: 16 }),
  );
  const buildLists = (status, lineValues) => ({
    items,
    events: [
      buildEvent({
        status,
        lines: items.map(item => buildLine(item, { qty: 16, ...lineValues })),
      }),
    ],
  });

  test('is loaded and delivered in 4 taps', async () => {
    const services = await renderApp(buildLists('draft'));

    for (const name of [
      /Garden wedding/,
      'Start loading',
      'Load all',
      'Mark delivered',
    ]) {
      await press(name);
    }

    expect(await readStoredEvents(services)).toMatchObject([{ status: 'out' }]);
  });

  test('is returned and closed in 3 taps', async () => {
    const services = await renderApp(buildLists('out', { loadedQty: 16 }));

    for (const name of [/Garden wedding/, 'Rest are good', 'Close']) {
      await press(name);
    }

    expect(await readStoredEvents(services)).toMatchObject([
      { status: 'closed' },
    ]);
  });

  test('is repeated in 4 taps and a date', async () => {
    const services = await renderApp(
      buildLists('closed', { loadedQty: 16, goodQty: 16 }),
    );

    await press(/Garden wedding/);
    await press('More actions');
    await chooseMenuAction('Repeat on new dates');
    await typeText('Start date', '2027-08-07');
    await press('Save');

    const [repeatedEvent] = await readStoredEvents(services);
    expect(repeatedEvent).toMatchObject({
      status: 'draft',
      startDate: '2027-08-07',
      lines: items.map(item => ({
        itemId: item.id,
        qty: 16,
        loadedQty: 0,
        goodQty: 0,
      })),
    });
  });
});
