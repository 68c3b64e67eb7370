import { buildEvent, buildItem, buildLine, TODAY } from '@test/builders';

import { createStockIndex } from '../availability';
import { indexById } from '../records';
import { listDailyAvailability, listItemBookings } from './schedule';

const arch = buildItem({ totalQty: 2 });
const june = buildEvent({
  startDate: '2027-06-10',
  endDate: '2027-06-11',
  lines: [buildLine(arch, { qty: 2 })],
});

test('listItemBookings returns the events that hold the item, earliest first', () => {
  const july = buildEvent({
    startDate: '2027-07-01',
    lines: [buildLine(arch)],
  });
  const unrelated = buildEvent({ lines: [buildLine(buildItem())] });

  const bookings = listItemBookings(
    indexById([july, unrelated, june]),
    arch.id,
  );

  expect(bookings.map(({ event }) => event)).toEqual([june, july]);
});

test('listDailyAvailability applies the turnaround as the availability check does', () => {
  const stock = createStockIndex({
    events: [june],
    conditionRecords: [],
    today: TODAY,
    turnaroundDays: 1,
  });

  const days = listDailyAvailability(arch, stock, '2027-06-08', 6);

  expect(days.map(day => day.freeQty)).toEqual([2, 0, 0, 0, 0, 2]);
});
