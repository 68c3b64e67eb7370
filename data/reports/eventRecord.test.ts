import {
  buildDeliveredLine,
  buildItem,
  buildLine,
  buildPhoto,
} from '@test/builders';
import { buildHtml, buildText, extractText, IMAGE } from '@test/reports';

const item = buildItem();

test('lists each line’s counts and their totals', () => {
  const lines = [
    buildDeliveredLine(item, { qty: 5, goodQty: 4, damagedQty: 1 }),
    buildDeliveredLine(item, { qty: 1200, dirtyQty: 1200 }),
  ];

  expect(buildText('record', { lines })).toContain(
    'White arch 5 5 4 – 1 – White arch 1,200 1,200 – 1,200 – – Total 1,205 1,205 4 1,200 1 –',
  );
});

test('shows the planned and sent quantities of a short delivery', () => {
  const lines = [buildDeliveredLine(item, { qty: 90, plannedQty: 100 })];

  expect(buildText('record', { lines })).toContain('100 planned, 90 sent');
});

test('marks a line with qty 0 as not sent', () => {
  const lines = [buildLine(item, { qty: 0, plannedQty: 2 })];

  expect(buildText('record', { lines })).toContain('White arch Not sent');
});

test('includes the notes and captioned photos', () => {
  const photos = [buildPhoto({ caption: 'Left leg' })];
  const lines = [buildDeliveredLine(item, { returnNote: 'Bent', photos })];

  const markup = buildHtml('record', { notes: 'Side gate', lines });

  expect(extractText(markup)).toMatch(/Side gate.*White arch Bent Left leg/);
  expect(markup).toContain(IMAGE.dataUri);
});

test('shows a placeholder for a photo without an image', () => {
  const lines = [buildDeliveredLine(item, { photos: [buildPhoto()] })];

  expect(
    buildText('record', { lines }, [], { imagesByPhotoId: new Map() }),
  ).toContain('Photo unavailable');
});

test('says when the event has no lines', () => {
  expect(buildText('record', {})).toContain('No items to list.');
});
