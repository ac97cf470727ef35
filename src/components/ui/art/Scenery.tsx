import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';
import { drawContours, drawSkyline, SKYLINE } from './drawings';

const UNITS_PER_POINT = 4;

/** Lies behind a card's content. It does the clipping, so that the card keeps its shadow. */
export const Backdrop = ({ children }: { children: ReactNode }): ReactNode => (
  <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden rounded-[11px]">
    {children}
  </View>
);

export const Contours = memo(function Contours({ seed, rings }: { seed: string; rings: number }) {
  const { path, width, height } = drawContours(seed, rings);
  // No larger than what shows: Android keeps a bitmap of each drawing's whole size.
  return (
    <View
      className="absolute right-0 top-0 h-full"
      style={{ width: width / UNITS_PER_POINT, maxHeight: height / UNITS_PER_POINT }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-width} 0 ${width} ${height}`}
        preserveAspectRatio="xMaxYMin slice"
      >
        <Path
          d={path}
          fill="none"
          stroke={usePalette().edge}
          strokeOpacity={0.2}
          strokeWidth={UNITS_PER_POINT}
        />
      </Svg>
    </View>
  );
});

/** Fills the width and height that it is given. */
export const Skyline = memo(function Skyline({ seed }: { seed: string }) {
  const { edge } = usePalette();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SKYLINE.width} ${SKYLINE.height}`}
      preserveAspectRatio="none"
    >
      {drawSkyline(seed).map((range, depth) => (
        <Path key={depth} d={range} fill={edge} fillOpacity={0.12 + 0.08 * depth} />
      ))}
    </Svg>
  );
});
