import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isGood } from '@/domain/map/fix';
import type { Selection } from '@/domain/map/selection';
import { titleOfPlace } from '@/domain/places/places';
import { reversed } from '@/domain/walks/trail-route';
import { subjectOf, type Subject, type Walk } from '@/domain/walks/walk';
import type { WaysUp } from '@/domain/walks/ways-up';
import { readWalkFrom } from '@/lib/walks/read-from-here';
import { readTrailWalk, type TrailWalk } from '@/lib/walks/read-trail-walk';
import { readWaysUp } from '@/lib/walks/read-ways-up';
import { useMapSession } from '@/store/map-session';
import { useWalkChoices } from '@/store/walk-choices';
import { useNow } from '../use-clock';

function subjectOfCard(selection: Selection | null): Subject | null {
  if (selection?.kind === 'peak') return subjectOf('peak', selection.peak);
  if (selection?.kind !== 'place') return null;
  return subjectOf(selection.place.kind, {
    ...selection.place,
    name: titleOfPlace(selection.place),
  });
}

export interface OfferedWalks {
  /** In the card's order, without their heights. */
  walks: Walk[];
  waysUp: UseQueryResult<WaysUp>;
  trail: UseQueryResult<TrailWalk | null>;
}

/** The walks of the open card. The card and the map both ask, and get the same answer. */
export function useOfferedWalks(selection: Selection | null): OfferedWalks {
  const goal = subjectOfCard(selection);
  const chosenTrail = selection?.kind === 'trail' ? selection.trail : null;
  const now = useNow();
  const isLocated = useMapSession(({ fix }) => isGood(fix, now));
  const here = useWalkChoices((choices) => (goal && isLocated ? choices.here : null));
  const limit = useWalkChoices(({ filter }) => filter.grade);
  const isReversed = useWalkChoices(({ reversedTrail }) => reversedTrail === chosenTrail?.key);
  const waysUp = useQuery({
    queryKey: ['cache', 'ways-up', goal, limit],
    queryFn: goal?.kind === 'peak' ? () => readWaysUp(goal, limit) : skipToken,
    structuralSharing: false,
  });
  const { data: fromHere } = useQuery({
    queryKey: ['cache', 'walk-from', here, goal],
    queryFn: here && goal ? () => readWalkFrom(here, goal) : skipToken,
    placeholderData: (last) => (here && last?.subject.key === goal?.key ? last : undefined),
    structuralSharing: false,
  });
  const trail = useQuery({
    queryKey: ['cache', 'trail-walk', chosenTrail?.key],
    queryFn: chosenTrail ? () => readTrailWalk(chosenTrail) : skipToken,
    structuralSharing: false,
  });
  const along = trail.data?.walk;
  const walks = useMemo(() => {
    if (along) return [isReversed ? reversed(along) : along];
    return [...(fromHere ? [fromHere] : []), ...(waysUp.data?.walks ?? [])];
  }, [along, isReversed, fromHere, waysUp.data]);
  return { walks, waysUp, trail };
}
