import { mkdirSync, rmSync } from 'node:fs';

import { ANDROID_CHECKS } from './native/androidChecks';
import { createBundleCheck } from './native/bundleCheck';
import { IOS_CHECKS } from './native/iosChecks';
import { createLinkingChecks } from './native/linkingChecks';
import { type Check, OUTPUT_DIRECTORY } from './native/project';

const CHECKS = [
  ...ANDROID_CHECKS,
  ...createLinkingChecks('android'),
  ...IOS_CHECKS,
  ...createLinkingChecks('ios'),
  createBundleCheck('android'),
  createBundleCheck('ios'),
];

async function runCheck({ description, run }: Check): Promise<string> {
  try {
    const detail = await run();
    return `PASS ${description}${detail ? ` (${detail})` : ''}`;
  } catch (error) {
    process.exitCode = 1;
    return `FAIL ${description}\n${String(error)}`;
  }
}

async function runAllChecks(): Promise<void> {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  // The checks run concurrently and print in order.
  for (const result of CHECKS.map(runCheck)) {
    console.log(await result);
  }
}

void runAllChecks();
