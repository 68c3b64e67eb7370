import {
  buildItem,
  buildPhoto,
  buildRecords,
  getDefaultCategoryId,
  NOW,
} from '@test/builders';
import { getRuleIssues, runRule } from '@test/rules';

import { type ItemValues, saveItem, type SaveItemInput } from './saveItem';

function buildInput(
  values: Partial<ItemValues> = {},
  isNew = true,
): SaveItemInput {
  return {
    itemId: 'arch',
    isNew,
    values: {
      name: 'White arch',
      categoryId: getDefaultCategoryId('Arches'),
      replacementValue: '',
      storageLocation: '',
      tags: [],
      tagText: '',
      notes: '',
      ...values,
    },
  };
}

function createArch(values: Partial<ItemValues>) {
  const records = runRule(buildRecords(), saveItem, buildInput(values));
  return { item: records.items.arch!, categories: records.categories };
}

test('a new item is stored with trimmed text', () => {
  const { item } = createArch({
    name: ' White arch ',
    storageLocation: ' ',
    totalQty: 2,
  });

  expect(item).toEqual(buildItem({ id: 'arch' }));
});

test.each([
  ['12,50', 12.5],
  ['12.50', 12.5],
  ['$1,200', 1200],
])('replacementValue=%s is stored as %d', (replacementValue, expectedValue) => {
  expect(createArch({ replacementValue }).item.replacementValue).toBe(
    expectedValue,
  );
});

test('tagText is added to the tags', () => {
  expect(createArch({ tags: ['boho'], tagText: 'white' }).item.tags).toEqual([
    'boho',
    'white',
  ]);
});

test('a new category is created last in the same change', () => {
  const { item, categories } = createArch({ newCategoryName: ' Lighting ' });

  expect(categories[item.categoryId]).toMatchObject({
    name: 'Lighting',
    sort: 8,
  });
});

test('a new category name that exists in another case selects that category', () => {
  const { item, categories } = createArch({ newCategoryName: 'LINENS' });

  expect(item.categoryId).toBe(getDefaultCategoryId('Linens'));
  expect(categories).toEqual(buildRecords().categories);
});

test('repeating a save creates no second item or category', () => {
  const input = buildInput({ newCategoryName: 'Lighting' });
  const records = runRule(buildRecords(), saveItem, input);

  expect(runRule(records, saveItem, input)).toEqual(records);
});

test('totalQty and photos keep their stored values when absent from the input', () => {
  const timestamp = '2020-01-01T00:00:00.000Z';
  const item = buildItem({
    id: 'arch',
    totalQty: 194,
    photos: [buildPhoto()],
    createdAt: timestamp,
    updatedAt: timestamp,
  });

  const records = runRule(
    buildRecords({ items: [item] }),
    saveItem,
    buildInput({ name: 'Gold arch' }, false),
  );

  expect(records.items.arch).toEqual({
    ...item,
    name: 'Gold arch',
    updatedAt: NOW,
  });
});

test('an edit of a deleted item is rejected', () => {
  expect(
    getRuleIssues(buildRecords(), saveItem, buildInput({}, false)),
  ).toEqual([{ message: 'This item has been deleted.' }]);
});

test('every invalid field is reported at once', () => {
  const input = buildInput({
    name: '',
    totalQty: 0,
    newCategoryName: ' ',
    replacementValue: 'a lot',
  });

  const issues = getRuleIssues(buildRecords(), saveItem, input);

  expect(issues.map(issue => issue.field)).toEqual([
    'name',
    'totalQty',
    'newCategoryName',
    'replacementValue',
  ]);
});
