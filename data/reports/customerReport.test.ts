import {
  buildDeliveredLine,
  buildEvent,
  buildItem,
  buildPhoto,
} from '@test/builders';
import { buildDamagedLines, buildHtml, buildText } from '@test/reports';

import { getReportPhotos } from './report';

test('totals 2 damaged at 45.10 and 3 missing at 0.10 as 90.50', () => {
  const lines = [
    buildDeliveredLine(buildItem({ replacementValue: 45.1 }), {
      qty: 2,
      damagedQty: 2,
    }),
    buildDeliveredLine(buildItem({ replacementValue: 0.1 }), {
      qty: 3,
      missingQty: 3,
    }),
  ];

  expect(buildText('customerReport', { lines })).toContain(
    'Total – 2 3 $90.50',
  );
});

test('puts no value on dirty units', () => {
  const lines = [
    buildDeliveredLine(buildItem({ replacementValue: 9 }), { dirtyQty: 1 }),
  ];

  expect(buildText('customerReport', { lines })).toContain('Total 1 – – $0.00');
});

test('uses the value as of close', () => {
  const item = buildItem({ replacementValue: 10 });

  expect(
    buildText('customerReport', { lines: buildDamagedLines(1, item) }, [
      { ...item, replacementValue: 99 },
    ]),
  ).toContain('Total – 1 – $10.00');
});

test('says when a value is not set', () => {
  const text = buildText('customerReport', { lines: buildDamagedLines(1) });

  expect(text).toContain('Value not set');
  expect(text).toContain('The total leaves out 1 item with no value set.');
});

test('says how many units are not counted yet', () => {
  const lines = [buildDeliveredLine(buildItem(), { qty: 3, damagedQty: 1 })];

  expect(buildText('customerReport', { status: 'returning', lines })).toContain(
    '2 units are not counted yet.',
  );
});

test('omits private notes and lines that came back good', () => {
  const item = buildItem({ notes: 'Private' });
  const lines = [
    ...buildDamagedLines(1, item),
    buildDeliveredLine(buildItem({ name: 'Private' }), {
      goodQty: 1,
      returnNote: 'Private',
      photos: [buildPhoto()],
    }),
  ];

  expect(
    buildHtml('customerReport', { notes: 'Private', lines }, [item]),
  ).not.toMatch(/Private|<img/);
});

test('lowers the image size when there are many photos', () => {
  const photos = Array.from({ length: 10 }, () => buildPhoto());
  const getMaxEdge = (lineCount: number) => {
    const lines = buildDamagedLines(lineCount).map(line => ({
      ...line,
      photos,
    }));
    return getReportPhotos('customerReport', {
      event: buildEvent({ lines }),
      itemsById: {},
    }).maxEdge;
  };

  expect([getMaxEdge(10), getMaxEdge(40)]).toEqual([800, 400]);
});

test('names the event and the item on a page that continues its photos', () => {
  const photos = Array.from({ length: 10 }, () => buildPhoto());
  const lines = [buildDeliveredLine(buildItem(), { damagedQty: 1, photos })];

  expect(buildText('customerReport', { lines })).toMatch(
    /Return report · Garden wedding Page 2 of \d White arch \(continued\)/,
  );
});
