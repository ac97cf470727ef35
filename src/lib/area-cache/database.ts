import { createDatabase, type Sql } from '../sqlite/database';
import { messageOf, Problem } from '../problems';
import { MIGRATIONS } from './migrations';
import { repairCache } from './repair';
import { DAMAGED_WAYS } from './way-rows';

export type CacheLoss = 'some' | 'all';

const lossListeners = new Set<(loss: CacheLoss) => void>();
const report = (loss: CacheLoss): void => lossListeners.forEach((listener) => listener(loss));

/** Calls back when damage has cost searched areas. */
export function onCacheLoss(listener: (loss: CacheLoss) => void): () => void {
  lossListeners.add(listener);
  return () => void lossListeners.delete(listener);
}

async function repair(sql: Sql): Promise<void> {
  if (await repairCache(sql)) report('some');
}

export const areaCache = createDatabase({
  name: 'area-cache.db',
  migrations: MIGRATIONS,
  afterMigrating: repair,
  explainOpenFailure: (error) =>
    new Problem(`The searched areas could not be opened: ${messageOf(error)}`),
  recovery: { damagedRows: DAMAGED_WAYS, repair, onErased: () => report('all') },
});
