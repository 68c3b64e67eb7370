import { buildItem, buildLine } from '@test/builders';

import { indexById } from '../records';
import { getLineName, groupLinesByLocation } from './lineDetails';

test.each([
  ['out', 'New name'],
  ['closed', 'Old name'],
])('after a rename, a line in status %s reads "%s"', (status, expectedName) => {
  const item = buildItem({ name: 'New name' });

  expect(
    getLineName(
      { status },
      buildLine(item, { itemName: 'Old name' }),
      indexById([item]),
    ),
  ).toBe(expectedName);
});

test('locations are grouped ignoring case, in natural order, with the unset one last', () => {
  const items = [undefined, 'Shelf 10', 'Shelf 2', 'shelf 2'].map(
    storageLocation => buildItem({ storageLocation }),
  );

  const groups = groupLinesByLocation(
    items.map(item => buildLine(item)),
    indexById(items),
  );

  expect(groups.map(({ location, lines }) => [location, lines.length])).toEqual(
    [
      ['Shelf 2', 2],
      ['Shelf 10', 1],
      [undefined, 1],
    ],
  );
});
