import { createSearchEntry, searchEntries } from './search';

const entries = [
  createSearchEntry('sign', ['Café sign', undefined, 'Shelf A']),
];

test.each(['cafe', 'CAFÉ', 'fé si', ' shelf ', ''])(
  '"%s" finds "Café sign" on Shelf A',
  query => {
    expect(searchEntries(entries, query)).toEqual(['sign']);
  },
);

test('a query does not match across two fields', () => {
  expect(searchEntries(entries, 'sign shelf')).toEqual([]);
});
