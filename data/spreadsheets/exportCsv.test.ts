import fc from 'fast-check';

import { buildItem, buildRecords } from '@test/builders';
import { planFileImport } from '@test/fixtures/spreadsheets/helpers';

import { createInventoryCsv } from './exportCsv';

test('writes a byte order mark, a header and a row for each item in use', () => {
  const items = [
    buildItem({
      id: 'a',
      name: 'Café arch',
      replacementValue: 12.5,
      tags: ['oak', 'tall'],
      storageLocation: 'Loft',
    }),
    buildItem({ archived: true }),
  ];

  expect(createInventoryCsv(buildRecords({ items }))).toBe(
    '\ufeffName,Category,Quantity,Replacement value,Tags,Location,Notes,Bunting ID\r\n' +
      'Café arch,Arches,2,12.50,"oak, tall",Loft,,a\r\n',
  );
});

test('writes a template without the id column when there are no items', () => {
  expect(createInventoryCsv(buildRecords())).toBe(
    '\ufeffName,Category,Quantity,Replacement value,Tags,Location,Notes\r\n',
  );
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+1'])(
  'keeps %j from being evaluated',
  notes => {
    expect(
      createInventoryCsv(buildRecords({ items: [buildItem({ notes })] })),
    ).toContain(`"'${notes}"`);
  },
);

test('writes a file whose import leaves every item unchanged', async () => {
  const text = fc
    .string({
      unit: fc.constantFrom(
        'a',
        'É',
        '🎈',
        ' ',
        '=',
        '-',
        "'",
        '"',
        ',',
        ';',
        '|',
        '\t',
        '\n',
        '\r',
        'Total',
      ),
      maxLength: 8,
    })
    .map(value => value.trim());
  const filledText = text.filter(value => value !== '');
  const fields = fc.record({
    name: filledText,
    totalQty: fc.nat(99_999),
    replacementValue: fc.option(
      fc.nat(9_999_999).map(value => value / 1000),
      { nil: undefined },
    ),
    tags: fc.array(filledText, { maxLength: 3 }),
    storageLocation: text,
    notes: text,
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(fields, { minLength: 1, maxLength: 5 }),
      async fieldSets => {
        const records = buildRecords({ items: fieldSets.map(buildItem) });

        const plan = await planFileImport(createInventoryCsv(records), records);

        expect(plan.plannedItems.map(item => item.status)).toEqual(
          fieldSets.map(() => 'unchanged'),
        );
      },
    ),
    { seed: 20270110, numRuns: 300 },
  );
});
