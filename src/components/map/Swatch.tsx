import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect, SvgXml } from 'react-native-svg';
import { useScheme } from '@/hooks/use-palette';
import { groundColours } from '@/theme/ground';
import { signsFor } from '@/theme/signs';
import { StyledText } from '../ui/StyledText';
import type { MapSymbol } from './style/symbols';

const SIZE = { width: 48, height: 28 };
const PATCH = 'M5 5H43V23H5Z';
const lineAt = (offset: number): string => `M4 ${14 + offset}H44`;

/** A symbol on a scrap of the map. */
export function Swatch(symbol: MapSymbol): ReactNode {
  const { fills, example, discs = {}, sign, scale = 1, text } = symbol;
  const strokes = { ...symbol.strokes, ...(example && { example }) };
  const scheme = useScheme();
  const picture = sign && signsFor(scheme)[sign];
  return (
    <View aria-hidden className="items-center justify-center" style={SIZE}>
      <Svg {...SIZE}>
        <Rect {...SIZE} rx={6} fill={groundColours[scheme].heights[3]![1]} />
        {Object.entries(fills ?? {}).map(([id, { colour, opacity }]) => (
          <Path key={id} d={PATCH} fill={colour} fillOpacity={opacity} />
        ))}
        {Object.entries(strokes).map(([id, { colour, width, opacity, dashes, gap }]) => {
          const offsets = gap ? [-(gap + width) / 2, (gap + width) / 2] : [0];
          return (
            <Path
              key={id}
              d={fills ? PATCH : offsets.map(lineAt).join('')}
              fill="none"
              stroke={colour}
              strokeWidth={width}
              strokeOpacity={opacity}
              strokeDasharray={dashes?.map((length) => length * width)}
            />
          );
        })}
        {Object.entries(discs).map(([id, { radius, colour, edge, edgeWidth: width }]) => (
          <Circle
            key={id}
            cx="50%"
            cy="50%"
            r={radius + width / 2}
            fill={colour}
            stroke={edge}
            strokeWidth={width}
          />
        ))}
      </Svg>
      {picture && (
        // The cone fills only the upper half of its picture.
        <View className={`absolute ${sign === 'heading' ? 'top-0.5' : ''}`}>
          <SvgXml
            xml={picture.svg}
            preserveAspectRatio="none"
            width={text ? SIZE.width - 6 : picture.size * scale}
            height={picture.size * scale}
          />
        </View>
      )}
      {text && (
        <StyledText as="credit" tone="ground" allowFontScaling={false} className="absolute">
          {text}
        </StyledText>
      )}
    </View>
  );
}
