import { buildItem, buildKit, buildRecords } from '@test/builders';
import { getRuleIssues, runRule } from '@test/rules';

import { deleteKit, saveKit } from './editing';

const arch = buildItem();
const entry = { itemId: arch.id, qty: 2 };
const kit = buildKit({ entries: [entry] });
const records = buildRecords({ items: [arch] });

describe('saveKit', () => {
  test('stores a new kit with a trimmed name', () => {
    const { kits } = runRule(records, saveKit, {
      kit: { ...kit, name: ' Ceremony ' },
      isNew: true,
    });
    expect(kits).toEqual({ [kit.id]: kit });
  });

  test('drops the entry of a deleted item', () => {
    const entries = [entry, { itemId: 'deleted', qty: 1 }];
    const { kits } = runRule(records, saveKit, {
      kit: { ...kit, entries },
      isNew: true,
    });
    expect(kits[kit.id].entries).toEqual([entry]);
  });

  test('keeps the entry of an archived item, which can be restored', () => {
    const items = [{ ...arch, archived: true }];
    const { kits } = runRule(buildRecords({ items }), saveKit, {
      kit,
      isNew: true,
    });
    expect(kits[kit.id].entries).toEqual([entry]);
  });

  test.each([
    [{ name: '' }, 'name', 'Enter a name.'],
    [{ entries: [] }, 'entries', 'Add at least one item.'],
    [
      { entries: [{ ...entry, qty: 0 }] },
      'entries',
      'Enter 1 or more for “White arch”, or remove it.',
    ],
    [
      { entries: [{ ...entry, qty: 100_000 }] },
      'entries',
      'The highest quantity is 99,999.',
    ],
  ])('rejects %j', (values, field, message) => {
    expect(
      getRuleIssues(records, saveKit, {
        kit: { ...kit, ...values },
        isNew: true,
      }),
    ).toEqual([{ field, message }]);
  });

  test.each([
    [300, []],
    [301, [{ field: 'entries', message: 'A kit can have up to 300 items.' }]],
  ])('applies the entry limit to %d items', (length, expectedIssues) => {
    const items = Array.from({ length }, () => buildItem());
    const entries = items.map(({ id }) => ({ itemId: id, qty: 1 }));
    expect(
      getRuleIssues(buildRecords({ items }), saveKit, {
        kit: { ...kit, entries },
        isNew: true,
      }),
    ).toEqual(expectedIssues);
  });

  test('does not recreate a deleted kit', () => {
    expect(getRuleIssues(records, saveKit, { kit, isNew: false })).toEqual([
      { message: 'This kit has been deleted.' },
    ]);
  });
});

describe('deleteKit', () => {
  test('removes the kit and keeps its items', () => {
    expect(
      runRule(buildRecords({ items: [arch], kits: [kit] }), deleteKit, kit.id),
    ).toEqual(records);
  });
});
