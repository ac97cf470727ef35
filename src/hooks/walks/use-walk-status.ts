import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isGood } from '@/domain/map/fix';
import { restOfOuting, statusOf, type WalkStatus } from '@/domain/walks/bar-words';
import { daylightOf } from '@/domain/walks/daylight';
import { figuresOf } from '@/domain/walks/profile';
import { progressFrom } from '@/domain/walks/progress';
import type { Walk } from '@/domain/walks/walk';
import { readWalkFrom } from '@/lib/walks/read-from-here';
import { useWalkingDay } from '@/store/followed-walk';
import { useMapSession } from '@/store/map-session';
import { useWalkProgress } from '@/store/walk-progress';
import { useNow } from '../use-clock';
import { useUnits } from '../use-units';
import { useGatherHeights, useWithHeights } from './use-heights';
import { startOfDayFor } from '@/domain/walks/day';

/** Where the hiker is on the followed walk. `atM` is null unless they are known to be on it. */
export function useWalkStatus(walk: Walk): WalkStatus & { atM: number | null } {
  const now = useNow();
  const hasGoodFix = useMapSession(({ fix }) => fix && isGood(fix, now));
  const progress = useWalkProgress();
  const status = statusOf(walk, progress, hasGoodFix, useUnits());
  return { ...status, atM: status.state === 'on' ? progress.atM : null };
}

const AT_THE_START = progressFrom(null);

/** When a walk would be over, beside the sunset. From a second summit, that is back at the car. */
export function useDaylight(walk: Walk, isFollowed: boolean): ReturnType<typeof daylightOf> {
  const { subject } = walk;
  const now = useNow();
  const user = useMapSession((session) => session.fix);
  const progress = useWalkProgress((own) => (isFollowed ? own : AT_THE_START));
  const start = useWalkingDay((day) =>
    subject.kind === 'peak' ? startOfDayFor(day, walk, now) : null,
  );
  const { data } = useQuery({
    queryKey: ['cache', 'walk-from', subject, start],
    queryFn: start ? () => readWalkFrom(subject, start) : skipToken,
    structuralSharing: false,
  });
  const bare = useMemo(() => (data ? [data] : []), [data]);
  useGatherHeights(bare, false);
  const [home] = useWithHeights(bare).walks;
  const wayHome = start ? ((home && figuresOf(home)) ?? null) : undefined;
  return daylightOf({ place: subject, user, now, ...restOfOuting(walk, progress, wayHome) });
}
