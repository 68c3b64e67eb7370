import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export type Platform = 'android' | 'ios';

export interface Check {
  description: string;
  /** Throws on failure. A returned string is printed after `description`. */
  run: () => void | string | Promise<void | string>;
}

export const APPLICATION_ID = 'app.bunting.rentals';
const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = resolvePath('build/native');

/** Resolves `segments` against the project root. */
export function resolvePath(...segments: string[]): string {
  return path.resolve(PROJECT_ROOT, ...segments);
}

export function readText(filePath: string): string {
  return readFileSync(resolvePath(filePath), 'utf8');
}

export function assertFileExists(filePath: string): void {
  assert(existsSync(resolvePath(filePath)), `${filePath} does not exist`);
}

export function assertFileContains(
  filePath: string,
  ...expectedTexts: string[]
): void {
  const content = readText(filePath);
  for (const text of expectedTexts) {
    assert(content.includes(text), `${filePath} does not contain: ${text}`);
  }
}

/** Resolves to the standard output, or rejects on a non-zero exit code. */
export async function runProgram(
  programPath: string,
  args: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(programPath, args, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: Infinity,
  });
  return stdout;
}

/** `scriptPath` is relative to node_modules. */
export function runPackageScript(
  scriptPath: string,
  args: string[],
): Promise<string> {
  return runProgram(process.execPath, [
    resolvePath('node_modules', scriptPath),
    ...args,
  ]);
}
