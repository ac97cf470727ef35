import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatCount, formatElevation } from '@/domain/format';
import type { Peak } from '@/domain/peaks';
import { useToggleFavourite } from '@/hooks/journal/use-summits';
import { useUnits } from '@/hooks/use-units';
import { Touchable } from '../ui/Button';
import { Words } from '../ui/Words';
import { PeakMark } from './PeakMark';

/** Name, height, ascent count and the favourite toggle. `corner` goes beside the toggle. */
export function PeakHeading({ peak, corner }: { peak: Peak; corner?: ReactNode }): ReactNode {
  const toggle = useToggleFavourite(peak);
  return (
    <View className="gap-1">
      <View className="flex-row items-start">
        <Words as="title" className="flex-1">
          {peak.name}
        </Words>
        <View className="-mr-2 -mt-1.5 flex-row">
          <Touchable
            name="Favourite"
            role="switch"
            aria-checked={peak.isFavourite}
            className="items-center justify-center"
            onPress={() => toggle.run()}
          >
            <PeakMark state="favourite" isHollow={!peak.isFavourite} />
          </Touchable>
          {corner}
        </View>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        <Words as={peak.elevationM === null ? 'body' : 'bigFigure'}>
          {formatElevation(peak.elevationM, useUnits())}
        </Words>
        <View
          className={`rounded-full px-2.5 py-0.5 ${peak.ascentCount > 0 ? 'bg-action' : 'bg-quiet'}`}
        >
          <Words as="small" tone={peak.ascentCount > 0 ? 'onAction' : 'muted'}>
            {formatCount(peak.ascentCount, 'ascent')}
          </Words>
        </View>
      </View>
    </View>
  );
}
