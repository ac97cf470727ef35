import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expo } from '../expo';

export const WEB_BUILD = '.build/web';

const FOLDERS = ['app', 'src', 'assets'];
const FILES = [
  'package-lock.json',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'tailwind.config.ts',
  'tsconfig.json',
];

function fingerprint(): string {
  const inFolders = FOLDERS.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name)),
  );
  const hash = createHash('sha256');
  for (const path of [...FILES, ...inFolders].sort()) {
    if (statSync(path).isFile() && !path.includes('.test.'))
      hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

/** Exports the web build, unless its sources are as they were last time. */
export function buildWeb(): void {
  const stamp = join(WEB_BUILD, '.sources');
  const sources = fingerprint();
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) return;
  console.log('Building the app for the browser. This takes about a minute.');
  expo(['export', '--platform', 'web', '--output-dir', WEB_BUILD]);
  writeFileSync(stamp, sources);
}
