import type { ReactNode } from 'react';
import type { Walk } from '@/domain/walks/walk';
import { useDaylight } from '@/hooks/walks/use-walk-status';
import { StyledText } from '../../ui/StyledText';

export function DaylightLine({ walk, isFollowed }: { walk: Walk; isFollowed: boolean }): ReactNode {
  const { words, hasArrival, isAfterDark } = useDaylight(walk, isFollowed);
  return (
    <StyledText as="small" tone={isAfterDark ? 'danger' : 'muted'} className="px-3 pb-2">
      {words}
      {hasArrival && ' (going now, without rests)'}
    </StyledText>
  );
}
