import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';
import { markerShapes } from '@/theme/marker-shapes';

/** The map's mark of a favourite, hollow when off. */
export function Star({ size, isOn }: { size: number; isOn: boolean }): ReactNode {
  const { card, ink, star } = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={markerShapes.favourite.outline}
          fill={isOn ? star : 'none'}
          stroke={isOn ? card : ink}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
