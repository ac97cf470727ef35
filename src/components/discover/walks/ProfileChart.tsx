import type { ReactNode } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-svg';
import { axisTicks } from '@/domain/quantities/axis';
import { formatHeight, formatNumber, formatSpan } from '@/domain/quantities/format';
import { distanceUnit, heightUnit } from '@/domain/quantities/units';
import { LINE_OF_DIFFICULTY } from '@/domain/trails/trail-line';
import { heightAt } from '@/domain/walks/profile';
import { partsByDifficulty, type Profile, type Walk } from '@/domain/walks/walk';
import { usePalette, useScheme } from '@/hooks/use-palette';
import { useUnits } from '@/hooks/use-units';
import { difficultyColours } from '@/theme/difficulty';
import { trailLines } from '@/theme/trail-lines';
import { Plot } from '../../ui/Plot';

interface ProfileChartProps {
  walk: Walk;
  profile: Profile;
  userAtM: number | null;
}

/** Height over distance, in the lines that the map gives each difficulty. */
export function ProfileChart({ walk, profile, userAtM }: ProfileChartProps): ReactNode {
  const units = useUnits();
  const scheme = useScheme();
  const { card, contour, position } = usePalette();
  const [height, distance] = [heightUnit[units], distanceUnit[units]];
  const totalM = Math.max(1, profile[profile.length - 1]!.atM);
  const heights = profile.map(({ heightM }) => heightM * height.perMetre);
  const range: [number, number] = [Math.min(...heights), Math.max(...heights)];
  const floor = axisTicks(...range)[0]!;
  const total = totalM * distance.perMetre;
  const labels = (total < 2 ? [0, total] : axisTicks(0, total).filter((tick) => tick <= total)).map(
    (tick): [number, string] => [tick / total, formatNumber(tick, 2)],
  );
  const say = (atM: number): string => formatHeight(heightAt(profile, atM), units);
  return (
    <Plot
      title={`Elevation profile (${height.symbol})`}
      spoken={`from ${say(0)} at the start, by ${say(totalM / 2)} halfway, to ${say(totalM)} after ${formatSpan(totalM, units)}`}
      range={range}
      across={{ title: `Distance (${distance.symbol})`, labels }}
    >
      {({ x, y }) => {
        const yAt = (atM: number): number => y(heightAt(profile, atM) * height.perMetre);
        const trace = (fromM: number, toM: number): string =>
          [fromM, ...profile.map(({ atM }) => atM).filter((atM) => atM > fromM && atM < toM), toM]
            .map((atM) => `${x(atM / totalM)},${yAt(atM)}`)
            .join(' ');
        return (
          <>
            <Polygon
              points={`${x(0)},${y(floor)} ${trace(0, totalM)} ${x(1)},${y(floor)}`}
              fill={contour}
              fillOpacity={0.25}
            />
            {partsByDifficulty(walk).map(({ from, to, difficulty }) => (
              <Polyline
                key={from}
                points={trace(walk.line[from]!.atM, walk.line[to]!.atM)}
                fill="none"
                stroke={difficultyColours[scheme][difficulty]}
                strokeDasharray={trailLines[scheme][LINE_OF_DIFFICULTY[difficulty]].dashes?.map(
                  (dash) => 3 * dash,
                )}
                strokeWidth={3}
                strokeLinejoin="round"
              />
            ))}
            {userAtM !== null && (
              <Circle
                cx={x(userAtM / totalM)}
                cy={yAt(userAtM)}
                r={5}
                fill={position}
                stroke={card}
                strokeWidth={2}
              />
            )}
          </>
        );
      }}
    </Plot>
  );
}
