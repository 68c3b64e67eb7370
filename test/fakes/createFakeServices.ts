import type {
  DeviceLocale,
  HapticFeedback,
  Services,
} from '@app/services/types';
import { convertDateToInstant } from '@data/dates';

import { TODAY } from '../builders';
import { createFakeArchive } from './archive';
import { createFakeCamera, createFakeComponents } from './components';
import { createFakeDatabases } from './databases';
import { createFakeDialogs } from './dialogs';
import { createFakeDocuments } from './documents';
import { createFaultInjector } from './faults';
import { createFakeFiles } from './files';
import { createFakeImageResizer } from './imageResizer';
import { createFakePdf } from './pdf';
import { createFakePermissions } from './permissions';
import { createFakePhotoLibrary } from './photoLibrary';
import { createFakeShare } from './share';

export interface FakeServicesOptions {
  /** `YYYY-MM-DD`. The clock stands at local noon of this date. */
  today?: string;
  locale?: DeviceLocale;
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** One in-memory device. A new store over the same services is a restart. */
export function createFakeServices({
  today = TODAY,
  locale = { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' },
}: FakeServicesOptions = {}) {
  const databases = createFakeDatabases();
  const files = createFakeFiles();
  const camera = createFakeCamera(files);
  const urls = { ...createFaultInjector<'openUrl'>(), opened: [] as string[] };
  const haptics: HapticFeedback[] = [];
  const splashScreen = { isVisible: true };
  let currentTime = convertDateToInstant(today);
  let idCount = 0;

  const services = {
    openDatabase: databases.openDatabase,
    files,
    permissions: createFakePermissions(),
    photoLibrary: createFakePhotoLibrary(files),
    imageResizer: createFakeImageResizer(files),
    pdf: createFakePdf(files),
    share: createFakeShare(files),
    documents: createFakeDocuments(files),
    archive: createFakeArchive(files),
    dialogs: createFakeDialogs(),
    components: createFakeComponents(camera),
    triggerHaptic(feedback) {
      haptics.push(feedback);
    },
    async openUrl(url) {
      await urls.beginOperation('openUrl');
      urls.opened.push(url);
    },
    hideSplashScreen() {
      splashScreen.isVisible = false;
    },
    getLocale: () => locale,
    getCurrentTime: () => currentTime,
    createId: () => `generated-${(idCount += 1)}`,
    appVersion: '1.0.0',
  } satisfies Services;

  return {
    ...services,
    databases,
    camera,
    haptics,
    urls,
    splashScreen,
    setCurrentTime(time: Date) {
      currentTime = time;
    },
  };
}
