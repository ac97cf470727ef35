import type { ReactNode } from 'react';
import { PASSES_WITHIN_M } from '@/domain/map/nearby';
import { formatSpan } from '@/domain/quantities/format';
import type { Trail } from '@/domain/trails/trails';
import { usePeaksAlong } from '@/hooks/discover/use-selection';
import { useUnits } from '@/hooks/use-units';
import { Panel } from '../../ui/Panel';
import { StyledText } from '../../ui/StyledText';
import { NearbySection } from './NearbySection';
import { PathFacts } from './PathFacts';

export function ChosenTrail({ trail }: { trail: Trail }): ReactNode {
  const { name, ref, isRoute, isPartial, lengthM, description } = trail;
  return (
    <>
      <Panel seed={name}>
        {isRoute && (
          <StyledText as="label" tone="accent">
            {ref && ref !== name ? `Marked route · ${ref}` : 'Marked route'}
          </StyledText>
        )}
        <PathFacts
          lengthM={lengthM}
          extent={isPartial ? 'only the part known' : 'mapped length'}
          description={description}
        />
        {isPartial && (
          <StyledText as="small" tone="muted">
            It runs out of the searched area, so it may go on.
          </StyledText>
        )}
      </Panel>
      <NearbySection
        title="Peaks along it"
        found={usePeaksAlong(trail)}
        toRow={({ item }) => ({ kind: 'peak', peak: item })}
        whenNone={`No known peak within ${formatSpan(PASSES_WITHIN_M, useUnits())} of this trail`}
      />
    </>
  );
}
