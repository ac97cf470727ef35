import { useState, type ReactNode } from 'react';
import { formatSpan } from '@/domain/quantities/format';
import type { Measured } from '@/domain/map/nearby';
import { useUnits } from '@/hooks/use-units';
import { Button } from '../../ui/Button';
import { StyledText } from '../../ui/StyledText';

// A path among rock towers passes hundreds.
const PAGE = 20;

interface NearbySectionProps<T> {
  title: string;
  found: Measured<T>[] | undefined;
  whenNone: string;
  children: (item: T, howNear: string) => ReactNode;
}

/** The trails that pass a peak, or the peaks that a trail passes, nearest first. */
export function NearbySection<T>({
  title,
  found,
  whenNone,
  children,
}: NearbySectionProps<T>): ReactNode {
  const units = useUnits();
  const [shown, setShown] = useState(PAGE);
  if (!found) return null;
  if (found.length === 0) {
    return (
      <StyledText as="small" tone="muted" className="p-1">
        {whenNone}
      </StyledText>
    );
  }
  return (
    <>
      <StyledText as="label" tone="muted" className="px-1 pt-1">
        {title}
      </StyledText>
      {found
        .slice(0, shown)
        .map(({ item, metres }) => children(item, formatSpan(Math.max(1, metres), units)))}
      {found.length > shown && <Button label="Show more" onPress={() => setShown(shown + PAGE)} />}
    </>
  );
}
