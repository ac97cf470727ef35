import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Peak } from '@/domain/peaks/peaks';
import { formatCount, formatElevation } from '@/domain/quantities/format';
import { useUnits } from '@/hooks/use-units';
import { LogAscentButton } from '../../summits/LogAscentButton';
import { Button } from '../../ui/Button';
import { StyledText } from '../../ui/StyledText';
import { CardWalks } from '../walks/CardWalks';
import { FromUser } from './CardParts';
import { TrailsNearby } from './TrailsNearby';

export function ChosenPeak({ peak }: { peak: Peak }): ReactNode {
  return (
    <>
      <View className="flex-row flex-wrap items-baseline gap-x-3 px-1">
        <StyledText as={peak.elevationM === null ? 'body' : 'figure'}>
          {formatElevation(peak.elevationM, useUnits())}
        </StyledText>
        <StyledText as="small" tone={peak.ascentCount > 0 ? 'action' : 'muted'} className="grow">
          {formatCount(peak.ascentCount, 'ascent')}
        </StyledText>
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
      <CardWalks selection={{ kind: 'peak', peak }} />
      <TrailsNearby place={peak} />
    </>
  );
}
