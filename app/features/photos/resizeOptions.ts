import type { ResizeOptions } from '@app/services/types';
import type { Settings } from '@data/schema';

export const PHOTO_RESIZE_OPTIONS: Record<
  Settings['photoQuality'],
  ResizeOptions
> = {
  standard: { maxEdge: 1600, format: 'jpeg', quality: 80 },
  high: { maxEdge: 2400, format: 'jpeg', quality: 88 },
};

/** PNG keeps a transparent background, which JPEG turns black. */
export const LOGO_RESIZE_OPTIONS: ResizeOptions = {
  maxEdge: 600,
  format: 'png',
  quality: 100,
};
