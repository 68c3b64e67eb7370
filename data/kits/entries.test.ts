import { buildItem, buildKit } from '@test/builders';

import { indexById } from '../records';
import {
  expandKit,
  mergeEntries,
  setEntryQty,
  subtractEntries,
} from './entries';

const chairs = { itemId: 'chair', qty: 3 };
const arches = { itemId: 'arch', qty: 1 };

describe('mergeEntries', () => {
  test('sums the entries of one item at its first position', () => {
    expect(mergeEntries([chairs, arches, chairs])).toEqual([
      { ...chairs, qty: 6 },
      arches,
    ]);
  });
});

describe('subtractEntries', () => {
  test('keeps the remaining units', () => {
    expect(subtractEntries([{ ...chairs, qty: 5 }], [chairs])).toEqual([
      { ...chairs, qty: 2 },
    ]);
  });

  test('never returns a quantity below 1', () => {
    expect(subtractEntries([{ ...chairs, qty: 2 }], [chairs, arches])).toEqual(
      [],
    );
  });
});

describe('setEntryQty', () => {
  test('appends a new item', () => {
    expect(setEntryQty([chairs], 'arch', 1)).toEqual([chairs, arches]);
  });

  test('keeps the position of a changed item', () => {
    expect(setEntryQty([chairs, arches], 'chair', 9)).toEqual([
      { ...chairs, qty: 9 },
      arches,
    ]);
  });

  test('removes the item when qty is undefined', () => {
    expect(setEntryQty([chairs, arches], 'chair', undefined)).toEqual([arches]);
  });
});

describe('expandKit', () => {
  const itemsById = indexById([
    buildItem({ id: 'chair' }),
    buildItem({ id: 'arch', archived: true }),
  ]);

  test('skips and names an archived item', () => {
    expect(
      expandKit(buildKit({ entries: [chairs, arches] }), itemsById),
    ).toEqual({ entries: [chairs], skippedNames: ['White arch'] });
  });

  test('skips a deleted item', () => {
    const entries = [{ itemId: 'deleted', qty: 1 }, chairs];
    expect(expandKit(buildKit({ entries }), itemsById).entries).toEqual([
      chairs,
    ]);
  });
});
