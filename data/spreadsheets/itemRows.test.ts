import { planFileImport } from '@test/fixtures/spreadsheets/helpers';

async function importRows(...lines: string[]) {
  const { plannedItems, rejectedRows } = await planFileImport(lines.join('\n'));
  const items = plannedItems.map(({ item }) => item);
  return { items, names: items.map(item => item.name), rejectedRows };
}

describe('numbers', () => {
  test.each(['12', '12.0', '12,00', '12 pcs', 'x12', '12 Stück', '12 vases'])(
    'reads the quantity %j as 12',
    async text => {
      const { items } = await importRows('Name;Qty', `Vase;${text}`);

      expect(items[0].totalQty).toBe(12);
    },
  );

  test.each([
    ['many', 'Quantity is “many”. Enter a whole number.'],
    ['2 dozen', 'Quantity is “2 dozen”. Enter a whole number.'],
    ['2.5', 'Quantity is “2.5”. Enter a whole number.'],
    ['-3', 'Quantity is “-3”. Enter 0 or more.'],
    ['0', 'Quantity is 0. Enter 1 or more.'],
    ['100000', 'Quantity is “100000”. The highest quantity is 99,999.'],
    [
      '1.200',
      'Quantity is “1.200”. This could mean 1200 or 1.20. Enter one of those.',
    ],
  ])('rejects the quantity %j with its cause', async (text, message) => {
    const { rejectedRows } = await importRows('Name;Qty', `Vase;${text}`);

    expect(rejectedRows).toEqual([{ rowNumber: 2, name: 'Vase', message }]);
  });

  test('reads amounts of different styles in one column', async () => {
    const { items } = await importRows(
      'Name,Value',
      'A,"1,200"',
      'B,"12,50"',
      'C,"1.250,00 €"',
      'D,$45 each',
      'E,n/a',
    );

    expect(items.map(item => item.replacementValue)).toEqual([
      1200,
      12.5,
      1250,
      45,
      undefined,
    ]);
  });

  test('does not guess a comma before three digits in a decimal-comma file', async () => {
    const { rejectedRows } = await importRows(
      'Name;Qty;Value',
      'A;1;12,50',
      'B;1;1,200',
      'C;2,000;',
      'D;1,200;',
    );

    expect(rejectedRows.map(row => row.name)).toEqual(['B', 'C']);
  });

  test('rejects a row that an unquoted comma has shifted', async () => {
    const { rejectedRows } = await importRows('Name,Value', 'Arch,1,200');

    expect(rejectedRows[0].message).toContain('more cells than the header');
  });
});

describe('text', () => {
  test('splits tags and drops repeats', async () => {
    const { items } = await importRows(
      'Name,Tags',
      'Arch,"gold; metal, Gold|tall"',
    );

    expect(items[0].tags).toEqual(['gold', 'metal', 'tall']);
  });

  test('rejects a name over 80 characters instead of cutting it', async () => {
    const { rejectedRows } = await importRows('Name', 'x'.repeat(81));

    expect(rejectedRows[0].message).toContain('Use 80 characters or fewer.');
  });

  test('counts titles and empty rows in the number of a rejected row', async () => {
    const { rejectedRows } = await importRows(
      'Stock',
      '',
      'Name,Qty',
      '',
      ',4',
    );

    expect(rejectedRows).toEqual([
      { rowNumber: 5, message: 'The name is blank. Enter a name.' },
    ]);
  });
});

describe('rows that are not items', () => {
  test.each([
    'TOTAL:,,2',
    'Grand total,,2',
    'Total général,,2',
    'Total items,,2',
    'Total Arches,,2',
    'Arches total,,2',
    ',Subtotal,2',
    'Name,Category,Qty',
    '-----',
  ])('skips %j', async line => {
    const result = await importRows('Name,Category,Qty', 'Arch,Arches,2', line);

    expect(result).toMatchObject({ names: ['Arch'], rejectedRows: [] });
  });

  test('keeps an item whose name only starts with Total', async () => {
    const { names } = await importRows('Name,Qty', 'Total Eclipse backdrop,1');

    expect(names).toEqual(['Total Eclipse backdrop']);
  });

  test('lists a note below the table instead of importing it', async () => {
    const result = await importRows(
      'Name,Qty',
      'Arch,2',
      '',
      'Counted by Ana: May 4',
    );

    expect(result).toMatchObject({
      names: ['Arch'],
      rejectedRows: [{ rowNumber: 4 }],
    });
  });

  test('lists the short lines that continue a note', async () => {
    const { names } = await importRows(
      'Name,Qty',
      'Arch,2',
      '',
      'Notes:',
      'Ask Sam',
    );

    expect(names).toEqual(['Arch']);
  });

  test('lists a note between the table and its total', async () => {
    const { names } = await importRows(
      'Name,Qty',
      'Arch,2',
      '',
      '* estimated',
      'Total,2',
    );

    expect(names).toEqual(['Arch']);
  });

  test('skips the title above a repeated header', async () => {
    const { names } = await importRows(
      'Name,Qty',
      'Arch,2',
      '',
      'Page two',
      'Name,Qty',
      'Vase,9',
    );

    expect(names).toEqual(['Arch', 'Vase']);
  });

  test('refuses a second table whose columns have moved', async () => {
    await expect(
      importRows('Name,Qty,Cost', 'Arch,2,300', 'Name,Cost,Qty', 'Vase,4,90'),
    ).rejects.toThrow('Row 3 starts a list with different columns');
  });

  test('keeps a last item that has only a name', async () => {
    const { names } = await importRows('Name,Qty', 'Arch,2', '', 'Oak easel');

    expect(names).toEqual(['Arch', 'Oak easel']);
  });
});
