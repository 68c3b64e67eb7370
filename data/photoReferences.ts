import {
  type BusinessRecords,
  findEvent,
  listEvents,
  type RecordChanges,
} from './records';
import type { Item, RentalEvent, Settings } from './schema';

// Each file in the photo directory, the logo included, has exactly one owner.

interface PhotoOwners {
  items: Item[];
  events: RentalEvent[];
  settings?: Settings;
}

export interface PhotoFileChanges {
  addedFileNames: string[];
  droppedFileNames: string[];
}

function listOwnedFileNames(owners: PhotoOwners): string[] {
  const lines = owners.events.flatMap(event => event.lines);
  const fileNames = [...owners.items, ...lines]
    .flatMap(owner => owner.photos)
    .map(photo => photo.fileUri);
  const logoUri = owners.settings?.logoUri;
  return logoUri ? [...fileNames, logoUri] : fileNames;
}

export function listPhotoFileNames(records: BusinessRecords): string[] {
  return listOwnedFileNames({
    items: Object.values(records.items),
    events: listEvents(records),
    settings: records.settings,
  });
}

export function comparePhotoFileNames(
  previousFileNames: string[],
  nextFileNames: string[],
): PhotoFileChanges {
  const previousSet = new Set(previousFileNames);
  const nextSet = new Set(nextFileNames);
  return {
    addedFileNames: [...nextSet].filter(name => !previousSet.has(name)),
    droppedFileNames: [...previousSet].filter(name => !nextSet.has(name)),
  };
}

/** Reads only the records that `changes` names. */
export function getPhotoFileChanges(
  records: BusinessRecords,
  { items = {}, events = {}, settings }: RecordChanges,
): PhotoFileChanges {
  const { upsert: nextItems = [], remove: removedItemIds = [] } = items;
  const { upsert: nextEvents = [], remove: removedEventIds = [] } = events;
  const itemIds = [...nextItems.map(item => item.id), ...removedItemIds];
  const eventIds = [...nextEvents.map(event => event.id), ...removedEventIds];

  return comparePhotoFileNames(
    listOwnedFileNames({
      items: itemIds.flatMap(id => records.items[id] ?? []),
      events: eventIds.flatMap(id => findEvent(records, id) ?? []),
      settings: settings && records.settings,
    }),
    listOwnedFileNames({ items: nextItems, events: nextEvents, settings }),
  );
}
