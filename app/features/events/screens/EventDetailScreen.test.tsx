import { Keyboard } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildConditionRecord,
  buildDeliveredLine,
  buildEvent,
  buildItem,
  buildLine,
} from '@test/builders';
import { readStoredEvents, renderEventDetail } from '@test/eventScreens';
import {
  advanceTime,
  chooseMenuAction,
  getOpenDialog,
  openTab,
  performAction,
  press,
  pressDialogButton,
  typeQuantity,
  typeText,
} from '@test/renderApp';

const chair = buildItem({
  name: 'Gold chair',
  totalQty: 120,
  storageLocation: 'Garage',
});
const napkin = buildItem({
  name: 'Sage napkin',
  totalQty: 200,
  storageLocation: 'Closet',
});

function renderEvent(status, lines, otherLists = {}) {
  return renderEventDetail({
    items: [chair, napkin],
    events: [buildEvent({ status, lines })],
    ...otherLists,
  });
}

describe('Loading', () => {
  const lines = [
    buildLine(chair, { qty: 120 }),
    buildLine(napkin, { qty: 200 }),
  ];

  test('Load all loads every line in one tap', async () => {
    await renderEvent('loading', lines);
    await press('Load all');

    expect(screen.getByText('320/320')).toBeVisible();
  });

  test('Undo reverts Load all', async () => {
    await renderEvent('loading', lines);
    await typeQuantity('Gold chair loaded', 20);
    await press('Load all');
    await press('Undo');

    expect(screen.getByText('20/320')).toBeVisible();
  });

  test('Undo is no longer offered after leaving the event', async () => {
    await renderEvent('loading', lines);
    await press('Load all');
    await openTab('Inventory');

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('a shortage stays visible while loading', async () => {
    await renderEvent('loading', [buildLine(chair, { qty: 130 })]);

    expect(screen.getByText('Short by 10 Gold chair')).toBeVisible();
  });

  test('a tick gives haptic feedback', async () => {
    const services = await renderEvent('loading', lines);
    await press(/Gold chair/, 'checkbox');

    expect(services.haptics).toEqual(['selection']);
  });

  test('a second tick unloads the line', async () => {
    await renderEvent('loading', lines);
    await press(/Gold chair/, 'checkbox');
    await press(/Gold chair/, 'checkbox');

    expect(screen.getByText('0/320')).toBeVisible();
  });

  test('typing more than the line holds is explained', async () => {
    await renderEvent('loading', lines);
    await typeQuantity('Gold chair loaded', 121);

    expect(getOpenDialog().message).toBe('Only 120 are on the packing list.');
  });

  test('lines are grouped by storage location', async () => {
    await renderEvent('loading', lines);

    const texts = screen.getAllByText(
      /^(Closet|Garage|Gold chair|Sage napkin)$/,
    );
    expect(texts.map(text => text.props.children)).toEqual([
      'Closet',
      'Sage napkin',
      'Garage',
      'Gold chair',
    ]);
  });

  test('a line shows the units that need washing', async () => {
    await renderEvent('loading', lines, {
      conditionRecords: [
        buildConditionRecord(napkin, { condition: 'dirty', qty: 36 }),
      ],
    });

    expect(screen.getByText('36 need washing')).toBeVisible();
  });

  test('a confirmed short delivery expects only the loaded units back', async () => {
    await renderEvent('loading', lines);
    await typeQuantity('Gold chair loaded', 90);
    await press('Mark delivered');
    await pressDialogButton('Deliver anyway');

    expect(screen.getByText('0/90')).toBeVisible();
  });

  test('a double tap on Mark delivered does not start the return', async () => {
    const services = await renderEvent('loading', [buildDeliveredLine(chair)]);
    fireEvent.press(screen.getByText('Mark delivered'));
    await advanceTime(150);
    await performAction(() =>
      fireEvent.press(screen.getByText('Start return')),
    );

    expect(await readStoredEvents(services)).toMatchObject([{ status: 'out' }]);
  });

  test('Mark delivered only closes the keyboard while a count is being typed', async () => {
    const services = await renderEvent('loading', [buildDeliveredLine(chair)]);
    jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
    await press('Mark delivered');

    expect(await readStoredEvents(services)).toMatchObject([
      { status: 'loading' },
    ]);
  });

  test('a screen reader can adjust the loaded count', async () => {
    await renderEvent('loading', lines);
    const stepper = screen.getByRole('adjustable', {
      name: 'Gold chair loaded',
    });
    await performAction(() =>
      fireEvent(stepper, 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      }),
    );

    expect(screen.getByText('1/320')).toBeVisible();
  });

  test('Back to loading restores the planned quantities', async () => {
    await renderEvent('out', [
      buildDeliveredLine(chair, { qty: 90, plannedQty: 100 }),
    ]);
    await press('More actions');
    await chooseMenuAction('Back to loading');

    expect(screen.getByText('90/100')).toBeVisible();
  });
});

describe('the customer contact', () => {
  const lists = {
    events: [buildEvent({ customerContact: '555-0142, ana@example.com' })],
  };

  test.each([
    ['Call 555-0142', 'tel:5550142'],
    ['Email ana@example.com', 'mailto:ana@example.com'],
  ])('"%s" opens %s', async (name, expectedUrl) => {
    const services = await renderEventDetail(lists);
    await press(name, 'link');

    expect(services.urls.opened).toEqual([expectedUrl]);
  });

  test('explains when no app can open it', async () => {
    const services = await renderEventDetail(lists);
    services.urls.failNext('openUrl');
    await press('Call 555-0142', 'link');

    expect(getOpenDialog().title).toBe('This device can’t make calls');
  });
});

describe('a long checklist', () => {
  const items = Array.from({ length: 10 }, (_, index) =>
    buildItem({ name: `Piece ${index}` }),
  );
  const listNames = () =>
    screen.getAllByText(/^Piece \d$/).map(text => text.props.children);

  beforeEach(async () => {
    const lines = items.map((item, index) =>
      buildLine(item, { loadedQty: index < 8 ? 1 : 0 }),
    );
    await renderEvent('loading', lines, { items });
  });

  test('can be searched', async () => {
    await typeText('Search this list', 'ce 3');

    expect(listNames()).toEqual(['Piece 3']);
  });

  test('can show only what is left to do', async () => {
    await press('Left to do', 'checkbox');

    expect(listNames()).toEqual(['Piece 8', 'Piece 9']);
  });

  test('keeps a ticked row in place while filtered', async () => {
    await press('Left to do', 'checkbox');
    await press(/Piece 8/, 'checkbox');

    expect(listNames()).toEqual(['Piece 8', 'Piece 9']);
  });
});
