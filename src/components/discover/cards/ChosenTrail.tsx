import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PASSES_WITHIN_M } from '@/domain/map/nearby';
import type { Selection } from '@/domain/map/selection';
import { formatSpan, formatTrailLength } from '@/domain/quantities/format';
import { usePeaksAlong } from '@/hooks/discover/use-selection';
import { useUnits } from '@/hooks/use-units';
import { StyledText } from '../../ui/StyledText';
import { CardWalks } from '../walks/CardWalks';
import { NearbySection } from './NearbySection';

export function ChosenTrail(selection: Extract<Selection, { kind: 'trail' }>): ReactNode {
  const { trail } = selection;
  const { name, ref, isRoute, isPartial, lengthM } = trail;
  const units = useUnits();
  return (
    <>
      <View className="flex-row flex-wrap items-baseline gap-x-2 px-1">
        <StyledText as="figure">{formatTrailLength(lengthM, units)}</StyledText>
        <StyledText as="small" tone="muted" className="grow">
          {isPartial ? 'only the part known' : 'mapped length'}
        </StyledText>
        {isRoute && (
          <StyledText as="label" tone="accent">
            {ref && ref !== name ? `Marked route · ${ref}` : 'Marked route'}
          </StyledText>
        )}
        {isPartial && (
          <StyledText as="small" tone="muted">
            Not every path along it is saved yet, so it may go on. Zoom in on its ends and search.
          </StyledText>
        )}
      </View>
      <CardWalks selection={selection} />
      <NearbySection
        title="Peaks along it"
        found={usePeaksAlong(trail)}
        toRow={({ item }) => ({ kind: 'peak', peak: item })}
        whenNone={`No known peak within ${formatSpan(PASSES_WITHIN_M, units)} of this trail`}
      />
    </>
  );
}
