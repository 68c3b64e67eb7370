import { AppState } from 'react-native';
import { screen } from '@testing-library/react-native';

import {
  buildDeliveredLine,
  buildEvent,
  buildItem,
  buildLine,
  TODAY,
} from '@test/builders';
import {
  advanceTime,
  changeAppState,
  openTab,
  press,
  renderApp,
  typeText,
} from '@test/renderApp';

const arch = buildItem({ totalQty: 2 });
const buildOutEvent = values =>
  buildEvent({ status: 'out', lines: [buildDeliveredLine(arch)], ...values });

const BUSY_WEEK = {
  items: [arch],
  events: [
    buildEvent({
      name: 'Birthday',
      customerName: 'Lucía Moreno',
      startDate: TODAY,
    }),
    buildOutEvent({ name: 'Shower', startDate: TODAY }),
    buildOutEvent({ name: 'Opening', startDate: '2027-05-28' }),
    buildEvent({
      name: 'Graduation',
      status: 'closed',
      startDate: '2027-05-01',
    }),
  ],
};

const listEventNames = () =>
  screen
    .queryAllByText(/^(Birthday|Shower|Opening|Graduation)$/)
    .map(text => text.props.children);

test('events are listed as Upcoming, Out and Closed', async () => {
  await renderApp(BUSY_WEEK);

  expect(listEventNames()).toEqual([
    'Birthday',
    'Opening',
    'Shower',
    'Graduation',
  ]);
});

test('search matches the customer, ignoring accents', async () => {
  await renderApp(BUSY_WEEK);
  await typeText('Search events', 'lucia');

  expect(listEventNames()).toEqual(['Birthday']);
});

test('a search without matches leads back to all events', async () => {
  await renderApp(BUSY_WEEK);
  await typeText('Search events', 'zzz');
  await press('Show all events');

  expect(listEventNames()).toHaveLength(4);
});

test.each([
  ['Going out', 'Birthday'],
  ['Due back', 'Shower'],
  ['Overdue', 'Opening'],
])('the %s count filters the list', async (label, expectedName) => {
  await renderApp(BUSY_WEEK);
  await press(`${label}, 1 event`, 'checkbox');

  expect(listEventNames()).toEqual([expectedName]);
});

test('the counts are hidden when all are zero', async () => {
  await renderApp({ events: [buildEvent()] });

  expect(screen.queryByText('Going out')).toBeNull();
});

test('a Draft whose date has passed says so', async () => {
  await renderApp({ events: [buildEvent({ startDate: '2027-05-01' })] });

  expect(screen.getByText('Date has passed')).toBeVisible();
});

test('a row names its shortage', async () => {
  await renderApp({
    items: [arch],
    events: [buildEvent({ lines: [buildLine(arch, { qty: 3 })] })],
  });

  expect(screen.getByText('Short by 1 White arch')).toBeVisible();
});

test('a row shows the counts changed on the detail screen', async () => {
  await renderApp({
    items: [arch],
    events: [
      buildEvent({ status: 'loading', lines: [buildLine(arch, { qty: 2 })] }),
    ],
  });
  await press(/Garden wedding/);
  await press('Load all');
  await openTab('Events');

  expect(screen.getByText('2/2 loaded')).toBeVisible();
});

describe('an event due back today becomes overdue', () => {
  const lists = {
    items: [arch],
    events: [buildOutEvent({ startDate: TODAY })],
  };
  const nextMidnight = new Date(2027, 5, 2);

  test('at midnight', async () => {
    const services = await renderApp(lists);
    services.setCurrentTime(nextMidnight);
    await advanceTime(60_000);

    expect(screen.getByLabelText('Overdue, 1 event')).toBeVisible();
  });

  test('when the app returns to the foreground on the next day', async () => {
    AppState.addEventListener.mockClear();
    const services = await renderApp(lists);
    services.setCurrentTime(nextMidnight);
    await changeAppState('active');

    expect(screen.getByLabelText('Overdue, 1 event')).toBeVisible();
  });
});
