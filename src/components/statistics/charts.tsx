import { format } from 'date-fns';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Rect, type StrokeProps } from 'react-native-svg';
import { formatNumber } from '@/domain/quantities/format';
import { usePalette } from '@/hooks/use-palette';
import type { ColourRole } from '@/theme/tokens';
import { Plot } from '../ui/Plot';
import { StyledText } from '../ui/StyledText';

const MONTHS = Array.from({ length: 12 }, (_, month) => format(new Date(2000, month), 'MMMM'));
const middleOf = (month: number): number => (month + 0.5) / 12;
const ACROSS = {
  title: 'Month',
  labels: MONTHS.map((name, month): [number, string] => [middleOf(month), name[0]!]),
};

interface MonthBarsProps {
  title: string;
  values: number[];
  colour: ColourRole;
}

export function MonthBars({ title, values, colour }: MonthBarsProps): ReactNode {
  const fill = usePalette()[colour];
  const spoken = values.flatMap((value, month) =>
    value > 0 ? `${MONTHS[month]} ${formatNumber(value)}` : [],
  );
  return (
    <Plot
      title={title}
      spoken={spoken.join('; ') || 'none'}
      range={[0, Math.max(...values)]}
      across={ACROSS}
    >
      {({ x, y }) =>
        values.map((value, month) => (
          <Rect
            key={month}
            x={x(middleOf(month)) - 7}
            y={y(value)}
            width={14}
            height={y(0) - y(value)}
            rx={2}
            fill={fill}
          />
        ))
      }
    </Plot>
  );
}

const LOOKS: { colour: ColourRole; dashes?: number[] }[] = [
  { colour: 'action' },
  { colour: 'accent', dashes: [7, 4] },
  { colour: 'position', dashes: [2, 4] },
  { colour: 'ink', dashes: [9, 3, 2, 3] },
  { colour: 'edge' },
];

/** The first four years each get a line of their own; the others share a thin one. */
export function YearLines({
  title,
  years,
}: {
  title: string;
  years: { year: number; values: number[] }[];
}): ReactNode {
  const colours = usePalette();
  const last = LOOKS.length - 1;
  const strokeFor = (index: number): StrokeProps => {
    const { colour, dashes } = LOOKS[Math.min(index, last)]!;
    return {
      stroke: colours[colour],
      strokeWidth: index < last ? 2.5 : 1,
      strokeDasharray: dashes,
    };
  };
  const totals = years.map(({ values }) => values[values.length - 1]!);
  return (
    <>
      <Plot
        title={title}
        spoken={years.map(({ year }, i) => `${year}: ${formatNumber(totals[i]!)}`).join('; ')}
        range={[0, Math.max(...totals)]}
        across={ACROSS}
      >
        {({ x, y }) =>
          years
            .map(({ year, values }, i) => (
              <G key={year}>
                <Polyline
                  points={[
                    `${x(0)},${y(0)}`,
                    ...values.map((value, month) => `${x(middleOf(month))},${y(value)}`),
                  ].join(' ')}
                  fill="none"
                  {...strokeFor(i)}
                />
                <Circle
                  cx={x(middleOf(values.length - 1))}
                  cy={y(totals[i]!)}
                  r={i < last ? 3.5 : 0}
                  fill={strokeFor(i).stroke}
                />
              </G>
            ))
            .reverse()
        }
      </Plot>
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
        {years.slice(0, LOOKS.length).map(({ year }, i) => (
          <View key={year} className="flex-row items-center gap-1.5">
            <Svg width={24} height={4}>
              <Line x1={0} x2={24} y1={2} y2={2} {...strokeFor(i)} />
            </Svg>
            <StyledText as="smallFigure">
              {i === last && years.length > LOOKS.length ? 'Others' : year}
            </StyledText>
          </View>
        ))}
      </View>
    </>
  );
}
