import {
  buildConditionRecord,
  buildEvent,
  buildItem,
  buildLine,
  buildRecords,
  type RecordLists,
} from '@test/builders';
import { buildRuleContext } from '@test/rules';

import type { Item } from '../schema';
import { validateItem } from './validateItem';

const chair = buildItem({ name: 'Gold chair', totalQty: 120 });

function buildBooking(
  name: string,
  qty: number,
  startDate: string,
  endDate = startDate,
) {
  return buildEvent({
    name,
    startDate,
    endDate,
    lines: [buildLine(chair, { qty })],
  });
}

function validateEdits(edits: Partial<Item>, lists: RecordLists = {}) {
  const records = buildRecords({ items: [chair], ...lists });
  return validateItem({ ...chair, ...edits }, buildRuleContext(records));
}

test.each<[Partial<Item>, string, string]>([
  [{ name: '  ' }, 'name', 'Enter a name.'],
  [{ name: 'x'.repeat(81) }, 'name', 'Use 80 characters or fewer.'],
  [{ notes: 'x'.repeat(2001) }, 'notes', 'Use 2,000 characters or fewer.'],
  [{ totalQty: 0 }, 'totalQty', 'Enter 1 or more.'],
  [{ totalQty: 1.5 }, 'totalQty', 'Enter a whole number.'],
  [{ totalQty: 100_000 }, 'totalQty', 'The highest quantity is 99,999.'],
  [{ categoryId: '' }, 'categoryId', 'Choose a category.'],
  [{ categoryId: 'deleted' }, 'categoryId', 'Choose a category.'],
])('reports one issue for invalid field %#', (edits, field, message) => {
  expect(validateEdits(edits)).toEqual([{ field, message }]);
});

test('accepts values at the limits', () => {
  expect(
    validateEdits({
      name: 'x'.repeat(80),
      notes: 'x'.repeat(2000),
      totalQty: 99_999,
    }),
  ).toEqual([]);
});

test('accepts a stored totalQty of 0', () => {
  expect(
    validateEdits({ totalQty: 0 }, { items: [{ ...chair, totalQty: 0 }] }),
  ).toEqual([]);
});

describe('committed units', () => {
  const events = [
    buildBooking('Gala', 40, '2027-06-04', '2027-06-05'),
    buildBooking('Picnic', 30, '2027-06-05'),
    buildBooking('Brunch', 60, '2027-06-08'),
  ];

  test('the message gives the busiest day, its events and the minimum', () => {
    expect(validateEdits({ totalQty: 69 }, { events })).toEqual([
      {
        field: 'totalQty',
        message: '“Gala” and “Picnic” need 70 on Jun 5. Keep at least 70.',
      },
    ]);
  });

  test('totalQty can be lowered to exactly the committed units', () => {
    expect(validateEdits({ totalQty: 70 }, { events })).toEqual([]);
  });

  test('damaged and missing units add to the minimum, and dirty units do not', () => {
    const conditionRecords = [
      buildConditionRecord(chair, { condition: 'damaged', qty: 2 }),
      buildConditionRecord(chair, { condition: 'missing', qty: 1 }),
      buildConditionRecord(chair, { condition: 'dirty', qty: 9 }),
    ];

    const [issue] = validateEdits(
      { totalQty: 72 },
      { events, conditionRecords },
    );

    expect(issue?.message).toBe(
      '“Gala” and “Picnic” need 70 on Jun 5. 3 are damaged or missing. Keep at least 73.',
    );
  });

  test('a closed event commits no units', () => {
    const event = {
      ...buildBooking('Gala', 100, '2027-06-04'),
      status: 'closed' as const,
    };

    expect(validateEdits({ totalQty: 1 }, { events: [event] })).toEqual([]);
  });
});

describe('an overbooked item', () => {
  const events = [buildBooking('Gala', 150, '2027-06-04')];

  test('accepts edits of other fields', () => {
    expect(validateEdits({ name: 'Chiavari chair' }, { events })).toEqual([]);
  });

  test('accepts a higher totalQty that is still short', () => {
    expect(validateEdits({ totalQty: 130 }, { events })).toEqual([]);
  });

  test('has its stored totalQty as the minimum', () => {
    const [issue] = validateEdits({ totalQty: 119 }, { events });

    expect(issue?.message).toBe(
      '“Gala” needs 150 on Jun 4. Keep at least 120.',
    );
  });
});
