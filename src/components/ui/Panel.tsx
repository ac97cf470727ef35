import { memo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';

const RINGS = 6;
const CORNERS = 60;

/** The rings of an imagined hill; one seed always gives the same hill. */
function ringsFor(seed: string): string {
  const hash = [...seed].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 9973, 7);
  const ring = (level: number): string =>
    Array.from({ length: CORNERS }, (_, corner) => {
      const turn = (2 * Math.PI * corner) / CORNERS;
      const radius =
        (9 + 15 * level) *
        (1 + 0.13 * Math.sin(2 * turn + hash) + 0.07 * Math.sin(5 * turn + hash / 3 + level / 3));
      return `${(160 + 1.25 * radius * Math.cos(turn)).toFixed(1)} ${(22 + radius * Math.sin(turn)).toFixed(1)}`;
    }).join('L');
  return Array.from({ length: RINGS }, (_, level) => `M${ring(level)}Z`).join('');
}

const Contours = memo(function Contours({ seed }: { seed: string }) {
  return (
    <View aria-hidden className="pointer-events-none absolute right-0 top-0 opacity-20">
      <Svg width={200} height={130}>
        <Path d={ringsFor(seed)} stroke={usePalette().edge} strokeWidth={1.25} fill="none" />
      </Svg>
    </View>
  );
});

/** A card. With a seed it carries contour lines in its corner. */
export function Panel({
  seed,
  className = '',
  children,
  ...rest
}: ViewProps & { seed?: string }): ReactNode {
  return (
    <View className={`gap-3 overflow-hidden rounded-card bg-card p-4 ${className}`} {...rest}>
      {seed !== undefined && <Contours seed={seed} />}
      {children}
    </View>
  );
}
