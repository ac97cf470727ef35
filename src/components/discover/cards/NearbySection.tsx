import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { Measured } from '@/domain/map/nearby';
import type { Row } from '@/domain/map/rows';
import { keyOf } from '@/domain/map/selection';
import { formatSpan } from '@/domain/quantities/format';
import { useUnits } from '@/hooks/use-units';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/Loaded';
import { StyledText } from '../../ui/StyledText';
import { RowEntry } from '../list/RowEntry';

// A path among rock towers passes hundreds.
const PAGE = 20;

export const SectionTitle = ({ children }: { children: string }): ReactNode => (
  <StyledText as="label" tone="muted" className="px-1 pt-1">
    {children}
  </StyledText>
);

interface NearbySectionProps<T> {
  title: string;
  found: UseQueryResult<T[]>;
  toRow: (found: T) => Row;
  whenNone: string;
}

/** The trails that pass a place, or the peaks that a trail passes, nearest first. */
export function NearbySection<T extends Measured<unknown>>(
  props: NearbySectionProps<T>,
): ReactNode {
  const units = useUnits();
  const [shown, setShown] = useState(PAGE);
  return (
    <Loaded query={props.found}>
      {(found) =>
        found.length === 0 ? (
          <StyledText as="small" tone="muted" className="p-1">
            {props.whenNone}
          </StyledText>
        ) : (
          <>
            <SectionTitle>{props.title}</SectionTitle>
            {found.slice(0, shown).map((near) => {
              const row = props.toRow(near);
              const howNear = `within ${formatSpan(Math.max(1, near.metres), units)}`;
              return <RowEntry key={keyOf(row)} row={row} from="card" whereabouts={howNear} />;
            })}
            {found.length > shown && (
              <Button label="Show more" onPress={() => setShown(shown + PAGE)} />
            )}
          </>
        )
      }
    </Loaded>
  );
}
