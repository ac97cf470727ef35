import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount, formatElevation } from '@/domain/quantities/format';
import type { Peak } from '@/domain/peaks/peaks';
import { useToggleFavourite } from '@/hooks/journal/use-summits';
import { useUnits } from '@/hooks/use-units';
import { Touchable } from '../ui/Button';
import { StyledText } from '../ui/StyledText';
import { Star } from './Star';

/** Name, height, ascent count and the favourite toggle. `corner` goes beside the toggle. */
export function PeakHeading({ peak, corner }: { peak: Peak; corner?: ReactNode }): ReactNode {
  const toggle = useToggleFavourite(peak);
  return (
    <View className="gap-1">
      <View className="flex-row items-start">
        <StyledText as="title" className="flex-1">
          {peak.name}
        </StyledText>
        <View className="-mr-2 -mt-1.5 flex-row">
          <Touchable
            name="Favourite"
            role="switch"
            aria-checked={peak.isFavourite}
            className="items-center justify-center"
            onPress={() => toggle.run()}
          >
            <Star size={26} isOn={peak.isFavourite} />
          </Touchable>
          {corner}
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
