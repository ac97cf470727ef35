import { isGood } from '@/domain/map/fix';
import { osmIdInKey } from '@/domain/peaks/peaks';
import { GOAL_REACH_M } from '@/domain/walks/approaches';
import { gpxOf } from '@/domain/walks/gpx';
import type { Subject, Walk } from '@/domain/walks/walk';
import { nameOfFinish, nameOfStart } from '@/domain/walks/words';
import { readTrail } from '@/lib/area-cache/read-trails';
import { tick } from '@/lib/device/haptics';
import { shareFile } from '@/lib/device/share-file';
import { Problem } from '@/lib/problems';
import { readWithHeights } from '@/lib/walks/heights';
import { readWalkFrom } from '@/lib/walks/read-from-here';
import { closeWalk, followWalk } from '@/store/followed-walk';
import { pick, useMapSession } from '@/store/map-session';
import { showToast } from '@/store/toast';
import { useAction, type Action } from '../use-action';
import { useUnits } from '../use-units';
import { showWalks } from './use-card-walks';
import { boundsOf, distanceM } from '@/domain/geo/geo';

export const useFollowWalk = (): Action<Walk> =>
  useAction('This way will not be kept when the app ends', (walk) => {
    tick();
    showWalks([walk]);
    return followWalk(walk);
  });

export const useCloseWalk = (): Action<void> =>
  useAction('This way may come back when the app starts', closeWalk);

/** Finds the best walk from the hiker's position, and follows it in place of the present one. */
export const useFollowFromHere = (): Action<Subject> =>
  useAction('No way from here', async (goal) => {
    const { fix } = useMapSession.getState();
    if (!isGood(fix, Date.now())) {
      throw new Problem('Your position is uncertain. Wait for a better one, and try again.');
    }
    const walk = await readWalkFrom(fix, goal);
    if (!walk && distanceM(fix, goal) < GOAL_REACH_M) return showToast('You are there');
    if (!walk) throw new Problem('No searched path leads there from near where you stand.');
    const [measured] = await readWithHeights([walk]);
    showWalks([walk]);
    // On a full disk it is still followed, until the app ends.
    await followWalk(measured!).catch(() => undefined);
  });

/** Opens the card of a walk's subject, which looks it up afresh if the cache or the journal has it. */
export const useOpenCardOf = (): Action<Walk> =>
  useAction('This could not be opened', async (walk) => {
    const { kind, ...own } = walk.subject;
    if (kind === 'peak') {
      const unsaved = { summitId: null, isFavourite: false, ascentCount: 0 };
      pick({ kind, peak: { ...own, ...unsaved, osmId: osmIdInKey(own.key) } }, 'elsewhere');
    } else if (kind === 'trail') {
      const { legs: parts, lengthM, line } = walk;
      const copy = {
        ...own,
        ref: null,
        isRoute: false,
        isPartial: false,
        bounds: boundsOf(line),
        lengthM,
        parts,
      };
      pick({ kind, trail: (await readTrail(own.key)) ?? copy, at: own }, 'elsewhere');
    } else pick({ kind: 'place', place: { ...own, kind } }, 'elsewhere');
    showWalks([walk]);
  });

export function useShareWalk(): Action<Walk> {
  const units = useUnits();
  return useAction('The GPX file could not be shared', (walk) => {
    const title = walk.subject.name;
    const start = walk.startKind === 'here' ? 'Start' : `Start: ${nameOfStart(walk, units)}`;
    const gpx = gpxOf(walk, { title, start, end: nameOfFinish(walk, units) });
    // Only what every file system takes.
    const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['walk'];
    return shareFile(
      `${[...words.join('-')].slice(0, 60).join('')}.gpx`,
      'application/gpx+xml',
      gpx,
    );
  });
}
