import { type Platform, runPackageScript } from './project';

interface AndroidProject {
  sourceDir: string;
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: AndroidProject } }>;
}

interface ExpoModules {
  modules: { packageName: string; projects?: AndroidProject[] }[];
}

interface LinkedLibraries {
  packageNames: string[];
  /** Empty on iOS. */
  androidDirectories: string[];
}

async function runAutolinking<Output>(
  command: string,
  platform: string,
): Promise<Output> {
  const args = [command, '--json', '--platform', platform];
  return JSON.parse(await runPackageScript('expo/bin/autolinking', args));
}

/** Lists what Gradle or CocoaPods links: React Native libraries and Expo modules. */
export async function getLinkedLibraries(
  platform: Platform,
): Promise<LinkedLibraries> {
  const [{ dependencies }, { modules }] = await Promise.all([
    runAutolinking<ReactNativeConfig>('react-native-config', platform),
    runAutolinking<ExpoModules>(
      'resolve',
      platform === 'ios' ? 'apple' : platform,
    ),
  ]);
  const projects = [
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
    ...modules.flatMap(expoModule => expoModule.projects),
  ];
  return {
    packageNames: [
      ...Object.keys(dependencies),
      ...modules.map(({ packageName }) => packageName),
    ],
    androidDirectories: projects.flatMap(project => project?.sourceDir ?? []),
  };
}
