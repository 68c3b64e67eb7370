import { screen } from '@testing-library/react-native';

import {
  buildConditionRecord,
  buildDeliveredLine,
  buildEvent,
  buildItem,
  buildLine,
  getDefaultCategoryId,
  type RecordLists,
} from '../builders';
import {
  chooseMenuAction,
  openTab,
  press,
  renderApp,
  typeText,
} from '../renderApp';

const arch = buildItem({ name: 'White arch', totalQty: 2 });
const chair = buildItem({
  name: 'Gold chair',
  totalQty: 120,
  categoryId: getDefaultCategoryId('Furniture'),
});
const eventA = buildEvent({
  name: 'Event A',
  startDate: '2027-06-10',
  endDate: '2027-06-11',
  lines: [buildLine(arch, { qty: 2 })],
});

async function checkAvailability(lists: RecordLists, date?: string) {
  await renderApp({ items: [arch, chair], ...lists });
  await openTab('Inventory');
  await press('Check availability');
  if (date) {
    await typeText('Start date', date);
  }
}

describe('acceptance', () => {
  test('check 4: shows 0 free and the conflicting event on an overlapping date', async () => {
    await checkAvailability({ events: [eventA] }, '2027-06-11');

    expect(screen.getByText('0 of 2 free · Fully booked')).toBeVisible();
    expect(screen.getByText('On “Event A”')).toBeVisible();
  });

  test('check 5: shows 2 free on the day after the event', async () => {
    await checkAvailability({ events: [eventA] }, '2027-06-12');

    expect(screen.getByText('2 of 2 free')).toBeVisible();
    expect(screen.queryByText(/Event A/)).toBeNull();
  });
});

describe('availability check', () => {
  const overdueEvent = buildEvent({
    name: 'Store opening',
    status: 'out',
    startDate: '2027-05-29',
    lines: [buildDeliveredLine(arch, { qty: 2 })],
  });

  test('shows the shortage of the busiest day in a range, and both events', async () => {
    const events = [
      buildEvent({
        name: 'Gala',
        startDate: '2027-06-04',
        endDate: '2027-06-05',
        lines: [buildLine(chair, { qty: 80 })],
      }),
      buildEvent({
        name: 'Fair',
        startDate: '2027-06-05',
        endDate: '2027-06-06',
        lines: [buildLine(chair, { qty: 60 })],
      }),
    ];
    await checkAvailability({ events }, '2027-06-04');
    await typeText('End date', '2027-06-06');

    expect(screen.getByText('0 of 120 free · Short by 20')).toBeVisible();
    expect(screen.getByText('On “Gala” and “Fair”')).toBeVisible();
  });

  test('says Overdue today while an event is past its end date', async () => {
    await checkAvailability({ events: [overdueEvent] });

    expect(screen.getByText('0 of 2 free · Overdue')).toBeVisible();
  });

  test('shows overdue units as free tomorrow, with a notice', async () => {
    await checkAvailability({ events: [overdueEvent] });
    await press('Tomorrow', 'radio');

    expect(screen.getByText('2 of 2 free')).toBeVisible();
    expect(screen.getByText('Overdue from “Store opening”')).toBeVisible();
  });

  test('says when nothing is free because units are damaged or missing', async () => {
    await checkAvailability({
      conditionRecords: [
        buildConditionRecord(arch),
        buildConditionRecord(arch, { condition: 'missing' }),
      ],
    });

    expect(screen.getByText('0 of 2 free · Out of service')).toBeVisible();
    expect(screen.getByText('1 damaged, 1 missing')).toBeVisible();
  });

  test('includes the turnaround and says so', async () => {
    await checkAvailability(
      { events: [eventA], settings: { turnaroundDays: 1 } },
      '2027-06-12',
    );

    expect(screen.getByText('0 of 2 free · Fully booked')).toBeVisible();
    expect(
      screen.getByText('Free on Sat, Jun 12 + 1 day turnaround'),
    ).toBeVisible();
  });

  test('refuses a range of more than 366 days', async () => {
    await checkAvailability({});
    await typeText('End date', '2028-06-01');

    expect(
      screen.getByText('The dates can cover up to 366 days.'),
    ).toBeVisible();
    expect(screen.queryByText('2 of 2 free')).toBeNull();
  });

  test.each([
    ['Booked', 'White arch', 'Gold chair'],
    ['Furniture', 'Gold chair', 'White arch'],
  ])('filters by %s', async (label, expectedName, hiddenName) => {
    await checkAvailability({ events: [eventA] }, '2027-06-10');
    await press(label, 'radio');

    expect(screen.getByText(expectedName)).toBeVisible();
    expect(screen.queryByText(hiddenName)).toBeNull();
  });

  test('opens a conflicting event', async () => {
    await checkAvailability({ events: [eventA] }, '2027-06-10');
    await press(/White arch/);
    await chooseMenuAction('Event A · Jun 10–11');

    expect(screen.getByRole('button', { name: 'Start loading' })).toBeVisible();
  });
});
