import assert from 'node:assert/strict';
import plist from '@expo/plist';

import { FONTS } from '@app/theme/tokens';

import { version } from '../../package.json';
import {
  APPLICATION_ID,
  assertFileContains,
  assertFileExists,
  type Check,
  readText,
} from './project';

interface AccessedApi {
  NSPrivacyAccessedAPIType: string;
  NSPrivacyAccessedAPITypeReasons: string[];
}

const PROJECT_FILE = 'ios/Bunting.xcodeproj/project.pbxproj';
const ASSET_CATALOG = 'ios/Bunting/Images.xcassets';
/** The minimum of the Expo pods. */
const DEPLOYMENT_TARGET = '16.4';

const info = plist.parse(readText('ios/Bunting/Info.plist'));
const privacy = plist.parse(readText('ios/Bunting/PrivacyInfo.xcprivacy'));

/** Returns the distinct values of a build setting, Debug before Release. */
function getBuildSettings(name: string): string[] {
  const matches = readText(PROJECT_FILE).matchAll(
    new RegExp(`\\b${name} = "?(.*?)"?;`, 'g'),
  );
  return [...new Set(Array.from(matches, ([, value = '']) => value))];
}

function assertResourceIsCopied(fileName: string): void {
  assertFileContains(PROJECT_FILE, `/* ${fileName} in Resources */,`);
}

export const IOS_CHECKS: Check[] = [
  {
    description: 'ios: only the camera and photo library have usage strings',
    run(): void {
      const usageKeys = Object.keys(info).filter(key =>
        key.endsWith('UsageDescription'),
      );
      assert.deepEqual(usageKeys, [
        'NSCameraUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ]);
      for (const key of usageKeys) {
        assert.match(info[key], /^Bunting .+\.$/);
      }
      assertFileContains('ios/Podfile', "setup_permissions(['Camera'])");
    },
  },
  {
    description:
      'ios: the privacy manifest declares no tracking or collected data',
    run(): void {
      assertResourceIsCopied('PrivacyInfo.xcprivacy');
      assert.equal(privacy.NSPrivacyTracking, false);
      assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
    },
  },
  {
    description:
      'ios: the privacy manifest gives a reason for each restricted API',
    run(): void {
      const accessedApis: AccessedApi[] = privacy.NSPrivacyAccessedAPITypes;
      const expectedReasons = {
        DiskSpace: 'E174.1',
        FileTimestamp: 'C617.1',
        SystemBootTime: '35F9.1',
        UserDefaults: 'CA92.1',
      };
      for (const [category, reason] of Object.entries(expectedReasons)) {
        const api = accessedApis.find(
          ({ NSPrivacyAccessedAPIType }) =>
            NSPrivacyAccessedAPIType ===
            `NSPrivacyAccessedAPICategory${category}`,
        );
        assert(
          api?.NSPrivacyAccessedAPITypeReasons.includes(reason),
          `${category} lacks reason ${reason}`,
        );
      }
    },
  },
  {
    description: `ios: the deployment target is ${DEPLOYMENT_TARGET}`,
    run(): void {
      assert.deepEqual(getBuildSettings('IPHONEOS_DEPLOYMENT_TARGET'), [
        DEPLOYMENT_TARGET,
      ]);
      assertFileContains(
        'ios/Podfile',
        `platform :ios, '${DEPLOYMENT_TARGET}'`,
      );
    },
  },
  {
    description: 'ios: debug builds have their own id and name',
    run(): void {
      assert.deepEqual(getBuildSettings('PRODUCT_BUNDLE_IDENTIFIER'), [
        `${APPLICATION_ID}.dev`,
        APPLICATION_ID,
      ]);
      assert.deepEqual(getBuildSettings('APP_DISPLAY_NAME'), [
        'Bunting Dev',
        'Bunting',
      ]);
      assert.equal(info.CFBundleDisplayName, '$(APP_DISPLAY_NAME)');
    },
  },
  {
    description: 'ios: the version matches package.json',
    run(): void {
      assert.deepEqual(getBuildSettings('MARKETING_VERSION'), [version]);
      assert.equal(info.CFBundleShortVersionString, '$(MARKETING_VERSION)');
    },
  },
  {
    description: 'ios: the theme fonts and the icon font are registered',
    run(): void {
      const themeFonts = Object.values(FONTS).map(family => `${family}.ttf`);
      themeFonts.forEach(assertResourceIsCopied);
      // The icon font's pod copies its own file.
      assert.deepEqual(
        new Set(info.UIAppFonts),
        new Set([...themeFonts, 'MaterialDesignIcons.ttf']),
      );
    },
  },
  {
    description: 'ios: the icon and a light and dark splash screen exist',
    run(): void {
      assertFileExists(
        `${ASSET_CATALOG}/AppIcon.appiconset/App-Icon-1024x1024@1x.png`,
      );
      assertResourceIsCopied(`${info.UILaunchStoryboardName}.storyboard`);
      assertFileContains(
        `${ASSET_CATALOG}/SplashScreenBackground.colorset/Contents.json`,
        '"dark"',
      );
      assert.equal(info.UIUserInterfaceStyle, 'Automatic');
    },
  },
  {
    description: 'ios: phones are portrait and tablets rotate',
    run(): void {
      assert.deepEqual(info.UISupportedInterfaceOrientations, [
        'UIInterfaceOrientationPortrait',
      ]);
      assert.equal(info['UISupportedInterfaceOrientations~ipad'].length, 4);
      assert.deepEqual(getBuildSettings('TARGETED_DEVICE_FAMILY'), ['1,2']);
    },
  },
  {
    description: 'ios: the app uses the scene life cycle',
    run: () => assert('UIApplicationSceneManifest' in info),
  },
  {
    description: 'ios: the image resizer patch is applied',
    run(): void {
      const podspec = readText(
        'node_modules/@bam.tech/react-native-image-resizer/react-native-image-resizer.podspec',
      );
      assert.doesNotMatch(podspec, /RCT-Folly|AssetsLibrary/);
    },
  },
  {
    description: 'ios: selective unzip looks entries up in a set',
    run(): void {
      const source = readText(
        'node_modules/react-native-zip-archive/ios/RNZipArchive.mm',
      );
      assert.match(source, /\[requestedPaths containsObject:/);
      assert.doesNotMatch(source, /matchesSelection:filterEntries/);
    },
  },
];
