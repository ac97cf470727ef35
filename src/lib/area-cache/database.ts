import { createDatabase } from '../sqlite/database';
import { messageOf, Problem } from '../problems';
import { MIGRATIONS } from './migrations';
import { rebuildDerived } from './rebuild-derived';

const rebuildListeners = new Set<() => void>();

export function onCacheRebuilt(listener: () => void): void {
  rebuildListeners.add(listener);
}

export const areaCache = createDatabase({
  name: 'area-cache.db',
  migrations: MIGRATIONS,
  afterMigrating: rebuildDerived,
  explainOpenFailure: (error) =>
    new Problem(`The searched areas could not be opened: ${messageOf(error)}`),
  onRebuilt: () => rebuildListeners.forEach((listener) => listener()),
});
