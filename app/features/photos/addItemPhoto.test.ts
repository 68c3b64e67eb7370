import { buildItem, buildPhoto, buildRecords } from '@test/builders';
import { getRuleIssues } from '@test/rules';

import { addItemPhoto } from './addItemPhoto';

describe('addItemPhoto', () => {
  const item = buildItem({
    photos: Array.from({ length: 10 }, () => buildPhoto()),
  });
  const input = { itemId: item.id, photo: buildPhoto() };

  test('rejects an eleventh photo', () => {
    expect(
      getRuleIssues(buildRecords({ items: [item] }), addItemPhoto, input),
    ).toMatchObject([{ message: 'The limit is 10 photos.' }]);
  });

  test('rejects a deleted item', () => {
    expect(getRuleIssues(buildRecords(), addItemPhoto, input)).toMatchObject([
      { message: 'This item has been deleted.' },
    ]);
  });
});
