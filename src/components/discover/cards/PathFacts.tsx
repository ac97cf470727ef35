import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatTrailLength } from '@/domain/quantities/format';
import type { TrailDescription } from '@/domain/trails/description';
import { useUnits } from '@/hooks/use-units';
import { Icon } from '../../ui/Icon';
import { StyledText } from '../../ui/StyledText';
import { TrailMark } from '../../map/marks';

interface PathFactsProps {
  lengthM: number;
  /** What the length is of. */
  extent: string;
  description: TrailDescription;
}

export function PathFacts({ lengthM, extent, description }: PathFactsProps): ReactNode {
  const { difficulty, cautions, line } = description;
  return (
    <>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <StyledText as="bigFigure">{formatTrailLength(lengthM, useUnits())}</StyledText>
        <StyledText as="small" tone="muted">
          {extent}
        </StyledText>
      </View>
      <View className="flex-row items-center gap-2">
        <TrailMark line={line} />
        <StyledText tone={line === 'alpine' ? 'danger' : 'ink'} className="flex-1">
          {difficulty}
        </StyledText>
      </View>
      {cautions.map((caution) => (
        <View key={caution} className="flex-row items-center gap-3 pl-1">
          <Icon name="alert-triangle" tone="danger" size={18} />
          <StyledText as="strong" tone="danger" className="flex-1">
            {caution}
          </StyledText>
        </View>
      ))}
    </>
  );
}
