import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Text } from 'react-native-svg';
import { axisTicks } from '@/domain/quantities/axis';
import { formatNumber } from '@/domain/quantities/format';
import { usePalette } from '@/hooks/use-palette';
import { fonts } from '@/theme/tokens';
import { StyledText } from './StyledText';

const [WIDTH, HEIGHT] = [320, 150];
const [TOP, RIGHT, BOTTOM] = [8, 314, 128];
const FONT_SIZE = 11;

export interface Scales {
  /** From a share of the width, 0 to 1. */
  x: (share: number) => number;
  y: (value: number) => number;
}

interface PlotProps {
  /** Names the vertical axis and its unit. */
  title: string;
  /** The chart in words, for a screen reader. */
  spoken: string;
  range: [min: number, max: number];
  across: { title: string; labels: [share: number, label: string][] };
  children: (scales: Scales) => ReactNode;
}

/** Labelled axes around any marks. */
export function Plot({ title, spoken, range, across, children }: PlotProps): ReactNode {
  const { muted, quiet } = usePalette();
  const ticks = axisTicks(...range);
  const [low, high] = [ticks[0]!, ticks[ticks.length - 1]!];
  const left = 10 + formatNumber(high).length * 0.6 * FONT_SIZE;
  const scales: Scales = {
    x: (share) => left + share * (RIGHT - left),
    y: (value) => BOTTOM - ((value - low) / (high - low)) * (BOTTOM - TOP),
  };
  const text = { fill: muted, fontFamily: fonts.figures, fontSize: FONT_SIZE };
  return (
    <View className="gap-1">
      <StyledText as="label">{title}</StyledText>
      <View
        accessible
        role="img"
        aria-label={`${title}: ${spoken}`}
        style={{ aspectRatio: WIDTH / HEIGHT }}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line x1={left} x2={RIGHT} y1={scales.y(tick)} y2={scales.y(tick)} stroke={quiet} />
              <Text {...text} x={left - 6} y={scales.y(tick) + 4} textAnchor="end">
                {formatNumber(tick)}
              </Text>
            </G>
          ))}
          {across.labels.map(([share, label]) => (
            <Text
              key={share}
              {...text}
              x={scales.x(share)}
              y={HEIGHT - 5}
              textAnchor={share === 1 ? 'end' : 'middle'}
            >
              {label}
            </Text>
          ))}
          {children(scales)}
        </Svg>
      </View>
      <StyledText as="small" tone="muted" className="text-center">
        {across.title}
      </StyledText>
    </View>
  );
}
