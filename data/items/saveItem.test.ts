import {
  buildItem,
  buildPhoto,
  buildRecords,
  getDefaultCategoryId,
  NOW,
} from '@test/builders';
import { getRuleIssues, runRule } from '@test/rules';

import { saveItem, type SaveItemInput } from './saveItem';

const newItemInput: SaveItemInput = {
  itemId: 'arch',
  isNew: true,
  edits: {
    name: ' White arch ',
    categoryId: getDefaultCategoryId('Arches'),
    totalQty: 2,
  },
};

test('a new item is stored with trimmed text', () => {
  const records = runRule(buildRecords(), saveItem, newItemInput);

  expect(records.items).toEqual({ arch: buildItem({ id: 'arch' }) });
});

test('a new category is created last in the same change', () => {
  const records = runRule(buildRecords(), saveItem, {
    ...newItemInput,
    newCategoryName: ' Lighting ',
  });

  expect(records.categories[records.items.arch!.categoryId]).toMatchObject({
    name: 'Lighting',
    sort: 8,
  });
});

test('a new category name that exists in another case selects that category', () => {
  const records = runRule(buildRecords(), saveItem, {
    ...newItemInput,
    newCategoryName: 'LINENS',
  });

  expect(records.items.arch?.categoryId).toBe(getDefaultCategoryId('Linens'));
  expect(records.categories).toEqual(buildRecords().categories);
});

test('a blank new category name is rejected', () => {
  expect(
    getRuleIssues(buildRecords(), saveItem, {
      ...newItemInput,
      newCategoryName: ' ',
    }),
  ).toEqual([{ field: 'newCategoryName', message: 'Enter a name.' }]);
});

test('repeating a save creates no second item or category', () => {
  const input = { ...newItemInput, newCategoryName: 'Lighting' };
  const records = runRule(buildRecords(), saveItem, input);

  expect(runRule(records, saveItem, input)).toEqual(records);
});

test('fields outside edits keep their stored values', () => {
  const item = buildItem({
    totalQty: 194,
    photos: [buildPhoto()],
    createdAt: '2020-01-01T00:00:00.000Z',
    updatedAt: '2020-01-01T00:00:00.000Z',
  });

  const records = runRule(buildRecords({ items: [item] }), saveItem, {
    itemId: item.id,
    isNew: false,
    edits: { name: 'Napkin' },
  });

  expect(records.items[item.id]).toEqual({
    ...item,
    name: 'Napkin',
    updatedAt: NOW,
  });
});

test('an edit of a deleted item is rejected', () => {
  expect(
    getRuleIssues(buildRecords(), saveItem, { ...newItemInput, isNew: false }),
  ).toEqual([{ message: 'This item has been deleted.' }]);
});

test('every invalid field is reported at once', () => {
  const issues = getRuleIssues(buildRecords(), saveItem, {
    ...newItemInput,
    edits: { totalQty: 0 },
  });

  expect(issues.map(issue => issue.field)).toEqual([
    'name',
    'categoryId',
    'totalQty',
  ]);
});
