import { createSearchEntry, searchEntries, sortByName } from './search';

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

test('names are sorted ignoring case and accents, with numbers by value', () => {
  const expectedNames = ['arch', 'Éclair stand', 'Fern', 'Table 2', 'Table 10'];
  const records = [...expectedNames].reverse().map(name => ({ name }));

  expect(sortByName(records).map(({ name }) => name)).toEqual(expectedNames);
});
