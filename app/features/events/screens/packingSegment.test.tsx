import { fireEvent, screen } from '@testing-library/react-native';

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
  performAction,
  press,
  pressDialogButton,
  typeQuantity,
} from '@test/renderApp';

const chair = buildItem({ name: 'Gold chair', totalQty: 120 });

function renderEvent(status, lines) {
  return renderEventDetail({
    items: [chair],
    events: [buildEvent({ status, lines })],
  });
}

describe('Packing', () => {
  test('a typed quantity is saved', async () => {
    const services = await renderEvent('draft', [buildLine(chair)]);
    await typeQuantity('Gold chair quantity', 80);

    expect(await readStoredEvents(services)).toMatchObject([
      { lines: [{ qty: 80 }] },
    ]);
  });

  test('raising a line into a shortage asks once', async () => {
    await renderEvent('draft', [buildLine(chair, { qty: 120 })]);
    await press('Increase Gold chair quantity');
    await pressDialogButton('Book anyway');
    await press('Increase Gold chair quantity');

    expect(screen.getByText('Short by 2')).toBeVisible();
  });

  test('lowering an overbooked line does not ask', async () => {
    const services = await renderEvent('draft', [
      buildLine(chair, { qty: 130 }),
    ]);
    await typeQuantity('Gold chair quantity', 125);

    expect(await readStoredEvents(services)).toMatchObject([
      { lines: [{ qty: 125 }] },
    ]);
  });

  test('a swipe removes a line in Draft', async () => {
    await renderEvent('draft', [buildLine(chair)]);
    await performAction(() =>
      fireEvent(screen.getByText('Gold chair'), 'swipeableOpen'),
    );

    expect(screen.getByText('No items yet')).toBeVisible();
  });

  test('a swipe does nothing in Loading', async () => {
    await renderEvent('loading', [buildLine(chair)]);
    await press('Packing', 'tab');
    await performAction(() =>
      fireEvent(screen.getByText('Gold chair'), 'swipeableOpen'),
    );

    expect(screen.getByText('Gold chair')).toBeVisible();
  });

  test('Undo restores a removed line', async () => {
    const services = await renderEvent('draft', [buildLine(chair, { qty: 7 })]);
    await press(/^Gold chair/);
    await chooseMenuAction('Remove from event');
    await press('Undo');

    expect(await readStoredEvents(services)).toMatchObject([
      { lines: [{ qty: 7 }] },
    ]);
  });

  test('removing a line with loaded units asks first', async () => {
    await renderEvent('loading', [buildLine(chair, { qty: 7, loadedQty: 3 })]);
    await press('Packing', 'tab');
    await press(/^Gold chair/);
    await chooseMenuAction('Remove from event');

    expect(getOpenDialog().message).toContain('3 are already loaded');
  });

  test('after delivery it says why it is locked', async () => {
    await renderEvent('out', [buildDeliveredLine(chair)]);
    await press('Packing', 'tab');

    expect(screen.getByText(/locked after delivery/)).toBeVisible();
  });
});
