import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Peak } from '@/domain/peaks/peaks';
import { useMapSession } from '@/store/map-session';
import { LogAscentButton } from '../../summits/LogAscentButton';
import { PeakHeading } from '../../summits/PeakHeading';
import { Button } from '../../ui/Button';
import { Panel } from '../../ui/Panel';
import { WaysUp } from '../ways-up/WaysUp';
import { CardButtons, FromUser } from './CardParts';
import { TrailsNearby } from './TrailsNearby';

export function ChosenPeak({ peak }: { peak: Peak }): ReactNode {
  return (
    <>
      <Panel seed={peak.key} className="!pb-8">
        <View className="gap-1">
          <PeakHeading peak={peak} corner={<CardButtons />} />
          <FromUser place={peak} />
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
      <WaysUp peak={peak} fix={useMapSession((session) => session.fix)} />
      <TrailsNearby place={peak} />
    </>
  );
}
