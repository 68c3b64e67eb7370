import { Linking, Platform } from 'react-native';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { nativeApplicationVersion } from 'expo-application';
import * as SplashScreen from 'expo-splash-screen';
import uuid from 'react-native-uuid';

import type { Services } from '../types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { archive } from './archive';
import { CameraView } from './CameraView';
import { openDatabase } from './database';
import { dialogs } from './dialogs';
import { documents } from './documents';
import { files } from './files';
import { triggerHaptic } from './haptics';
import { imageResizer } from './imageResizer';
import { IosDatePicker } from './IosDatePicker';
import { getLocale } from './locale';
import { pdf } from './pdf';
import { PdfView } from './PdfView';
import { permissions } from './permissions';
import { photoLibrary } from './photoLibrary';
import { share } from './share';

/** Call before the first render: it holds the splash screen until `hideSplashScreen`. */
export function createNativeServices(): Services {
  void SplashScreen.preventAutoHideAsync();
  return {
    openDatabase,
    files,
    permissions,
    photoLibrary,
    imageResizer,
    pdf,
    share,
    documents,
    archive,
    dialogs,
    components: {
      CameraView,
      DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
      PdfView,
      SheetTextInput: BottomSheetTextInput,
    },
    triggerHaptic,
    openUrl: url => Linking.openURL(url),
    hideSplashScreen: SplashScreen.hide,
    getLocale,
    getCurrentTime: () => new Date(),
    createId: () => uuid.v4(),
    appVersion: nativeApplicationVersion ?? '',
  };
}
