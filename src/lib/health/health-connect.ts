import {
  aggregateRecord,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecord,
  readRecords,
  requestExerciseRoute,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';
import type { PulsePoint, RoutePoint } from '@/domain/journal/records';
import {
  knownAmount,
  takeSnapshot,
  wholeMinutes,
  type WorkoutSummary,
} from '@/domain/journal/workout';
import type { HealthSource } from './types';

type Session = RecordResult<'ExerciseSession'>;
interface Span {
  startTime: string;
  endTime: string;
}

// Routes are asked for one at a time. Naming them here would crash the app.
const READ = ['ExerciseSession', 'Distance', 'ActiveCaloriesBurned', 'HeartRate'] as const;

const during = ({
  startTime,
  endTime,
}: Span): { timeRangeFilter: { operator: 'between' } & Span } => ({
  timeRangeFilter: { operator: 'between', startTime, endTime },
});

/** Each type is granted on its own, and reading one that is not granted rejects. */
async function readableTypes(): Promise<Set<string>> {
  await initialize();
  const granted = await getGrantedPermissions();
  return new Set(granted.filter((it) => it.accessType === 'read').map((it) => it.recordType));
}

async function readAllPages<Type extends 'ExerciseSession' | 'HeartRate'>(
  type: Type,
  span: Span,
): Promise<RecordResult<Type>[]> {
  const pages: RecordResult<Type>[][] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(type, { ...during(span), ...(pageToken && { pageToken }) });
    pages.push(page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return pages.flat();
}

// Totals come from aggregates: summing records would count a phone and a watch twice.
async function factsOf(
  session: Session,
  readable: Set<string>,
): Promise<Omit<WorkoutSummary, 'hasRoute'>> {
  const [start, end] = [Date.parse(session.startTime), Date.parse(session.endTime)];
  const total = readable.has('Distance')
    ? await aggregateRecord({ recordType: 'Distance', ...during(session) })
    : null;
  return {
    workoutId: session.metadata!.id!,
    start,
    end,
    durationMin: wholeMinutes(end - start),
    distanceM: knownAmount(total?.DISTANCE.inMeters),
  };
}

// The library's types say this is a number; the native side sends the name.
const routeState = (session: Session): string => String(session.exerciseRoute?.type ?? 'NO_DATA');

async function routeOf(session: Session): Promise<RoutePoint[]> {
  const locations =
    routeState(session) === 'CONSENT_REQUIRED'
      ? // It rejects when the user declines, and the workout is then linked without a route.
        await requestExerciseRoute(session.metadata!.id!).catch(() => [])
      : (session.exerciseRoute?.route ?? []);
  return locations.map((at) => [at.latitude, at.longitude, Date.parse(at.time)]);
}

export const healthConnect: HealthSource = {
  isAvailable: async () => (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,

  async requestPermission() {
    await initialize();
    await requestPermission([
      ...READ.map((recordType) => ({ accessType: 'read', recordType }) as const),
      // Without it, workouts begin 30 days before the first grant.
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
    return (await readableTypes()).has('ExerciseSession');
  },

  async listWorkouts(from, to) {
    const readable = await readableTypes();
    const span = { startTime: from.toISOString(), endTime: to.toISOString() };
    const onFoot = (await readAllPages('ExerciseSession', span)).filter(
      ({ exerciseType, startTime }) =>
        (exerciseType === ExerciseType.HIKING || exerciseType === ExerciseType.WALKING) &&
        Date.parse(startTime) >= from.getTime(),
    );
    return Promise.all(
      onFoot.map(async (session) => ({
        ...(await factsOf(session, readable)),
        hasRoute: routeState(session) !== 'NO_DATA',
      })),
    );
  },

  async getWorkoutDetail(id) {
    const readable = await readableTypes();
    const session = await readRecord('ExerciseSession', id);
    const energy = readable.has('ActiveCaloriesBurned')
      ? await aggregateRecord({ recordType: 'ActiveCaloriesBurned', ...during(session) })
      : null;
    const pulse = readable.has('HeartRate') ? await readAllPages('HeartRate', session) : [];
    return takeSnapshot({
      ...(await factsOf(session, readable)),
      activeKcal: knownAmount(energy?.ACTIVE_CALORIES_TOTAL.inKilocalories),
      route: await routeOf(session),
      heartRate: pulse.flatMap(({ samples }) =>
        samples.map((sample): PulsePoint => [Date.parse(sample.time), sample.beatsPerMinute]),
      ),
    });
  },
};
