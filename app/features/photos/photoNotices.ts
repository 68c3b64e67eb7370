import type { DraftFailure } from './draftFiles';

export interface PhotoNotice {
  message: string;
  /** The cause is a permission, which the system's Settings app can grant. */
  isPermissionDenied?: boolean;
}

// The system can terminate the app when a permission changes, which would lose a draft.
export const PHOTO_NOTICES = {
  cameraDenied: {
    message:
      'Camera access is off. Save any changes, then allow it in Settings.',
    isPermissionDenied: true,
  },
  libraryDenied: {
    message:
      'Photo access is off. Save any changes, then allow it in Settings.',
    isPermissionDenied: true,
  },
  cameraUnavailable: {
    message:
      'The camera isn’t available. You can still choose photos from your library.',
  },
  libraryUnavailable: {
    message: 'Couldn’t open your photo library. Try again.',
  },
  settingsUnavailable: {
    message:
      'Couldn’t open Settings. Open it from your home screen and look for Bunting.',
  },
  noSpace: {
    message:
      'There isn’t enough free space for more photos. Free up some space and try again.',
  },
} satisfies Record<string, PhotoNotice>;

export function describeFailures(
  failures: DraftFailure[],
): PhotoNotice | undefined {
  if (failures.includes('noSpace')) {
    return PHOTO_NOTICES.noSpace;
  }
  if (failures.length === 0) {
    return undefined;
  }
  return {
    message:
      failures.length === 1
        ? '1 photo couldn’t be read, so it wasn’t added.'
        : `${failures.length} photos couldn’t be read, so they weren’t added.`,
  };
}
