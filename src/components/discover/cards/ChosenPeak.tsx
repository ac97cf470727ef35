import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { leavesSearchedGround } from '@/domain/geo/coverage';
import { formatHeading } from '@/domain/quantities/format';
import { headingTo } from '@/domain/geo/geo';
import { cellAt } from '@/domain/geo/grid';
import type { Origin } from '@/domain/map/nearby';
import type { Peak } from '@/domain/peaks/peaks';
import { useSearchedAreas } from '@/hooks/discover/use-cache-window';
import { useTrailsPassing } from '@/hooks/discover/use-selection';
import { useUnits } from '@/hooks/use-units';
import { LogAscentButton } from '../../summits/LogAscentButton';
import { PeakHeading } from '../../summits/PeakHeading';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { StyledText } from '../../ui/StyledText';
import { TrailEntry, whereFrom } from '../list/entries';
import { NearbySection } from './NearbySection';

interface ChosenPeakProps {
  peak: Peak;
  origin: Origin;
  close: ReactNode;
}

export function ChosenPeak({ peak, origin, close }: ChosenPeakProps): ReactNode {
  const isUnsearched = leavesSearchedGround([cellAt(peak.lat, peak.lon)], useSearchedAreas() ?? []);
  return (
    <>
      <Panel seed={peak.key}>
        <View className="gap-1">
          <PeakHeading peak={peak} corner={close} />
          <StyledText as="small" tone="muted">
            <StyledText as="smallFigure" tone="muted">
              {whereFrom(origin, peak, useUnits())} · {formatHeading(headingTo(origin, peak))}
            </StyledText>
            {origin.isUser ? ' from you' : ' from the map’s centre'}
          </StyledText>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <LogAscentButton peak={peak} />
          <Button
            label="Details"
            className="grow"
            onPress={() => router.navigate(`/summit/${peak.key}`)}
          />
        </View>
      </Panel>
      <NearbySection
        title="Trails nearby"
        found={useTrailsPassing(peak)}
        whenNone={
          isUnsearched
            ? 'This ground is not searched yet, so its trails are unknown'
            : 'No named trail nearby; unnamed paths may exist'
        }
      >
        {(trail, howNear) => (
          <TrailEntry key={trail.id} trail={trail} whereabouts={`passes within ${howNear}`} />
        )}
      </NearbySection>
    </>
  );
}
