import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { boundsOf } from '@/domain/geo/geo';
import { placesToMeasure } from '@/domain/walks/profile';
import { keyOfWalk, type Walk } from '@/domain/walks/walk';
import { useWalkingDay } from '@/store/followed-walk';
import { showBox } from '@/store/map-session';
import { useTerrain } from '@/store/terrain';
import { useGatherHeights, useWithHeights } from './use-heights';

// Long enough for a slow connection to bring terrain. After that, a height is called unknown.
const HEIGHTS_COME_WITHIN_MS = 15_000;

export const showWalks = (walks: Walk[]): void => showBox(boundsOf(walks.flatMap(placesToMeasure)));

export interface CardWalk {
  walk: Walk;
  isFollowed: boolean;
  /** It is followed, but not among the walks that are offered now. */
  isEarlier: boolean;
  isLoadingHeights: boolean;
}

/** The rows of a card: the walks on offer, after the followed one if that is another to the same place. */
export function useCardWalks(subjectKey: string, offered: Walk[], isSettled: boolean): CardWalk[] {
  const followed = useWalkingDay((day) =>
    day.followed?.subject.key === subjectKey ? day.followed : null,
  );
  const isFollowed = (walk: Walk): boolean =>
    followed !== null && keyOfWalk(walk) === keyOfWalk(followed);
  const earlier = isSettled && !offered.some(isFollowed) ? followed : null;
  const bare = useMemo(() => (earlier ? [earlier, ...offered] : offered), [earlier, offered]);
  const measured = useWithHeights(bare);
  useGatherHeights(bare, true);
  const walks = measured.walks.map((walk) =>
    isFollowed(walk) && !walk.profile ? followed! : walk,
  );

  // The map knows heights only for what is in view, so it is moved there once.
  const hasMap = useTerrain(({ heightsAt }) => heightsAt !== null);
  const lacksHeights = isSettled && measured.isRead && walks.some(({ profile }) => !profile);
  const [wait, setWait] = useState<'notBegun' | 'running' | 'over'>('notBegun');
  if (lacksHeights && wait === 'notBegun') setWait('running');
  const wanted = walks[0]?.startKind === 'here' ? walks.slice(0, 1) : walks;
  const bringIntoView = useEffectEvent(() => !followed && showWalks(wanted));
  useEffect(() => {
    if (wait !== 'running') return;
    if (hasMap) bringIntoView();
    const timer = setTimeout(() => setWait('over'), HEIGHTS_COME_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [wait, hasMap]);

  return walks.map((walk, i) => ({
    walk,
    isFollowed: isFollowed(walk),
    isEarlier: earlier !== null && i === 0,
    isLoadingHeights: !measured.isRead || wait !== 'over',
  }));
}
