import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const onPath = (name: string): string | undefined =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .map((folder) => join(folder, name))
    .find(existsSync);

const executablePath =
  process.env.CHROMIUM_PATH ?? onPath('chromium') ?? onPath('chromium-browser');

/** The installed Chromium, or else the installed Chrome. WebGL is drawn in software. */
export const launchOptions: LaunchOptions = {
  ...(executablePath ? { executablePath } : { channel: 'chrome' }),
  args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader', '--disable-quic'],
};

export const PHONE = { width: 390, height: 844 };
