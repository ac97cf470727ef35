import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount, formatElevation } from '@/domain/quantities/format';
import type { Peak } from '@/domain/peaks/peaks';
import { useUnits } from '@/hooks/use-units';
import { StyledText } from '../ui/StyledText';
import { FavouriteSwitch } from './FavouriteSwitch';

/** Name, height, ascent count and the favourite toggle. */
export function PeakHeading({ peak }: { peak: Peak }): ReactNode {
  return (
    <View className="gap-1">
      <View className="flex-row items-start">
        <StyledText as="title" className="flex-1">
          {peak.name}
        </StyledText>
        <View className="-mr-2 -mt-1.5 flex-row">
          <FavouriteSwitch peak={peak} />
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <StyledText as={peak.elevationM === null ? 'body' : 'bigFigure'}>
          {formatElevation(peak.elevationM, useUnits())}
        </StyledText>
        <View
          className={`rounded-full px-2.5 py-0.5 ${peak.ascentCount > 0 ? 'bg-action' : 'bg-quiet'}`}
        >
          <StyledText as="small" tone={peak.ascentCount > 0 ? 'onAction' : 'muted'}>
            {formatCount(peak.ascentCount, 'ascent')}
          </StyledText>
        </View>
      </View>
    </View>
  );
}
