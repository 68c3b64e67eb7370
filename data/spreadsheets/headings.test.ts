import { planFileImport } from '@test/fixtures/spreadsheets/helpers';

async function importRows(...lines: string[]) {
  const { plannedItems, rejectedRows } = await planFileImport(lines.join('\n'));
  const paths = plannedItems.map(
    ({ item, categoryName }) => `${categoryName}/${item.name}`,
  );
  return { paths, rejectedRows };
}

test.each([
  ['a colon', 'Big:', 'Small:', ['Big/Arch', 'Small/Vase']],
  ['capitals', 'BIG', 'SMALL', ['BIG/Arch', 'SMALL/Vase']],
  ['an empty row', 'Big', '\nSmall', ['Big/Arch', 'Small/Vase']],
  ['a category’s name', 'Big', 'signs', ['Big/Arch', 'Signs/Vase']],
])(
  'reads a heading marked by %s as the category below it',
  async (_mark, first, second, expectedPaths) => {
    const result = await importRows(
      'Name,Qty',
      first,
      'Arch,2',
      second,
      'Vase,9',
    );

    expect(result).toEqual({ paths: expectedPaths, rejectedRows: [] });
  },
);

test('reads a heading in the category column', async () => {
  const { paths } = await importRows(
    'Category,Name,Qty',
    'Big',
    ',Arch,2',
    'Small',
    ',Vase,9',
  );

  expect(paths).toEqual(['Big/Arch', 'Small/Vase']);
});

test('prefers a row’s own category to its heading', async () => {
  const { paths } = await importRows(
    'Name,Category',
    'Big:',
    'Arch,Metal',
    'Small:',
    'Vase,Glass',
  );

  expect(paths).toEqual(['Metal/Arch', 'Glass/Vase']);
});

test('keeps unmarked rows with only a name as items', async () => {
  const { paths } = await importRows(
    'Name,Qty',
    'Easel',
    'Arch,2',
    'Mirror',
    'Vase,9',
  );

  expect(paths).toHaveLength(4);
});

test('keeps a first name in capitals as an item when no other heading follows', async () => {
  const { paths } = await importRows('Name,Qty', 'LOVE', 'Arch,2');

  expect(paths).toContain('Other/LOVE');
});

test('keeps a name in capitals as an item when the table starts with an item', async () => {
  const { paths } = await importRows('Name,Qty', 'Arch,2', 'LOVE', 'Vase,9');

  expect(paths).toContain('Other/LOVE');
});

test('rejects an unmarked row with only a name in a table with headings', async () => {
  const { rejectedRows } = await importRows(
    'Name,Qty',
    'Big:',
    'Arch,2',
    'Mirror',
    'Vase,9',
  );

  expect(rejectedRows).toMatchObject([
    { rowNumber: 4, message: expect.stringContaining('a heading or an item') },
  ]);
});
