import { rmSync } from 'node:fs';
import * as fc from 'fast-check';
import { areaCache } from '@/lib/area-cache/database';
import { journal } from '@/lib/journal/database';
import { sqliteTwin } from '@tools/node-twins/expo-sqlite';

fc.configureGlobal({ seed: 8848, numRuns: 200 });
sqliteTwin.waitsForDisk = false;

beforeEach(() => {
  sqliteTwin.useNewFolder();
  sqliteTwin.around = (_, call) => call();
});

afterEach(async () => {
  await areaCache.close();
  await journal.close();
  rmSync(sqliteTwin.folder, { recursive: true, force: true });
});
