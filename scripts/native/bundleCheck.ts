import assert from 'node:assert/strict';
import path from 'node:path';

import {
  type Check,
  OUTPUT_DIRECTORY,
  type Platform,
  readText,
  resolvePath,
  runPackageScript,
  runProgram,
} from './project';

/** The binaries that hermes-compiler ships, by `<platform>-<arch>` of the host. */
const HERMES_COMPILERS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const FORBIDDEN_SOURCES = [
  /^\/(bench|dev|scripts|test)\//,
  /\.test\.tsx?$/,
  /\/node_modules\/(react-dom|react-native-web)\//,
];
/** Its presence proves that source paths have the form that the patterns expect. */
const REQUIRED_SOURCE = '/app/services/native/createNativeServices.ts';

async function compileBytecode(bundlePath: string): Promise<string> {
  const host = `${process.platform}-${process.arch}`;
  const compilerPath = HERMES_COMPILERS[host];
  if (!compilerPath) {
    return `bytecode NOT compiled: hermes-compiler has no binary for ${host}`;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  // -O0 reports the same syntax errors as a release's -O, several times faster.
  await runProgram(
    resolvePath('node_modules/hermes-compiler/hermesc', compilerPath),
    ['-O0', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
  );
  return 'compiled to Hermes bytecode';
}

async function checkBundle(platform: Platform): Promise<string> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  await runPackageScript('expo/bin/cli', [
    'export:embed',
    ...['--platform', platform],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--entry-file', 'index.js'],
    ...['--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
  ]);

  const sourceMap: { sources: string[] } = JSON.parse(readText(sourceMapPath));
  const sources = sourceMap.sources.map(source => source.replaceAll('\\', '/'));
  assert(
    sources.includes(REQUIRED_SOURCE),
    `${sourceMapPath} does not list ${REQUIRED_SOURCE}`,
  );
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_SOURCES.some(pattern => pattern.test(source)),
  );
  assert.deepEqual(forbiddenSources, []);

  return `${sources.length} modules, ${await compileBytecode(bundlePath)}`;
}

export function createBundleCheck(platform: Platform): Check {
  return {
    description: `${platform}: the release bundle has no preview, test or browser code`,
    run: () => checkBundle(platform),
  };
}
