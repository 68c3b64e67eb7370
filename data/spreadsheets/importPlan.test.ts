import fc from 'fast-check';

import { LIMITS } from '@data/limits';
import { applyChanges } from '@data/records';
import { categorySchema, itemSchema } from '@data/schema';
import {
  buildEvent,
  buildItem,
  buildLine,
  buildPhoto,
  buildRecords,
  NOW,
} from '@test/builders';
import {
  createItemCsv,
  planFileImport,
} from '@test/fixtures/spreadsheets/helpers';
import { buildRuleContext } from '@test/rules';

import { FIELDS } from './fields';
import { getPlanChanges, planImport } from './importPlan';

const arch = buildItem({
  name: 'White arch',
  totalQty: 4,
  replacementValue: 300,
  tags: ['metal'],
  notes: 'Two halves',
  photos: [buildPhoto()],
  updatedAt: '2026-01-01T00:00:00.000Z',
});
const records = buildRecords({ items: [arch] });

describe('new items', () => {
  test('have quantity 1 and the category Other when those cells are blank', async () => {
    const { plannedItems } = await planFileImport('Name,Category,Qty\nEasel,,');

    expect(plannedItems).toMatchObject([
      { status: 'new', categoryName: 'Other', item: { totalQty: 1 } },
    ]);
  });

  test('create each missing category once, ignoring case', async () => {
    const { newCategories } = await planFileImport(
      'Name,Category\nA,Lights\nB,LIGHTS\nC,signs',
    );

    expect(newCategories).toMatchObject([{ name: 'Lights', sort: 8 }]);
  });

  test('create no category when their row is rejected', async () => {
    const { newCategories } = await planFileImport(
      'Name,Category,Qty\nA,Lights,0',
    );

    expect(newCategories).toEqual([]);
  });

  test('fill an inventory up to its limit', async () => {
    const { plannedItems } = await planFileImport(
      createItemCsv(LIMITS.itemCount),
    );

    expect(plannedItems).toHaveLength(LIMITS.itemCount);
  });

  test('are all refused when they pass the item limit', async () => {
    await expect(
      planFileImport(createItemCsv(LIMITS.itemCount), records),
    ).rejects.toThrow('limit of 20,000 items');
  });
});

describe('rows that repeat a name', () => {
  test('become one item with their quantities added', async () => {
    const { plannedItems } = await planFileImport(
      'Name,Qty,Value,Tags,Notes\nVase,2,,glass,Tall\nvase,3,8,clear,Short\nVASE,,9,,',
    );

    expect(plannedItems).toMatchObject([
      {
        rowNumbers: [2, 3, 4],
        item: {
          name: 'Vase',
          totalQty: 6,
          replacementValue: 8,
          tags: ['glass', 'clear'],
          notes: 'Tall\nShort',
        },
      },
    ]);
  });

  test('are all rejected when their sum passes the quantity limit', async () => {
    const { rejectedRows } = await planFileImport(
      'Name,Qty\nVase,60000\nVase,60000',
    );

    expect(rejectedRows.map(row => row.rowNumber)).toEqual([2, 3]);
  });

  test('stay separate items when they carry different ids', async () => {
    const { plannedItems } = await planFileImport(
      'Name,Bunting ID\nVase,a\nVase,b',
    );

    expect(plannedItems).toHaveLength(2);
  });
});

describe('rows that match an item', () => {
  test('update it only from cells that hold a value', async () => {
    const { plannedItems } = await planFileImport(
      'Name,Category,Qty,Value,Tags,Notes\nwhite  ARCH,,,350,,',
      records,
    );

    expect(plannedItems[0].item).toEqual({
      ...arch,
      replacementValue: 350,
      updatedAt: NOW,
    });
  });

  test('write nothing when no value differs', async () => {
    const plan = await planFileImport('Name,Qty\nWhite arch,4', records);

    expect(applyChanges(records, getPlanChanges(plan)).items).toBe(
      records.items,
    );
  });

  test('rename it when they carry its id', async () => {
    const { plannedItems } = await planFileImport(
      `Name,Bunting ID\nIvory arch,${arch.id}`,
      records,
    );

    expect(plannedItems).toMatchObject([
      { status: 'updated', item: { id: arch.id, name: 'Ivory arch' } },
    ]);
  });

  test('are rejected when they repeat its id', async () => {
    const { rejectedRows } = await planFileImport(
      `Name,Bunting ID\nWhite arch,${arch.id}\nGold arch,${arch.id}`,
      records,
    );

    expect(rejectedRows).toMatchObject([
      {
        rowNumber: 3,
        message: expect.stringContaining('Row 2 is the same item'),
      },
    ]);
  });

  test('cannot lower its quantity below what an event needs', async () => {
    const events = [buildEvent({ lines: [buildLine(arch, { qty: 3 })] })];

    const { rejectedRows } = await planFileImport(
      'Name,Qty\nWhite arch,2',
      buildRecords({ items: [arch], events }),
    );

    expect(rejectedRows[0].message).toMatch(
      /Garden wedding.*Keep at least 3\./,
    );
  });

  test('are rejected when several items have the name', async () => {
    const { rejectedRows } = await planFileImport(
      'Name\nWhite arch',
      buildRecords({ items: [arch, buildItem()] }),
    );

    expect(rejectedRows[0].message).toContain(
      'Several of your items have this name.',
    );
  });

  test('prefer an item in use to an archived one', async () => {
    const items = [buildItem({ archived: true }), arch];

    const { plannedItems } = await planFileImport(
      'Name\nWhite arch',
      buildRecords({ items }),
    );

    expect(plannedItems[0].item.id).toBe(arch.id);
  });
});

test('plans only valid records, and uses no row twice, for any cells and mapping', () => {
  const cell = fc.oneof(
    fc.constantFrom(
      '',
      'White arch',
      'Total',
      '2',
      '1,200',
      '1.200',
      '12,50',
      '__proto__',
      'constructor',
      arch.id,
    ),
    fc.string({ unit: 'binary', maxLength: 90 }),
    fc.double({ noNaN: true }),
    fc.nat(200_000),
  );
  const rows = fc.array(fc.array(cell, { maxLength: 9 }), { maxLength: 12 });
  const otherFields = fc.shuffledSubarray(
    FIELDS.filter(field => field !== 'name'),
  );

  fc.assert(
    fc.property(rows, otherFields, (sheetRows, fields) => {
      const columnIndexes = Object.fromEntries(
        ['name', ...fields].map((field, index) => [field, index]),
      );
      const plan = planImport(
        { name: '', rows: sheetRows },
        { firstRowIndex: 0, hasHeader: false, columnIndexes },
        buildRuleContext(records),
      );
      const { items, categories } = applyChanges(records, getPlanChanges(plan));
      const rowNumbers = [
        ...plan.plannedItems.flatMap(item => item.rowNumbers),
        ...plan.rejectedRows.map(row => row.rowNumber),
      ];

      expect(new Set(rowNumbers).size).toBe(rowNumbers.length);
      for (const item of Object.values(items)) {
        expect(itemSchema.parse(item)).toEqual(item);
        expect(
          categorySchema.safeParse(categories[item.categoryId]).success,
        ).toBe(true);
      }
    }),
    { seed: 20270110, numRuns: 500 },
  );
});
