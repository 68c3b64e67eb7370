import { getAvailability } from '@data/availability';
import { validateRecords } from '@data/backup/validateRecords';
import { getCountedQty } from '@data/events/counts';
import { listPhotoFileNames } from '@data/photoReferences';
import { listEvents } from '@data/records';
import { TODAY } from '@test/builders';

import { drawPicture, parsePictureName } from '../pictures/catalog';
import { createDataset } from './createDataset';
import { generateBusiness } from './generateBusiness';
import { createSampleBusiness } from './sample/createSampleBusiness';

describe.each(['sample', 'stress', 'medium'] as const)('%s dataset', name => {
  const records = createDataset({ name, seed: 7 }, TODAY);

  test('passes the validation of a backup import unchanged', async () => {
    await expect(validateRecords(records)).resolves.toEqual(records);
  });

  test('has events in every status', () => {
    expect(new Set(listEvents(records).map(event => event.status))).toEqual(
      new Set(['draft', 'loading', 'out', 'returning', 'closed']),
    );
  });

  test('has counted every unit of its closed events', () => {
    const incompleteLines = Object.values(records.closedEvents)
      .flatMap(event => event.lines)
      .filter(line => getCountedQty(line) !== line.qty);

    expect(incompleteLines).toEqual([]);
  });

  test('has a unique file name for each photo', () => {
    const fileNames = listPhotoFileNames(records);

    expect(new Set(fileNames).size).toBe(fileNames.length);
  });
});

describe('createSampleBusiness', () => {
  const records = createSampleBusiness(TODAY);

  test('is short of one plinth for the first birthday and of nothing else', () => {
    const events = Object.values(records.openEvents);
    const shortages = events.flatMap(event => {
      const availability = getAvailability({
        items: Object.values(records.items),
        events,
        conditionRecords: Object.values(records.conditionRecords),
        startDate: event.startDate,
        endDate: event.endDate,
        today: TODAY,
        turnaroundDays: records.settings.turnaroundDays,
      });
      return event.lines
        .map(line => ({
          eventName: event.name,
          itemName: line.itemName,
          shortageQty: availability[line.itemId]?.shortageQty,
        }))
        .filter(line => line.shortageQty !== 0);
    });

    expect(shortages).toEqual([
      { eventName: 'First birthday', itemName: 'Plinth set', shortageQty: 1 },
    ]);
  });

  test('draws each of its pictures with finite coordinates', () => {
    for (const fileName of listPhotoFileNames(records)) {
      const { uri } = drawPicture(parsePictureName(fileName));

      expect(uri).not.toMatch(/NaN|undefined/);
    }
  });
});

describe('generateBusiness', () => {
  const options = { size: 'medium', seed: 1, today: TODAY } as const;

  test.each([
    ['medium', 1],
    ['large', 10],
  ] as const)('generates the record counts of size=%s', (size, factor) => {
    const records = generateBusiness({ ...options, size });

    expect({
      itemCount: Object.keys(records.items).length,
      photoCount: listPhotoFileNames(records).length,
      openEventCount: Object.keys(records.openEvents).length,
      closedEventCount: Object.keys(records.closedEvents).length,
      lineCount: listEvents(records).flatMap(event => event.lines).length,
    }).toEqual({
      itemCount: 500 * factor,
      photoCount: 1500 * factor,
      openEventCount: 15 * factor,
      closedEventCount: 285 * factor,
      lineCount: 7500 * factor,
    });
  });

  test('returns equal records for equal seeds', () => {
    expect(generateBusiness(options)).toEqual(generateBusiness(options));
  });

  test('returns different items for different seeds', () => {
    const listItemNames = (seed: number) =>
      Object.values(generateBusiness({ ...options, seed }).items).map(
        item => item.name,
      );

    expect(listItemNames(1)).not.toEqual(listItemNames(2));
  });

  test('adds one 300-line event in Loading with hasLongEvent', () => {
    const records = generateBusiness({ ...options, hasLongEvent: true });

    expect(
      listEvents(records).filter(event => event.lines.length === 300),
    ).toMatchObject([{ name: 'City festival', status: 'loading' }]);
  });
});
