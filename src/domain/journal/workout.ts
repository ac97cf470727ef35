import { dayEitherSide, type Day } from '../quantities/day';
import { workoutShape, type PulsePoint, type RoutePoint, type WorkoutSnapshot } from './records';

export interface WorkoutSummary extends Pick<
  WorkoutSnapshot,
  'workoutId' | 'start' | 'end' | 'durationMin' | 'distanceM'
> {
  hasRoute: boolean;
}

const MAX_ROUTE_POINTS = 2000;
const MAX_PULSE_POINTS = 240;

/** Health stores give 0 for what they do not know. */
export const knownAmount = (amount: number | null | undefined): number | null =>
  amount && amount > 0 ? amount : null;

export const wholeMinutes = (milliseconds: number): number => Math.round(milliseconds / 60_000);

/** Whether any of it lies in the days that the picker offers for an ascent. */
export function isAroundDay({ start, end }: WorkoutSnapshot, day: Day): boolean {
  const [from, to] = dayEitherSide(day);
  return end >= from.getTime() && start < to.getTime();
}

function thinRoute(route: RoutePoint[]): RoutePoint[] {
  if (route.length < 2) return [];
  const count = Math.min(route.length, MAX_ROUTE_POINTS);
  const step = (route.length - 1) / (count - 1);
  return Array.from({ length: count }, (_, i) => route[Math.round(i * step)]!);
}

/** The mean of each stretch of time that has readings. */
function thinPulse(pulse: PulsePoint[], start: number, end: number): PulsePoint[] {
  const stretch = (end - start + 1) / MAX_PULSE_POINTS;
  const sums = Array.from({ length: MAX_PULSE_POINTS }, () => ({ t: 0, bpm: 0, count: 0 }));
  for (const point of pulse) {
    const sum = sums[Math.floor((point[0] - start) / stretch)]!;
    sum.t += point[0] - start;
    sum.bpm += point[1];
    sum.count++;
  }
  return sums
    .filter(({ count }) => count > 0)
    .map(({ t, bpm, count }) => [start + Math.round(t / count), Math.round(bpm / count)]);
}

type PulseFigure = 'hrAvg' | 'hrMax';

/** What is kept of a workout. An average or maximum not given comes from every reading, before thinning. */
export function takeSnapshot(
  workout: Omit<WorkoutSnapshot, PulseFigure> & Partial<Record<PulseFigure, number>>,
): WorkoutSnapshot {
  const sound = workoutShape.parse(workout);
  const { start, end, route, heartRate } = sound;
  const pulse = heartRate.filter((point) => point[0] >= start && point[0] <= end && point[1] > 0);
  const mean = pulse.reduce((sum, point) => sum + point[1], 0) / pulse.length;
  const highest = pulse.reduce((max, point) => Math.max(max, point[1]), 0);
  return {
    ...sound,
    hrAvg: knownAmount(Math.round(sound.hrAvg ?? mean)),
    hrMax: knownAmount(Math.round(sound.hrMax ?? highest)),
    route: thinRoute(route.sort((a, b) => a[2] - b[2])),
    heartRate: thinPulse(pulse, start, end),
  };
}
