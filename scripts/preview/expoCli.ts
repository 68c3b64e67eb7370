import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');

const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Metro cannot serve a lazy bundle whose entry is outside `dev/`.
  EXPO_NO_METRO_LAZY: '1',
  // Without this, the CLI downloads its developer tools.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI in `dev/`. Its output goes to stderr, which leaves stdout to the caller. */
export async function runExpoCli(commandArguments: string[]): Promise<void> {
  const child = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...commandArguments],
    {
      cwd: path.join(REPOSITORY_DIRECTORY, 'dev'),
      env: { ...process.env, ...EXPO_ENVIRONMENT },
      stdio: ['inherit', process.stderr, 'inherit'],
    },
  );
  process.once('SIGTERM', () => child.kill());
  const [exitCode] = await once(child, 'exit');
  if (exitCode) {
    throw new Error(`expo ${commandArguments[0]} exited with code ${exitCode}`);
  }
}
