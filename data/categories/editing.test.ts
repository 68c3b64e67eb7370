import { buildItem, buildRecords, getDefaultCategoryId } from '@test/builders';
import { getRuleIssues, runRule } from '@test/rules';

import { type BusinessRecords, indexById } from '../records';
import { deleteCategory, moveCategory, saveCategory } from './editing';

const archesId = getDefaultCategoryId('Arches');
const signsId = getDefaultCategoryId('Signs');
const otherId = getDefaultCategoryId('Other');

function listNames(records: BusinessRecords) {
  return Object.values(records.categories)
    .sort((first, second) => first.sort - second.sort)
    .map(category => category.name);
}

describe('saveCategory', () => {
  const newInput = { categoryId: 'new', isNew: true, name: ' Tableware ' };

  test('adds a trimmed name at the end of the list', () => {
    expect(
      listNames(runRule(buildRecords(), saveCategory, newInput)).at(-1),
    ).toBe('Tableware');
  });

  test('changes nothing when the same input is saved again', () => {
    const records = runRule(buildRecords(), saveCategory, newInput);
    expect(runRule(records, saveCategory, newInput)).toEqual(records);
  });

  test.each(['Boards', 'SIGNS'])(
    'renames to %s and keeps the position',
    name => {
      const records = runRule(buildRecords(), saveCategory, {
        categoryId: signsId,
        isNew: false,
        name,
      });
      expect(listNames(records)[2]).toBe(name);
    },
  );

  test.each([
    ['  ', 'Enter a name.'],
    ['x'.repeat(81), 'Use 80 characters or fewer.'],
    [' sIGNS ', 'You already have a category called “Signs”.'],
  ])('rejects the name "%s"', (name, message) => {
    expect(
      getRuleIssues(buildRecords(), saveCategory, { ...newInput, name }),
    ).toEqual([{ field: 'name', message }]);
  });

  test('does not recreate a deleted category', () => {
    expect(
      getRuleIssues(buildRecords(), saveCategory, {
        ...newInput,
        isNew: false,
      }),
    ).toEqual([{ message: 'This category has been deleted.' }]);
  });
});

describe('moveCategory', () => {
  test.each([
    [-1, ['Arches', 'Signs', 'Backdrops', 'Props']],
    [1, ['Arches', 'Backdrops', 'Props', 'Signs']],
  ] as const)(
    'swaps with the neighbor at offset %d',
    (offset, expectedNames) => {
      const records = runRule(buildRecords(), moveCategory, {
        categoryId: signsId,
        offset,
      });
      expect(listNames(records).slice(0, 4)).toEqual(expectedNames);
    },
  );

  test.each([
    [archesId, -1],
    [otherId, 1],
  ] as const)(
    'changes nothing past an end of the list (%#)',
    (categoryId, offset) => {
      expect(
        runRule(buildRecords(), moveCategory, { categoryId, offset }),
      ).toEqual(buildRecords());
    },
  );

  test('reorders categories that have equal sort values', () => {
    const categories = indexById(
      ['A', 'B'].map(name => ({ id: name, name, sort: 0 })),
    );
    const records = runRule({ ...buildRecords(), categories }, moveCategory, {
      categoryId: 'B',
      offset: -1,
    });
    expect(listNames(records)).toEqual(['B', 'A']);
  });
});

describe('deleteCategory', () => {
  test('needs no destination for an empty category', () => {
    expect(
      listNames(
        runRule(buildRecords(), deleteCategory, { categoryId: signsId }),
      ),
    ).not.toContain('Signs');
  });

  test('moves its active and archived items, and no others', () => {
    const items = [
      buildItem(),
      buildItem({ archived: true }),
      buildItem({ categoryId: signsId }),
    ];
    const records = runRule(buildRecords({ items }), deleteCategory, {
      categoryId: archesId,
      destinationId: otherId,
    });
    expect(items.map(({ id }) => records.items[id].categoryId)).toEqual([
      otherId,
      otherId,
      signsId,
    ]);
  });

  test.each([undefined, archesId, 'unknown'])(
    'rejects destinationId=%s for a category with items',
    destinationId => {
      expect(
        getRuleIssues(buildRecords({ items: [buildItem()] }), deleteCategory, {
          categoryId: archesId,
          destinationId,
        }),
      ).toEqual([{ message: 'Choose another category for its items.' }]);
    },
  );

  test('keeps the last category', () => {
    const categories = indexById([{ id: 'last', name: 'Last', sort: 0 }]);
    expect(
      getRuleIssues({ ...buildRecords(), categories }, deleteCategory, {
        categoryId: 'last',
      }),
    ).toEqual([{ message: 'Keep at least one category.' }]);
  });
});
