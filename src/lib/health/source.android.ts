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
import { ifReadable } from './if-readable';
import type { HealthSource } from './types';

type Session = RecordResult<'ExerciseSession'>;
type Span = Pick<Session, 'startTime' | 'endTime'>;

// Routes are asked for one at a time. Naming them here would crash the app.
const READ = ['ExerciseSession', 'Distance', 'ActiveCaloriesBurned', 'HeartRate'] as const;

const during = ({
  startTime,
  endTime,
}: Span): { timeRangeFilter: { operator: 'between' } & Span } => ({
  timeRangeFilter: { operator: 'between', startTime, endTime },
});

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
async function factsOf(session: Session): Promise<Omit<WorkoutSummary, 'hasRoute'>> {
  const [start, end] = [Date.parse(session.startTime), Date.parse(session.endTime)];
  const { id, dataOrigin } = session.metadata!;
  const distance = await ifReadable(
    aggregateRecord({ recordType: 'Distance', ...during(session) }),
  );
  // This total leaves pauses out, unless another app's session is let in to fill them.
  const moving = await ifReadable(
    aggregateRecord({
      recordType: 'ExerciseSession',
      dataOriginFilter: [dataOrigin!],
      ...during(session),
    }),
  );
  const seconds = knownAmount(moving?.EXERCISE_DURATION_TOTAL.inSeconds);
  return {
    workoutId: id!,
    start,
    end,
    durationMin: wholeMinutes(seconds === null ? end - start : 1000 * seconds),
    distanceM: knownAmount(distance?.DISTANCE.inMeters),
  };
}

// The library's types say this is a number; the native side sends the name.
const routeState = (session: Session): string => String(session.exerciseRoute?.type ?? 'NO_DATA');

async function routeOf(session: Session): Promise<RoutePoint[]> {
  const locations =
    routeState(session) === 'CONSENT_REQUIRED'
      ? await ifReadable(requestExerciseRoute(session.metadata!.id!))
      : session.exerciseRoute?.route;
  return (locations ?? []).map((at) => [at.latitude, at.longitude, Date.parse(at.time)]);
}

export const healthSource: HealthSource = {
  whenDenied:
    'Permission to read workouts was denied. You can allow it in Health Connect, under App permissions.',
  isAvailable: async () => (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,

  async requestPermission() {
    await initialize();
    await requestPermission([
      ...READ.map((recordType) => ({ accessType: 'read', recordType }) as const),
      // Without it, workouts begin 30 days before the first grant.
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
    return (await getGrantedPermissions()).some(
      ({ accessType, recordType }) => accessType === 'read' && recordType === 'ExerciseSession',
    );
  },

  async listWorkouts(from, to) {
    await initialize();
    const span = { startTime: from.toISOString(), endTime: to.toISOString() };
    const onFoot = (await readAllPages('ExerciseSession', span)).filter(
      ({ exerciseType, startTime }) =>
        (exerciseType === ExerciseType.HIKING || exerciseType === ExerciseType.WALKING) &&
        Date.parse(startTime) >= from.getTime(),
    );
    return Promise.all(
      onFoot.map(async (session) => ({
        ...(await factsOf(session)),
        hasRoute: routeState(session) !== 'NO_DATA',
      })),
    );
  },

  async getWorkoutDetail(id) {
    await initialize();
    const session = await readRecord('ExerciseSession', id);
    const energy = await ifReadable(
      aggregateRecord({ recordType: 'ActiveCaloriesBurned', ...during(session) }),
    );
    const pulse = (await ifReadable(readAllPages('HeartRate', session))) ?? [];
    return takeSnapshot({
      ...(await factsOf(session)),
      activeKcal: knownAmount(energy?.ACTIVE_CALORIES_TOTAL.inKilocalories),
      route: await routeOf(session),
      heartRate: pulse.flatMap(({ samples }) =>
        samples.map((sample): PulsePoint => [Date.parse(sample.time), sample.beatsPerMinute]),
      ),
    });
  },
};
