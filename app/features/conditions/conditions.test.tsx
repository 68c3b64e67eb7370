import { screen } from '@testing-library/react-native';

import {
  buildConditionRecord,
  buildDeliveredLine,
  buildEvent,
  buildItem,
  buildPhoto,
  type RecordLists,
} from '@test/builders';
import { readStoredRecords } from '@test/fakes/storedRecords';
import {
  chooseMenuAction,
  openTab,
  press,
  pressDialogButton,
  renderApp,
  typeQuantity,
} from '@test/renderApp';

const plinth = buildItem({ name: 'Plinth', totalQty: 5 });
const napkin = buildItem({ name: 'Sage napkin', totalQty: 200 });
const line = buildDeliveredLine(plinth, {
  qty: 3,
  damagedQty: 3,
  returnNote: 'Cracked top',
  photos: [buildPhoto({ caption: 'Top edge' })],
});
const event = buildEvent({
  name: 'Graduation party',
  status: 'closed',
  lines: [line],
});
const damaged = buildConditionRecord(plinth, {
  qty: 3,
  eventId: event.id,
  lineId: line.id,
  eventName: event.name,
});
const dirty = buildConditionRecord(napkin, { condition: 'dirty', qty: 36 });

async function openNeedsAttention(lists?: RecordLists) {
  const services = await renderApp({
    items: [plinth, napkin],
    events: [event],
    conditionRecords: [damaged, dirty],
    ...lists,
  });
  await openTab('Inventory');
  await press(/Needs attention/);
  return services;
}

describe('Needs attention', () => {
  test('each row names its item, quantity, source and evidence', async () => {
    await openNeedsAttention();

    expect(screen.getByRole('button', { name: /Plinth/ })).toHaveTextContent(
      /3 damaged.*Graduation party · Jun \d.*1 photo · Cracked top/,
    );
    expect(
      screen.getByRole('button', { name: /Sage napkin/ }),
    ).toHaveTextContent(/36 need washing.*Reported in storage/);
  });

  test('“Mark all cleaned” leaves the damaged units pending', async () => {
    await openNeedsAttention();

    await press('Mark all cleaned');
    await pressDialogButton('Mark cleaned');

    expect(screen.queryByText('36 need washing')).toBeNull();
    expect(screen.getByText('3 damaged')).toBeVisible();
  });

  test('resolving the last record shows the empty state', async () => {
    await openNeedsAttention({ conditionRecords: [dirty] });

    await press(/Sage napkin/);
    await press('Save');

    expect(screen.getByText('All taken care of')).toBeVisible();
  });
});

describe('resolution sheet', () => {
  test('a partial repair that is saved again after a failed write counts once', async () => {
    const services = await openNeedsAttention();
    await press(/Plinth/);
    await typeQuantity('How many', 1);
    services.databases.failNext('setMany');

    await press('Save');
    await press('Save');

    expect(screen.getByText('2 damaged')).toBeVisible();
    expect(
      (await readStoredRecords(services)).conditionRecords[damaged.id]
        ?.resolvedQty,
    ).toBe(1);
  });

  test('a quantity above the pending units shows an error', async () => {
    await openNeedsAttention();
    await press(/Plinth/);

    await typeQuantity('How many', 4);
    await press('Save');

    expect(screen.getByText('Only 3 are damaged.')).toBeOnTheScreen();
  });

  test('a confirmed write-off lowers the total', async () => {
    const services = await openNeedsAttention();
    await press(/Plinth/);
    await typeQuantity('How many', 2);

    await press('Write off 2');
    await pressDialogButton('Write off');

    expect(screen.getByText('1 damaged')).toBeVisible();
    expect((await readStoredRecords(services)).items[plinth.id]?.totalQty).toBe(
      3,
    );
  });

  test('an evidence photo opens in the viewer', async () => {
    await openNeedsAttention();
    await press(/Plinth/);

    await press('View photo 1');

    expect(screen.getByText('Top edge')).toBeOnTheScreen();
  });

  test('the source event can be opened', async () => {
    await openNeedsAttention();
    await press(/Plinth/);

    await press('Open event');

    expect(
      screen.getByRole('heading', { name: 'Graduation party' }),
    ).toBeVisible();
  });

  test('a deleted source event is explained', async () => {
    await openNeedsAttention({ events: [] });

    await press(/Plinth/);

    expect(screen.getByText(/The event was deleted/)).toBeOnTheScreen();
    expect(screen.queryByText('Open event')).toBeNull();
  });
});

describe('damage found in storage', () => {
  async function openReport() {
    await renderApp({ items: [plinth], conditionRecords: [damaged] });
    await openTab('Inventory');
    await press(/Plinth/);
    await press('More actions');
    await chooseMenuAction('Report damage');
  }

  test('a report takes its units out of service', async () => {
    await openReport();

    await press('Missing', 'tab');
    await press('Save');

    expect(screen.getByText('1 missing')).toBeVisible();
    expect(screen.getByLabelText('Tue, Jun 1, 2027: 1 free')).toBeVisible();
  });

  test('a report is capped at the units in service', async () => {
    await openReport();

    await typeQuantity('How many', 3);
    await press('Save');

    expect(
      screen.getByText('You can report up to 2 as damaged.'),
    ).toBeOnTheScreen();
  });
});
