// What HealthKit and Health Connect hand to JavaScript, following the two libraries' native source.
export const health = {
  reset: () =>
    Object.assign(health, {
      workouts: [],
      available: true,
      allows: true,
      withheld: [],
      sharesRoutes: true,
      asked: [],
      initialised: false,
    }),
  revoke: () => Object.assign(health, { allows: false }),
};

/**
 * Optional: `pausedMin`; `isCondensed`, as HealthKit does to older heart rate; `hasStatistics: false`,
 * as from some other apps; `app`, which wrote it; and `unreadable`, the parts whose reading rejects.
 */
export const hike = (start, overrides = {}) => ({
  workoutId: `hike-${start}`,
  kind: 'hiking',
  start,
  end: start + 3 * 3_600_000,
  distanceM: 9500,
  activeKcal: 820,
  route: [
    [46.48, 8.01, start],
    [46.49, 8.004, start + 3_600_000],
    [46.5, 8, start + 7_200_000],
  ],
  heartRate: [
    [start, 100],
    [start + 60_000, 120],
    [start + 3_600_000, 170],
  ],
  ...overrides,
});

const overlapping = (from, to) =>
  health.workouts
    .filter(({ start, end }) => end > from && start < to)
    .sort((a, b) => a.start - b.start);
const mean = (pulse) => pulse.reduce((sum, [, bpm]) => sum + bpm, 0) / pulse.length;
const movingSeconds = (it) => (it.end - it.start) / 1000 - 60 * (it.pausedMin ?? 0);

function mustBeReadable(workouts, part) {
  if (workouts.some((it) => it.unreadable?.includes(part))) throw new Error(`Cannot read ${part}`);
}

const pulseIn = (from, to) =>
  health.workouts.flatMap((it) => it.heartRate).filter(([t]) => t >= from && t <= to);

function mustHaveAsked(type) {
  if (!health.asked.includes(type)) throw new Error(`Crash: ${type} was never requested`);
}

const inUnit = (bpm, unit) => ({ unit, quantity: unit === 'count/min' ? bpm : bpm / 60 });

const HEALTHKIT_TYPES = { hiking: 24, walking: 52, cycling: 13 };

export const healthKitModule = {
  WorkoutActivityType: HEALTHKIT_TYPES,
  isHealthDataAvailableAsync: async () => health.available,
  async requestAuthorization({ toRead, toShare = [] }) {
    health.asked.push(...toRead, ...toShare.map((type) => `write ${type}`));
    // iOS does not say that reading was denied.
    return true;
  },
  async queryWorkoutSamples({ filter = {}, limit }) {
    mustHaveAsked('HKWorkoutTypeIdentifier');
    const { startDate = -Infinity, endDate = Infinity, strictStartDate } = filter.date ?? {};
    return (health.allows ? overlapping(startDate, endDate) : [])
      .filter(
        (it) =>
          (!filter.uuid || it.workoutId === filter.uuid) &&
          (!strictStartDate || it.start >= startDate),
      )
      .slice(0, limit || undefined)
      .map((it) => ({
        uuid: it.workoutId,
        workoutActivityType: HEALTHKIT_TYPES[it.kind],
        startDate: new Date(it.start),
        endDate: new Date(it.end),
        duration: { unit: 's', quantity: movingSeconds(it) },
        totalDistance:
          it.distanceM === null ? undefined : { unit: 'meters', quantity: it.distanceM },
        totalEnergyBurned:
          it.activeKcal === null ? undefined : { unit: 'kcal', quantity: it.activeKcal },
        async getStatistic(type, unit = 'count/s') {
          mustHaveAsked(type);
          mustBeReadable([it], 'heartRate');
          if (it.hasStatistics === false || it.heartRate.length === 0) return undefined;
          return {
            averageQuantity: inUnit(mean(it.heartRate), unit),
            maximumQuantity: inUnit(Math.max(...it.heartRate.map(([, bpm]) => bpm)), unit),
          };
        },
        async getWorkoutRoutes() {
          mustBeReadable([it], 'route');
          mustHaveAsked('HKWorkoutRouteTypeIdentifier');
          const locations = it.route.map(([latitude, longitude, t]) => ({
            latitude,
            longitude,
            date: new Date(t),
          }));
          // A paused workout has several routes, in no promised order.
          return health.sharesRoutes && locations.length > 0
            ? [{ locations: locations.slice(1) }, { locations: locations.slice(0, 1) }]
            : [];
        },
      }));
  },
  async queryQuantitySamples(type, { filter: { date }, unit = 'count/s' }) {
    mustHaveAsked(type);
    const workouts = overlapping(date.startDate, date.endDate);
    mustBeReadable(workouts, 'heartRate');
    // The library gives a series as one sample, with its mean.
    return workouts
      .flatMap((it) => (it.isCondensed ? [it.heartRate] : it.heartRate.map((point) => [point])))
      .map((series) => ({
        startDate: new Date(series[0][0]),
        endDate: new Date(series.at(-1)[0]),
        ...inUnit(mean(series), unit),
      }))
      .reverse();
  },
};

const CONNECT_TYPES = { hiking: 37, walking: 79, cycling: 8 };
const iso = (t) => new Date(t).toISOString();
const spanOf = ({ timeRangeFilter }) => [
  Date.parse(timeRangeFilter.startTime),
  Date.parse(timeRangeFilter.endTime),
];

function granted() {
  if (!health.initialised) throw new Error('Health Connect client is not initialized');
  return health.allows
    ? health.asked.filter((type) => ![...health.withheld, 'ReadHealthDataHistory'].includes(type))
    : [];
}

function mustBeGranted(type) {
  if (!granted().includes(type))
    throw new Error(`SecurityException: no permission to read ${type}`);
}

const session = (it) => ({
  metadata: { id: it.workoutId, dataOrigin: it.app ?? 'watch' },
  exerciseType: CONNECT_TYPES[it.kind],
  startTime: iso(it.start),
  endTime: iso(it.end),
  exerciseRoute: { type: it.route.length > 0 ? 'CONSENT_REQUIRED' : 'NO_DATA', route: [] },
});

function workoutById(id) {
  const found = health.workouts.find(({ workoutId }) => workoutId === id);
  if (!found) throw new Error('No records');
  return found;
}

const permissions = () => granted().map((recordType) => ({ accessType: 'read', recordType }));

export const healthConnectModule = {
  getSdkStatus: async () => (health.available ? 3 : 1),
  initialize: async () => (health.initialised = true),
  async requestPermission(wanted) {
    if (wanted.some(({ recordType }) => recordType === 'ExerciseRoute'))
      throw new Error('Crash: InvalidRecordType');
    health.asked.push(
      ...wanted.map(({ accessType, recordType }) =>
        accessType === 'read' ? recordType : `write ${recordType}`,
      ),
    );
    return permissions();
  },
  getGrantedPermissions: async () => permissions(),
  async readRecords(type, options) {
    mustBeGranted(type);
    if (type === 'HeartRate') mustBeReadable(overlapping(...spanOf(options)), 'heartRate');
    const all =
      type === 'HeartRate'
        ? pulseIn(...spanOf(options)).map(([t, beatsPerMinute]) => ({
            samples: [{ time: iso(t), beatsPerMinute }],
          }))
        : overlapping(...spanOf(options)).map(session);
    const [from, size] = [Number(options.pageToken ?? 0), Math.max(2, Math.ceil(all.length / 5))];
    return {
      records: all.slice(from, from + size),
      pageToken: from + size < all.length ? String(from + size) : null,
    };
  },
  async readRecord(type, id) {
    mustBeGranted(type);
    return session(workoutById(id));
  },
  async aggregateRecord(request) {
    mustBeGranted(request.recordType);
    const { dataOriginFilter: apps = [] } = request;
    const workouts = overlapping(...spanOf(request)).filter(
      (it) => apps.length === 0 || apps.includes(it.app ?? 'watch'),
    );
    mustBeReadable(workouts, 'totals');
    if (request.recordType === 'ExerciseSession') {
      // Where sessions overlap, one app's pause is filled by the other's session.
      return {
        EXERCISE_DURATION_TOTAL: { inSeconds: Math.max(0, ...workouts.map(movingSeconds)) },
      };
    }
    const sum = (name) => workouts.reduce((total, it) => total + (it[name] ?? 0), 0);
    return request.recordType === 'Distance'
      ? { DISTANCE: { inMeters: sum('distanceM'), inKilometers: sum('distanceM') / 1000 } }
      : {
          ACTIVE_CALORIES_TOTAL: {
            inKilocalories: sum('activeKcal'),
            inCalories: sum('activeKcal') * 1000,
          },
        };
  },
  async requestExerciseRoute(id) {
    if (!health.sharesRoutes) throw new Error('Exercise route access denied');
    mustBeReadable([workoutById(id)], 'route');
    return workoutById(id).route.map(([latitude, longitude, t]) => ({
      latitude,
      longitude,
      time: iso(t),
    }));
  },
};
