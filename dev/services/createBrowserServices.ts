import { TextInput } from 'react-native';

import type { DeviceLocale, Services } from '@app/services/types';
import { convertDateToInstant } from '@data/dates';

import packageManifest from '../../package.json';
import { createCameraView } from '../components/CameraView';
import { DatePicker } from '../components/DatePicker';
import { createPdfView } from '../components/PdfView';
import { readPreviewOptions } from '../previewOptions';
import type { BrowserStorage } from '../storage/browserStorage';
import type { FileSystem } from '../storage/fileSystem';
import { createRecordDatabase } from '../storage/recordDatabase';
import { createArchiveService } from './archive';
import { dialogs } from './dialogs';
import { injectDatabaseFaults, injectFileFaults } from './faults';
import { createFileService } from './files';
import {
  createDocumentService,
  createPhotoLibrary,
  createShareService,
} from './fileTransfer';
import { createImageResizer } from './imageResizer';
import { createPdfService } from './pdf';

/** With `?today=`, the clock keeps the real time of day on that date. */
function getCurrentTime(): Date {
  const { today } = readPreviewOptions();
  const time = new Date();
  if (today !== undefined) {
    const day = convertDateToInstant(today);
    time.setFullYear(day.getFullYear(), day.getMonth(), day.getDate());
  }
  return time;
}

function getLocale(): DeviceLocale {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return {
    languageTag: locale,
    regionCode: new Intl.Locale(locale).maximize().region,
  };
}

function describeSystemAction(message: string): Promise<void> {
  return dialogs.showAlert({ title: 'On a phone', message });
}

/** Returns services that ignore the options for simulated storage faults. */
export function createBrowserServices(
  storage: BrowserStorage,
  fileSystem: FileSystem,
): Services {
  return {
    openDatabase: async name => createRecordDatabase(storage, name),
    files: createFileService(fileSystem),
    permissions: {
      requestCamera: async () => readPreviewOptions().camera ?? 'granted',
      openSettings: () =>
        describeSystemAction('This opens Bunting’s page in Settings.'),
    },
    photoLibrary: createPhotoLibrary(fileSystem),
    imageResizer: createImageResizer(fileSystem),
    pdf: createPdfService(fileSystem),
    share: createShareService(fileSystem),
    documents: createDocumentService(fileSystem),
    archive: createArchiveService(fileSystem),
    dialogs,
    components: {
      CameraView: createCameraView(fileSystem),
      DatePicker,
      PdfView: createPdfView(fileSystem),
      SheetTextInput: TextInput,
    },
    // A browser has neither haptics nor a splash screen.
    triggerHaptic: () => undefined,
    hideSplashScreen: () => undefined,
    openUrl: url => describeSystemAction(`This opens ${url}`),
    getLocale,
    getCurrentTime,
    createId: () => crypto.randomUUID(),
    appVersion: packageManifest.version,
  };
}

/** Returns services whose storage fails as the preview options specify. */
export function createFaultInjectingServices(
  storage: BrowserStorage,
  fileSystem: FileSystem,
): Services {
  const services = createBrowserServices(storage, injectFileFaults(fileSystem));
  return {
    ...services,
    openDatabase: async name =>
      injectDatabaseFaults(await services.openDatabase(name)),
  };
}
