import type { BusinessRecords } from '@data/records';

import type { DatasetName } from '../previewOptions';
import { createStressBusiness } from './createStressBusiness';
import { generateBusiness } from './generateBusiness';
import { createSampleBusiness } from './sample/createSampleBusiness';

export interface DatasetOptions {
  name: DatasetName;
  /** Applies to `medium` and `large`. */
  seed: number;
}

export function createDataset(
  { name, seed }: DatasetOptions,
  today: string,
): BusinessRecords {
  switch (name) {
    case 'sample':
      return createSampleBusiness(today);
    case 'stress':
      return createStressBusiness(today);
    default:
      return generateBusiness({ size: name, seed, today, hasLongEvent: true });
  }
}
