import {
  buildConditionRecord,
  buildDeliveredLine,
  buildEvent,
  buildItem,
  buildKit,
  buildLine,
  buildRecords,
} from '@test/builders';
import { getRuleIssues, runRule } from '@test/rules';

import { archiveItem, deleteItem, restoreItem } from './removeItem';

const arch = buildItem();
const chair = buildItem({ name: 'Gold chair' });

describe.each([
  ['deleteItem', deleteItem],
  ['archiveItem', archiveItem],
])('%s', (_name, rule) => {
  test.each(['draft', 'loading', 'out', 'returning'] as const)(
    'is rejected while the item is on a %s event',
    status => {
      const records = buildRecords({
        items: [arch],
        events: [buildEvent({ status, lines: [buildLine(arch)] })],
      });

      expect(getRuleIssues(records, rule, arch.id)).toEqual([
        {
          message:
            'It’s on “Garden wedding”. Close that event or take the item off it first.',
        },
      ]);
    },
  );

  test('names the three earliest events and counts the others', () => {
    const events = [5, 4, 3, 2, 1].map(day =>
      buildEvent({
        name: `Party ${day}`,
        startDate: `2027-07-0${day}`,
        lines: [buildLine(arch)],
      }),
    );

    const [issue] = getRuleIssues(
      buildRecords({ items: [arch], events }),
      rule,
      arch.id,
    );

    expect(issue?.message).toContain(
      '“Party 1”, “Party 2”, “Party 3” and 2 more events',
    );
  });
});

describe('deleteItem', () => {
  test('leaves closed events unchanged', () => {
    const records = buildRecords({
      items: [arch],
      events: [
        buildEvent({ status: 'closed', lines: [buildDeliveredLine(arch)] }),
      ],
    });

    const result = runRule(records, deleteItem, arch.id);

    expect(result.items).toEqual({});
    expect(result.closedEvents).toBe(records.closedEvents);
  });

  test('deletes only that item’s condition records', () => {
    const chairRecord = buildConditionRecord(chair);
    const records = buildRecords({
      items: [arch, chair],
      conditionRecords: [buildConditionRecord(arch), chairRecord],
    });

    const result = runRule(records, deleteItem, arch.id);

    expect(Object.values(result.conditionRecords)).toEqual([chairRecord]);
  });

  test('deletes only that item’s kit entries', () => {
    const chairEntry = { itemId: chair.id, qty: 2 };
    const kit = buildKit({
      entries: [{ itemId: arch.id, qty: 1 }, chairEntry],
    });
    const records = buildRecords({ items: [arch, chair], kits: [kit] });

    const result = runRule(records, deleteItem, arch.id);

    expect(result.kits[kit.id]?.entries).toEqual([chairEntry]);
  });
});

test('restoreItem reverses archiveItem', () => {
  const archived = runRule(
    buildRecords({ items: [arch] }),
    archiveItem,
    arch.id,
  );
  const restored = runRule(archived, restoreItem, arch.id);

  expect(archived.items[arch.id]?.archived).toBe(true);
  expect(restored.items[arch.id]).toEqual(arch);
});

test('restoreItem rejects a deleted item', () => {
  expect(getRuleIssues(buildRecords(), restoreItem, arch.id)).toEqual([
    { message: 'This item has been deleted.' },
  ]);
});
