import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PeakState } from '@/domain/peaks/peaks';
import { usePalette } from '@/hooks/use-palette';
import { markerShapes } from '@/theme/marker-shapes';

/** The map's marker, for rows and buttons. */
export function PeakMark({ state, isHollow }: { state: PeakState; isHollow?: boolean }): ReactNode {
  const colours = usePalette();
  const { outline, fill, tick } = markerShapes[state];
  const line = { strokeLinejoin: 'round', strokeLinecap: 'round' } as const;
  return (
    <View aria-hidden>
      <Svg width={26} height={26} viewBox="0 0 24 24">
        <Path
          d={outline}
          fill={isHollow ? 'none' : colours[fill]}
          stroke={isHollow ? colours.ink : 'none'}
          strokeWidth={1.5}
          {...line}
        />
        {tick && <Path d={tick} fill="none" stroke={colours.onAction} strokeWidth={2} {...line} />}
      </Svg>
    </View>
  );
}
