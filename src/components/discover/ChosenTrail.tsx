import type { ReactNode } from 'react';
import { View } from 'react-native';
import { leavesSearchedGround } from '@/domain/coverage';
import { formatSpan, formatTrailLength } from '@/domain/format';
import { PASSES_WITHIN_M } from '@/domain/nearby';
import { describeWays } from '@/domain/trail-traits';
import { cellsOfTrail, type Trail } from '@/domain/trails';
import { useSearchedAreas } from '@/hooks/discover/use-cache-window';
import { usePeaksPassed } from '@/hooks/discover/use-selection';
import { useUnits } from '@/hooks/use-units';
import { PeakEntry } from '../summits/PeakEntry';
import { Icon } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Words } from '../ui/Words';
import { choosePeak, TrailMark } from './entries';
import { Passing } from './Passing';

export function ChosenTrail({ trail, close }: { trail: Trail; close: ReactNode }): ReactNode {
  const units = useUnits();
  const areas = useSearchedAreas();
  const { difficulty, cautions, line } = describeWays(trail.ways);
  return (
    <>
      <Panel seed={trail.name}>
        <View className="gap-1">
          <View className="flex-row items-start">
            <Words as="title" className="flex-1">
              {trail.name}
            </Words>
            <View className="-mr-2 -mt-1.5">{close}</View>
          </View>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Words as="bigFigure">{formatTrailLength(trail.lengthM, units)}</Words>
            <Words as="small" tone="muted">
              mapped length
            </Words>
          </View>
        </View>
        <View className="flex-row items-center gap-2">
          <TrailMark line={line} />
          <Words tone={line === 'alpine' ? 'danger' : 'ink'} className="flex-1">
            {difficulty}
          </Words>
        </View>
        {cautions.map((caution) => (
          <View key={caution} className="flex-row items-center gap-3 pl-1">
            <Icon name="alert-triangle" tone="danger" size={18} />
            <Words as="strong" tone="danger" className="flex-1">
              {caution}
            </Words>
          </View>
        ))}
        {areas && leavesSearchedGround(cellsOfTrail(trail), areas) && (
          <Words as="small" tone="muted">
            It runs out of the searched ground, so it may go on.
          </Words>
        )}
      </Panel>
      <Passing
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
      </Passing>
    </>
  );
}
