import { buildEvent, TODAY } from '@test/builders';

import {
  AGENDA_PREDICATES,
  sortClosedEvents,
  sortOutEvents,
  sortUpcomingEvents,
} from './agenda';

const events = [
  buildEvent({ name: 'Late draft', status: 'draft', startDate: '2027-07-01' }),
  buildEvent({ name: 'Loading today', status: 'loading', startDate: TODAY }),
  buildEvent({
    name: 'Due today',
    status: 'out',
    startDate: '2027-05-01',
    endDate: TODAY,
  }),
  buildEvent({ name: 'Overdue', status: 'returning', startDate: '2027-05-20' }),
  buildEvent({ name: 'Old', status: 'closed', startDate: '2026-01-01' }),
  buildEvent({ name: 'Recent', status: 'closed', startDate: '2027-05-01' }),
];

const listNames = list => list.map(event => event.name);

test('Upcoming is soonest first', () => {
  expect(listNames(sortUpcomingEvents(events))).toEqual([
    'Loading today',
    'Late draft',
  ]);
});

test('Out is oldest end date first', () => {
  expect(listNames(sortOutEvents(events))).toEqual(['Overdue', 'Due today']);
});

test('Closed is newest first', () => {
  expect(listNames(sortClosedEvents(events))).toEqual(['Recent', 'Old']);
});

test.each([
  ['goingOut', 'Loading today'],
  ['dueBack', 'Due today'],
  ['overdue', 'Overdue'],
])('the %s filter selects only "%s"', (filter, expectedName) => {
  expect(
    listNames(events.filter(event => AGENDA_PREDICATES[filter](event, TODAY))),
  ).toEqual([expectedName]);
});
