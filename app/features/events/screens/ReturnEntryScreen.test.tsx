import { screen } from '@testing-library/react-native';

import {
  buildConditionRecord,
  buildDeliveredLine,
  buildEvent,
  buildItem,
} from '@test/builders';
import { readStoredEvents, renderEventDetail } from '@test/eventScreens';
import {
  getOpenDialog,
  press,
  pressDialogButton,
  typeQuantity,
  typeText,
} from '@test/renderApp';

const plinth = buildItem({ name: 'Plinth', totalQty: 5 });

function renderEvent(status, lineValues, conditionRecords = []) {
  const lines = [buildDeliveredLine(plinth, { qty: 5, ...lineValues })];
  return renderEventDetail({
    items: [plinth],
    events: [buildEvent({ id: 'event', status, lines })],
    conditionRecords,
  });
}

describe('the Return segment', () => {
  test('splits a line by tapping Damaged, then Good', async () => {
    const services = await renderEvent('out');
    await press(/^Damaged, Plinth/);
    await press(/^Good, Plinth/);

    expect(await readStoredEvents(services)).toMatchObject([
      { lines: [{ goodQty: 4, damagedQty: 1 }] },
    ]);
  });

  test('offers Undo after Rest are good', async () => {
    await renderEvent('returning', { dirtyQty: 2 });
    await press('Rest are good');
    await press('Undo');

    expect(screen.getByText('2/5')).toBeVisible();
  });

  test('reads "Not sent" for a line that stayed in storage', async () => {
    await renderEvent('out', { qty: 0, plannedQty: 5 });

    expect(screen.getByText('Not sent')).toBeVisible();
  });

  test('explains that nothing is out before delivery', async () => {
    await renderEvent('loading');
    await press('Return', 'tab');

    expect(screen.getByText('Nothing is out yet')).toBeVisible();
  });
});

describe('the return entry', () => {
  test('moves a unit from Good when a full line gains damage', async () => {
    const services = await renderEvent('returning', { goodQty: 5 });
    await press(/^Plinth/);
    await press('Increase Damaged units');
    await press('Save');

    expect(await readStoredEvents(services)).toMatchObject([
      { lines: [{ goodQty: 4, damagedQty: 1 }] },
    ]);
  });

  test('shows an error beside a count above the delivered quantity', async () => {
    await renderEvent('out');
    await press(/^Plinth/);
    await typeQuantity('Dirty units', 6);
    await press('Save');

    expect(screen.getByText('Only 5 were delivered.')).toBeVisible();
  });

  test('gives units back when a typed count is corrected', async () => {
    const services = await renderEvent('returning', { goodQty: 5 });
    await press(/^Plinth/);
    await typeQuantity('Missing units', 11);
    await typeQuantity('Missing units', 1);
    await press('Save');

    expect(await readStoredEvents(services)).toMatchObject([
      { lines: [{ goodQty: 4, missingQty: 1 }] },
    ]);
  });

  test('asks before discarding a typed note', async () => {
    await renderEvent('out');
    await press(/^Plinth/);
    await typeText('Return note', 'Chipped');
    await press('Cancel');

    expect(getOpenDialog().title).toBe('Discard changes?');
  });
});

describe('a closed event', () => {
  const lineValues = {
    goodQty: 3,
    missingQty: 2,
    returnNote: 'Left at the venue',
  };

  test('shows its return entry read-only', async () => {
    await renderEvent('closed', lineValues);
    await press(/^Plinth/);

    expect(screen.getByText('Reopen the event to change these.')).toBeVisible();
  });

  test('can be counted again after Reopen', async () => {
    await renderEvent('closed', lineValues);
    await press('Reopen');
    await pressDialogButton('Reopen event');

    expect(
      screen.getByRole('button', { name: 'Missing, Plinth, 2 counted' }),
    ).toBeVisible();
  });

  test('says before Reopen that write-offs are reversed', async () => {
    const record = buildConditionRecord(plinth, {
      eventId: 'event',
      condition: 'missing',
      qty: 2,
      resolvedQty: 2,
      writtenOffQty: 2,
    });
    await renderEvent('closed', lineValues, [record]);
    await press('Reopen');

    expect(getOpenDialog().message).toContain(
      '2 written-off units are added back',
    );
  });
});
