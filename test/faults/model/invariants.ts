import { isDeepStrictEqual } from 'node:util';

import { selectLoadStatus } from '@app/redux/storageSlice';
import { parseBackup, serializeBackup } from '@data/backup/backupJson';
import { CONDITIONS } from '@data/conditions/pending';
import { listEventConditionRecords } from '@data/events/closing';
import { getConditionQty } from '@data/events/counts';
import { checkIntegrity } from '@data/integrity';
import { type BusinessRecords, listEvents } from '@data/records';
import { NOW } from '@test/builders';
import { readStoredPhotos } from '@test/fakes/storedRecords';

import type { Simulation } from './simulation';

/** Drops `undefined` fields, as storage does. */
function normalizeRecords(records: BusinessRecords) {
  return JSON.parse(JSON.stringify(records));
}

function expectIntactPhotos(simulation: Simulation) {
  const records = simulation.getRecords();
  const contents = readStoredPhotos(simulation.services);
  const photos = [
    ...Object.values(records.items),
    ...listEvents(records).flatMap(event => event.lines),
  ].flatMap(owner => owner.photos);
  expect(photos.map(photo => contents[photo.fileUri])).toEqual(
    photos.map(photo => photo.id),
  );
  if (records.settings.logoUri) {
    expect(contents[records.settings.logoUri]).toMatch(/^generated-/);
  }
}

/** A closed event's records hold its counts; an open event's hold nothing. */
function expectMatchingConditionRecords(records: BusinessRecords) {
  for (const event of listEvents(records)) {
    const closedLines = event.status === 'closed' ? event.lines : [];
    const expectedCounts = closedLines
      .filter(line => records.items[line.itemId])
      .flatMap(line =>
        CONDITIONS.map(condition => [
          line.id,
          condition,
          getConditionQty(line, condition),
        ]),
      )
      .filter(([, , qty]) => qty > 0);
    const recordedCounts = listEventConditionRecords(records, event.id)
      .filter(record => record.qty > 0)
      .map(record => [record.lineId, record.condition, record.qty]);
    expect(recordedCounts.sort()).toEqual(expectedCounts.sort());
  }
}

export async function expectValidLaunch(
  simulation: Simulation,
  allowedStates: BusinessRecords[],
) {
  const records = simulation.getRecords();
  expect(selectLoadStatus(simulation.store.getState())).toBe('ready');
  const expectedRecords = allowedStates.findLast(state =>
    isDeepStrictEqual(normalizeRecords(state), records),
  );
  if (!expectedRecords) {
    expect(records).toEqual(allowedStates[0]);
  }
  expect(checkIntegrity(records)).toEqual([]);
  expectIntactPhotos(simulation);
  expectMatchingConditionRecords(records);

  const backup = await parseBackup(
    serializeBackup({ exportedAt: NOW, records }),
  );
  if (!isDeepStrictEqual(backup.records, records)) {
    expect(backup.records).toEqual(records);
  }
}
