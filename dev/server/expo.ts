import { spawn } from 'node:child_process';

/** Without these, Expo's CLI calls out to its servers. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

export const runExpo = (...args: string[]) =>
  spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, ...OFFLINE },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
