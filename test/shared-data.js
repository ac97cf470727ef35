import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';

export const SHARED = resolve('../shared/data');
export const hasShared = existsSync(SHARED);
export const NO_SHARED = '../shared/data is not there, so the tests on real data are skipped';
export const REGIONS = ['andorra', 'andorra-2013', 'adirondacks', 'basque', 'saxon-switzerland'];

export const sharedText = (path) => readFileSync(resolve(SHARED, path), 'utf8');
export const sharedJson = (path) => JSON.parse(sharedText(path));

export function describeWithShared(title, body) {
  if (hasShared) return describe(title, body);
  process.stderr.write(`${title}: ${NO_SHARED}\n`);
  return describe.skip(title, body);
}
