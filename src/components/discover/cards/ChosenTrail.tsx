import type { ReactNode } from 'react';
import { View } from 'react-native';
import { leavesSearchedGround } from '@/domain/geo/coverage';
import { formatSpan, formatTrailLength } from '@/domain/quantities/format';
import { PASSES_WITHIN_M } from '@/domain/map/nearby';
import { describeWays } from '@/domain/trails/traits';
import { cellsOfTrail, type Trail } from '@/domain/trails/trails';
import { useSearchedAreas } from '@/hooks/discover/use-cache-window';
import { usePeaksPassed } from '@/hooks/discover/use-selection';
import { useUnits } from '@/hooks/use-units';
import { PeakEntry } from '../../summits/PeakEntry';
import { Icon } from '../../ui/Icon';
import { Panel } from '../../ui/Panel';
import { StyledText } from '../../ui/StyledText';
import { choosePeak, TrailMark } from '../list/entries';
import { NearbySection } from './NearbySection';

export function ChosenTrail({ trail, close }: { trail: Trail; close: ReactNode }): ReactNode {
  const units = useUnits();
  const areas = useSearchedAreas();
  const { difficulty, cautions, line } = describeWays(trail.ways);
  return (
    <>
      <Panel seed={trail.name}>
        <View className="gap-1">
          <View className="flex-row items-start">
            <StyledText as="title" className="flex-1">
              {trail.name}
            </StyledText>
            <View className="-mr-2 -mt-1.5">{close}</View>
          </View>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <StyledText as="bigFigure">{formatTrailLength(trail.lengthM, units)}</StyledText>
            <StyledText as="small" tone="muted">
              mapped length
            </StyledText>
          </View>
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
        {areas && leavesSearchedGround(cellsOfTrail(trail), areas) && (
          <StyledText as="small" tone="muted">
            It runs out of the searched ground, so it may go on.
          </StyledText>
        )}
      </Panel>
      <NearbySection
        title="Peaks along it"
        found={usePeaksPassed(trail)}
        whenNone={`No known peak within ${formatSpan(PASSES_WITHIN_M, units)} of this trail`}
      >
        {(peak, howNear) => (
          <PeakEntry
            key={peak.key}
            peak={peak}
            whereabouts={`within ${howNear}`}
            onPress={choosePeak}
          />
        )}
      </NearbySection>
    </>
  );
}
