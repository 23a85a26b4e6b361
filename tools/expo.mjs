import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

export const { resolve } = createRequire(import.meta.url);

/** Runs Expo's command line with no network use and no telemetry. */
export function expo(...args) {
  execFileSync(process.execPath, [resolve('expo/bin/cli'), ...args], {
    stdio: ['ignore', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
