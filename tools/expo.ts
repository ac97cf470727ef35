import { execFileSync } from 'node:child_process';

/** Runs Expo's command line with no network, telemetry or .env file, and gives what it printed. */
export const expo = (
  args: string[],
  options: { cwd?: string; env?: Record<string, string> } = {},
): string =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: options.cwd,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_MAPBOX_TOKEN: '',
      EXPO_PUBLIC_OVERPASS_URL: '',
      ...options.env,
    },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: 64e6,
  });
