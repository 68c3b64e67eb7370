import { listPhotoFileNames } from '../photoReferences';
import { type BusinessRecords, listEvents } from '../records';

export interface RecordCounts {
  itemCount: number;
  eventCount: number;
  kitCount: number;
  /** Includes the logo. */
  photoCount: number;
}

export function countRecords(records: BusinessRecords): RecordCounts {
  return {
    itemCount: Object.keys(records.items).length,
    eventCount: listEvents(records).length,
    kitCount: Object.keys(records.kits).length,
    photoCount: listPhotoFileNames(records).length,
  };
}
