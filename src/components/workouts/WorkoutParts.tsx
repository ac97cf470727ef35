import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Polyline } from 'react-native-svg';
import { placeToFit } from '@/domain/map/camera';
import {
  formatClock,
  formatDistance,
  formatHoursAndMinutes,
  formatEnergy,
  formatMoment,
  formatPulse,
} from '@/domain/quantities/format';
import { boundsOf } from '@/domain/geo/geo';
import { routeFeatures } from '@/domain/map/features';
import type { WorkoutSnapshot } from '@/domain/journal/records';
import { wholeMinutes } from '@/domain/journal/workout';
import { usePalette } from '@/hooks/use-palette';
import { useUnits } from '@/hooks/use-units';
import { TerrainMap } from '../map/TerrainMap';
import { Plot } from '../ui/Plot';
import { Readings } from '../ui/Readings';
import { StyledText } from '../ui/StyledText';

interface OfWorkout {
  workout: WorkoutSnapshot;
}

const NARROWEST = 256;

/** With `onTap` it is a still picture that leads on; without, a map to move. */
export function WorkoutRoute({
  workout: { route, workoutId },
  height,
  onTap,
}: OfWorkout & { height: number; onTap?: () => void }): ReactNode {
  const sources = useMemo(() => ({ route: routeFeatures(route) }), [route]);
  if (route.length === 0)
    return <StyledText tone="muted">No route was recorded or shared.</StyledText>;
  const bounds = boundsOf(route.map(([lat, lon]) => ({ lat, lon })));
  const place = placeToFit(bounds, { width: NARROWEST, height }, 15);
  return (
    <View
      aria-label="Route"
      role="group"
      style={{ height }}
      className="overflow-hidden rounded-card"
    >
      <TerrainMap
        key={workoutId}
        opening={{ ...place, bearing: 0, pitch: onTap ? 0 : 30 }}
        sources={sources}
        isStill={onTap !== undefined}
        onTap={onTap}
      />
    </View>
  );
}

function PulseChart({ workout: { heartRate, start, end, hrAvg, hrMax } }: OfWorkout): ReactNode {
  const { danger } = usePalette();
  if (heartRate.length === 0)
    return <StyledText tone="muted">No heart rate was recorded or shared.</StyledText>;
  const span = Math.max(1, end - start);
  const readings = heartRate.map(([, bpm]) => bpm);
  return (
    <Plot
      title="Heart rate (bpm)"
      spoken={`average ${formatPulse(hrAvg)}, maximum ${formatPulse(hrMax)}`}
      range={[Math.min(...readings), hrMax ?? Math.max(...readings)]}
      across={{
        title: 'Time from the start (h:mm)',
        labels: [0, 0.5, 1].map((share) => [share, formatClock(wholeMinutes(share * span))]),
      }}
    >
      {({ x, y }) => (
        <Polyline
          // The first point twice, so that a single reading still shows as a dot.
          points={[heartRate[0]!, ...heartRate]
            .map(([t, bpm]) => `${x((t - start) / span)},${y(bpm)}`)
            .join(' ')}
          fill="none"
          stroke={danger}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Plot>
  );
}

export function WorkoutFacts({ workout }: OfWorkout): ReactNode {
  return (
    <>
      <StyledText as="smallFigure" tone="muted">
        {formatMoment(workout.start)}
      </StyledText>
      <Readings
        of={[
          ['Duration', formatHoursAndMinutes(workout.durationMin)],
          ['Distance', formatDistance(workout.distanceM, useUnits())],
          ['Average heart rate', formatPulse(workout.hrAvg)],
          ['Max heart rate', formatPulse(workout.hrMax)],
          ['Active energy', formatEnergy(workout.activeKcal)],
        ]}
      />
      <PulseChart workout={workout} />
    </>
  );
}
