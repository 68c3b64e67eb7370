import {
  type BusinessRecords,
  findEvent,
  indexById,
  listEvents,
  type RecordChanges,
  type RecordMap,
} from './records';
import type { Item, Photo, RentalEvent, Settings } from './schema';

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

/** Points each reference at its entry in `newFileNames`, if it has one. */
export function renamePhotoFiles(
  records: BusinessRecords,
  newFileNames: ReadonlyMap<string, string>,
): BusinessRecords {
  const renameFile = (fileName: string): string =>
    newFileNames.get(fileName) ?? fileName;
  const updateOwner = <Owner extends { photos: Photo[] }>(
    owner: Owner,
  ): Owner => ({
    ...owner,
    photos: owner.photos.map(photo => ({
      ...photo,
      fileUri: renameFile(photo.fileUri),
    })),
  });
  const updateEvents = (
    events: RecordMap<RentalEvent>,
  ): RecordMap<RentalEvent> =>
    indexById(
      Object.values(events).map(event => ({
        ...event,
        lines: event.lines.map(updateOwner),
      })),
    );
  const { settings } = records;

  return {
    ...records,
    items: indexById(Object.values(records.items).map(updateOwner)),
    openEvents: updateEvents(records.openEvents),
    closedEvents: updateEvents(records.closedEvents),
    settings: settings.logoUri
      ? { ...settings, logoUri: renameFile(settings.logoUri) }
      : settings,
  };
}
