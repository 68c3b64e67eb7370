import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { getLinkedLibraries } from './autolinking';
import {
  type Check,
  OUTPUT_DIRECTORY,
  type Platform,
  readText,
  resolvePath,
  runPackageScript,
} from './project';

const NATIVE_PACKAGES = Object.keys(dependencies).filter(name =>
  existsSync(resolvePath('node_modules', name, 'android/build.gradle')),
);

async function checkAutolinking(platform: Platform): Promise<string> {
  const { packageNames } = await getLinkedLibraries(platform);
  const unlinkedPackages = NATIVE_PACKAGES.filter(
    name => !packageNames.includes(name),
  );
  assert.deepEqual(unlinkedPackages, []);
  return `${NATIVE_PACKAGES.length} packages`;
}

function getSpecNames(): string[] {
  return NATIVE_PACKAGES.flatMap(name => {
    const { codegenConfig } = JSON.parse(
      readText(`node_modules/${name}/package.json`),
    );
    return codegenConfig && !codegenConfig.includesGeneratedCode
      ? [codegenConfig.name]
      : [];
  });
}

async function checkCodegen(platform: Platform): Promise<string> {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  await runPackageScript('react-native/scripts/generate-codegen-artifacts.js', [
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const generatedNames = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).map(filePath => path.parse(filePath).name);
  const specNames = getSpecNames();
  const missingSpecs = specNames.filter(name => !generatedNames.includes(name));
  assert.deepEqual(missingSpecs, []);
  return `${specNames.length} specs`;
}

export function createLinkingChecks(platform: Platform): Check[] {
  return [
    {
      description: `${platform}: autolinking finds every native dependency`,
      run: () => checkAutolinking(platform),
    },
    {
      description: `${platform}: codegen generates every library's interface`,
      run: () => checkCodegen(platform),
    },
  ];
}
