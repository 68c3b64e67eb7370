import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { AndroidConfig, XML } from 'expo/config-plugins';

import { FONTS, PALETTES } from '@app/theme/tokens';

import { getLinkedLibraries } from './autolinking';
import {
  APPLICATION_ID,
  assertFileContains,
  assertFileExists,
  type Check,
  readText,
  resolvePath,
} from './project';

type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

const BUILD_FILE = 'android/app/build.gradle';
const RESOURCES = 'android/app/src/main/res';
const DENSITIES = ['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'];

function getManifestPath(directory: string, sourceSet = 'main'): string {
  return resolvePath(directory, 'src', sourceSet, 'AndroidManifest.xml');
}

async function readManifest(manifestPath: string): Promise<Manifest> {
  const { manifest } = await XML.readXMLAsync({ path: manifestPath });
  return manifest as Manifest;
}

/** Applies `tools:node="remove"` as the manifest merger does. Maven libraries are not read. */
async function getMergedPermissions(buildType: string): Promise<string[]> {
  const { androidDirectories } = await getLinkedLibraries('android');
  const manifestPaths = [
    getManifestPath('android/app'),
    getManifestPath('android/app', buildType),
    ...androidDirectories.map(directory => getManifestPath(directory)),
  ].filter(existsSync);
  const manifests = await Promise.all(manifestPaths.map(readManifest));

  const requestedNames = new Set<string>();
  const removedNames = new Set<string>();
  for (const { $: attributes } of manifests.flatMap(
    manifest => manifest['uses-permission'] ?? [],
  )) {
    const names =
      attributes['tools:node'] === 'remove' ? removedNames : requestedNames;
    names.add(attributes['android:name']);
  }
  return [...requestedNames].filter(name => !removedNames.has(name)).sort();
}

export const ANDROID_CHECKS: Check[] = [
  {
    description: 'android: a release asks only for the camera and vibration',
    async run(): Promise<void> {
      assert.deepEqual(await getMergedPermissions('release'), [
        'android.permission.CAMERA',
        'android.permission.VIBRATE',
      ]);
    },
  },
  {
    description: 'android: a debug build can reach Metro',
    async run(): Promise<void> {
      const permissions = await getMergedPermissions('debug');
      assert(permissions.includes('android.permission.INTERNET'));
    },
  },
  {
    description: 'android: no hardware feature is required',
    async run(): Promise<void> {
      const manifest = await readManifest(getManifestPath('android/app'));
      const features = manifest['uses-feature']?.map(({ $: attributes }) => [
        attributes['android:name'],
        attributes['android:required'],
      ]);
      assert.deepEqual(features, [
        ['android.hardware.camera', 'false'],
        ['android.hardware.camera.autofocus', 'false'],
      ]);
    },
  },
  {
    description:
      'android: cloud backup is off; a device transfer has records and photos',
    run(): void {
      assertFileContains(
        getManifestPath('android/app'),
        'android:allowBackup="false"',
        'android:dataExtractionRules="@xml/data_extraction_rules"',
      );
      const rules = readText(`${RESOURCES}/xml/data_extraction_rules.xml`);
      for (const domain of ['database', 'file']) {
        assert.match(
          rules,
          new RegExp(`<exclude domain="${domain}".*</cloud-backup>`, 's'),
        );
        assert.match(
          rules,
          new RegExp(`<device-transfer>.*<include domain="${domain}"`, 's'),
        );
      }
    },
  },
  {
    description: 'android: debug builds have their own id and name',
    run(): void {
      assertFileContains(BUILD_FILE, `applicationId "${APPLICATION_ID}"`);
      assert.match(
        readText(BUILD_FILE),
        /debug {\s+applicationIdSuffix "\.dev"/,
      );
      assertFileContains(`${RESOURCES}/values/strings.xml`, '>Bunting<');
      assertFileContains(
        getManifestPath('android/app', 'debug'),
        'android:label="Bunting Dev"',
      );
      assertFileContains('package.json', `--app-id ${APPLICATION_ID}.dev`);
    },
  },
  {
    description: 'android: a release is never signed with the debug key',
    run(): void {
      assertFileContains(BUILD_FILE, 'signingConfig signingConfigs.release');
      assert.doesNotMatch(
        readText(BUILD_FILE),
        /signingConfigs\.debug|Password ["']/,
      );
    },
  },
  {
    description: 'android: the icon and splash screen exist at every density',
    run(): void {
      assertFileContains(
        `${RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`,
        '<foreground',
        '<monochrome',
      );
      for (const density of DENSITIES) {
        for (const suffix of ['', '_foreground', '_monochrome']) {
          assertFileExists(
            `${RESOURCES}/mipmap-${density}/ic_launcher${suffix}.png`,
          );
        }
        assertFileExists(
          `${RESOURCES}/drawable-${density}/splashscreen_logo.png`,
        );
      }
    },
  },
  {
    description: 'android: the light and dark colors match the theme',
    run(): void {
      const palettes = {
        values: PALETTES.light,
        'values-night': PALETTES.dark,
      };
      for (const [directory, { accent, background }] of Object.entries(
        palettes,
      )) {
        assertFileContains(
          `${RESOURCES}/${directory}/colors.xml`,
          `"accent">${accent}<`,
          `"background">${background}<`,
        );
      }
    },
  },
  {
    description: 'android: every font of the theme is packaged',
    run(): void {
      assertFileContains(
        BUILD_FILE,
        'assets.srcDir new File(projectRoot, "assets")',
      );
      for (const family of Object.values(FONTS)) {
        assertFileExists(`assets/fonts/${family}.ttf`);
      }
    },
  },
  {
    description: 'android: R8 has the rule that pdfbox-android needs',
    run: () =>
      assertFileContains(
        'android/app/proguard-rules.pro',
        '-dontwarn com.gemalto.jp2.**',
      ),
  },
  {
    description: 'android: selective unzip looks entries up in a set',
    run: () =>
      assertFileContains(
        'node_modules/react-native-zip-archive/android/src/main/java/com/rnziparchive/RNZipArchiveModule.java',
        'requestedPaths.contains(fileHeader.getFileName())',
      ),
  },
];
