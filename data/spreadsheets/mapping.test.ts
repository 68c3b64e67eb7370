import { assignColumn, detectMapping, summarizeColumns } from './mapping';
import type { Row } from './sheet';

function detectColumns(...rows: Row[]) {
  return detectMapping({ name: '', rows }).columnIndexes;
}

describe('detectMapping', () => {
  test.each([
    [' ITEM NAME ', 'name'],
    ['HB.name', 'name'],
    ['assetTypes_name', 'name'],
    ['Description', 'name'],
    ['Category name', 'categoryName'],
    ['Product type', 'categoryName'],
    ['totalQty', 'totalQty'],
    ['Qty. on hand', 'totalQty'],
    ['Quantité', 'totalQty'],
    ['Replacement cost (USD)', 'replacementValue'],
    ['Price per unit', 'replacementValue'],
    ['Prix unitaire HT', 'replacementValue'],
    ['storage_location', 'storageLocation'],
    ['Keywords', 'tags'],
  ])('maps the header %j to %s', (header, field) => {
    expect(
      detectColumns([header, 'Comments', 'Bunting ID'], ['1', '1', '1']),
    ).toEqual({ [field]: 0, notes: 1, id: 2 });
  });

  test.each([
    'Supplier name',
    'Min quantity',
    'Total value',
    'Value (total)',
    'Rental price',
    'Asset tag',
    'Item #',
    'ID',
  ])('leaves the header %j unmapped', header => {
    expect(detectColumns([header, 'Item'], ['1', 'Arch'])).toEqual({ name: 1 });
  });

  test('reads Description as notes when there is a name column', () => {
    expect(detectColumns(['Description', 'Item'], ['Tall', 'Arch'])).toEqual({
      name: 1,
      notes: 0,
    });
  });

  test.each([
    ['Price when Value is the row total', 45, 2],
    ['Value when Price is unrelated', 60, 3],
  ])('takes %s', (_description, value, expectedIndex) => {
    const columnIndexes = detectColumns(
      ['Name', 'Qty', 'Price', 'Value'],
      ['Vase', 10, 4.5, value],
    );

    expect(columnIndexes.replacementValue).toBe(expectedIndex);
  });

  test.each([
    [
      'Total beside Available',
      ['Item', 'Available', 'Total'],
      ['Vase', 8, 10],
      2,
    ],
    [
      'Available when Total is money',
      ['Item', 'Available', 'Cost', 'Total'],
      ['Vase', 8, 2, 16],
      1,
    ],
    [
      'Number when Amount is money',
      ['Item', 'Number', 'Price', 'Amount'],
      ['Vase', 8, 2, 16],
      1,
    ],
    ['# after the name', ['Item', '#'], ['Vase', 8], 1],
    ['no # before the name', ['#', 'Item'], [1, 'Vase'], undefined],
  ])('takes as the quantity %s', (_description, header, row, expectedIndex) => {
    expect(detectColumns(header, row).totalQty).toBe(expectedIndex);
  });

  test('refuses two tables side by side', () => {
    expect(() =>
      detectColumns(['Item', 'Qty', 'Item', 'Qty'], ['Arch', 2, 'Vase', 9]),
    ).toThrow('side by side');
  });

  test('finds the header below a title that is also a header word', () => {
    const rows = [['Inventory'], [], ['Item', 'Qty'], ['Arch', 2]];

    expect(detectMapping({ name: '', rows }).firstRowIndex).toBe(2);
  });
});

describe('assignColumn', () => {
  test('takes the column away from the field that had it', () => {
    const mapping = {
      firstRowIndex: 0,
      hasHeader: true,
      columnIndexes: { name: 0, notes: 1 },
    };

    expect(assignColumn(mapping, 'name', 1).columnIndexes).toEqual({ name: 1 });
  });
});

describe('summarizeColumns', () => {
  test('labels columns by letter when there is no header', () => {
    const sheet = {
      name: '',
      rows: [
        ['Arch', ''],
        ['Sign', 3],
      ],
    };
    const mapping = { firstRowIndex: 0, hasHeader: false, columnIndexes: {} };

    expect(summarizeColumns(sheet, mapping)).toEqual([
      { label: 'Column A', sampleText: 'Arch' },
      { label: 'Column B', sampleText: '3' },
    ]);
  });
});
