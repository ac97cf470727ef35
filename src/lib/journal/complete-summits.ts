import { pairWithSaved } from '@/domain/peaks/pairing';
import { isNamed, UNNAMED_PEAK, type Peak } from '@/domain/peaks/peaks';
import { readPeaksAround } from '../area-cache/read-peaks';
import { journal } from './database';
import { listSavedSummits } from './summits';

const lacksSomething = (summit: Peak): boolean => !isNamed(summit) || summit.elevationM === null;

/** Saved summits take a name or height that they lack from their cached peaks. True if any did. */
export async function completeSummits(): Promise<boolean> {
  const saved = await listSavedSummits();
  const cached = await readPeaksAround(saved.filter(lacksSomething));
  const gains = [...pairWithSaved(cached, saved)].filter(
    ([peak, summit]) =>
      (peak.name !== null && !isNamed(summit)) ||
      (peak.elevationM !== null && summit.elevationM === null),
  );
  if (gains.length === 0) return false;
  await journal.write(async (sql) => {
    for (const [peak, summit] of gains) {
      // Tested again here, since the hiker may have edited the summit meanwhile.
      await sql.run(
        `UPDATE summits SET name = iif(name = ?, coalesce(?, name), name),
           elevation_m = coalesce(elevation_m, ?), updated_at = ? WHERE id = ?`,
        [UNNAMED_PEAK, peak.name, peak.elevationM, Date.now(), summit.summitId],
      );
    }
  });
  return true;
}
