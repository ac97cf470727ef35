export const peak = (overrides = {}) => ({
  key: `peak-${overrides.osmId ?? 1}`,
  summitId: null,
  osmId: '1',
  name: 'Mittelhorn',
  elevationM: 2944.8,
  lat: 46.5,
  lon: 8,
  isFavourite: false,
  ascentCount: 0,
  ...overrides,
});

export const ascent = (overrides = {}) => ({
  id: 'a1',
  summit: peak(),
  date: '2024-07-14',
  durationMin: 210,
  distanceM: 12_000,
  gainM: 1100,
  notes: '',
  photos: [],
  workout: null,
  ...overrides,
});

export const photo = (id) => ({
  id,
  fileUri: `${id}.jpg`,
  width: 2560,
  height: 1920,
  takenAt: null,
});

export const snapshot = (workoutId) => ({
  workoutId,
  start: 1_720_940_400_000,
  end: 1_720_953_000_000,
  durationMin: 205,
  distanceM: 12_040.5,
  activeKcal: null,
  hrAvg: 131,
  hrMax: 164,
  route: [
    [46.48, 8.01, 1_720_940_400_000],
    [46.5, 8, 1_720_953_000_000],
  ],
  heartRate: [
    [1_720_940_400_000, 98],
    [1_720_953_000_000, 164],
  ],
});
