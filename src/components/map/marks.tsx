import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PlaceKind } from '@/domain/places/places';
import type { TrailLine } from '@/domain/trails/trail-line';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { placeShapes } from '@/theme/marker-shapes';
import { trailLines } from '@/theme/trail-lines';
import { Icon } from '../ui/Icon';

const LINE_WIDTH = 2.5;

/** The line as the map draws it, so that each row is also the map's key. */
export function TrailMark({ line }: { line: TrailLine }): ReactNode {
  const { colour, dashes } = trailLines[useScheme()][line];
  return (
    <View aria-hidden>
      <Svg width={26} height={26}>
        <Path
          d="M2 23C14 23 4 12 13 12S14 3 24 3"
          fill="none"
          stroke={colour}
          strokeWidth={LINE_WIDTH}
          strokeDasharray={dashes?.map((length) => length * LINE_WIDTH)}
        />
      </Svg>
    </View>
  );
}

export function PlaceMark({ kind }: { kind: PlaceKind }): ReactNode {
  const { muted } = usePalette();
  if (!(kind in placeShapes)) return <Icon name="map-pin" tone="muted" size={26} />;
  return (
    <View aria-hidden>
      <Svg width={26} height={26} viewBox="3 3 18 18">
        <Path
          d={placeShapes[kind as keyof typeof placeShapes]}
          fill="none"
          stroke={muted}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
