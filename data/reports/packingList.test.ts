import { buildItem, buildLine, buildPhoto } from '@test/builders';
import {
  buildDamagedLines,
  buildHtml,
  buildText,
  countMatches,
} from '@test/reports';

test('groups lines by storage location', () => {
  const items = [
    buildItem({ name: 'Sign' }),
    buildItem({ name: 'Chair', storageLocation: 'Garage' }),
  ];
  const lines = items.map(item => buildLine(item));

  expect(buildText('packingList', { status: 'draft', lines }, items)).toContain(
    'Garage Chair 1 No location Sign 1',
  );
});

test('repeats a location that continues on the next page', () => {
  const item = buildItem({ storageLocation: 'Garage' });

  expect(
    buildText('packingList', { lines: buildDamagedLines(30, item) }, [item]),
  ).toContain('Garage (continued)');
});

test('checks off only the fully loaded lines', () => {
  const item = buildItem();
  const lines = [2, 1].map(loadedQty => buildLine(item, { qty: 2, loadedQty }));

  expect(countMatches(buildHtml('packingList', { lines }), /✓/g)).toBe(1);
});

test('embeds only the cover photo of an item', () => {
  const item = buildItem({ photos: [buildPhoto(), buildPhoto()] });

  expect(
    countMatches(
      buildHtml('packingList', { lines: [buildLine(item)] }, [item]),
      /<img/g,
    ),
  ).toBe(1);
});

test('fits 10 lines in 5 locations and a note on one page', () => {
  const items = Array.from({ length: 10 }, (_, index) =>
    buildItem({ storageLocation: `Shelf ${index % 5}` }),
  );
  const event = {
    notes: 'Use the east gate.',
    lines: items.map(item => buildLine(item)),
  };

  expect(buildHtml('packingList', event, items)).not.toContain(
    'class="new-page"',
  );
});

test('puts the event notes above the items', () => {
  expect(
    buildText('packingList', {
      notes: 'East gate',
      lines: buildDamagedLines(1),
    }),
  ).toMatch(/East gate.*White arch/);
});

test('draws a placeholder for an item without a photo', () => {
  expect(buildHtml('packingList', { lines: buildDamagedLines(1) })).toContain(
    '<svg',
  );
});
