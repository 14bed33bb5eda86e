import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_ROOT } from '../server/settings';

// Stops the Expo CLI from calling Expo's servers or opening a browser.
const OFFLINE_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_LOCAL: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_DOTENV: '1',
  BROWSER: 'none',
};

export function spawnExpo(args: string[], env: Record<string, string>): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, ...OFFLINE_ENV, ...env },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function runExpo(args: string[], env: Record<string, string>): Promise<void> {
  const [exitCode] = await once(spawnExpo(args, env), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} exited with status ${exitCode}.`);
}
