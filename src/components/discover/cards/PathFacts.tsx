import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatTrailLength } from '@/domain/quantities/format';
import { lineOfVerdict, type Verdict } from '@/domain/walks/verdict';
import { useUnits } from '@/hooks/use-units';
import { Icon } from '../../ui/Icon';
import { StyledText } from '../../ui/StyledText';
import { TrailMark } from '../../map/marks';

export function PathFacts({ lengthM, verdict }: { lengthM: number; verdict: Verdict }): ReactNode {
  const { meaning, cautions } = verdict;
  const line = lineOfVerdict(verdict);
  return (
    <>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <StyledText as="bigFigure">{formatTrailLength(lengthM, useUnits())}</StyledText>
        <StyledText as="small" tone="muted">
          between junctions
        </StyledText>
      </View>
      <View className="flex-row items-center gap-2">
        <TrailMark line={line} />
        <StyledText tone={line === 'alpine' ? 'danger' : 'ink'} className="flex-1">
          {meaning}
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
