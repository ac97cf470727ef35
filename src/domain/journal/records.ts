import type { Day } from '../quantities/day';
import type { LatLon } from '../geo/geo';

// Moments are milliseconds since 1970, and quantities are metric.

export interface Summit extends LatLon {
  id: string;
  osmId: string | null;
  name: string;
  elevationM: number | null;
  isFavourite: boolean;
  source: 'osm' | 'manual';
  createdAt: number;
  updatedAt: number;
}

export interface AscentFigures {
  durationMin: number | null;
  distanceM: number | null;
  gainM: number | null;
}

export interface Ascent extends AscentFigures {
  id: string;
  summitId: string;
  date: Day;
  notes: string;
  workoutId: string | null;
  createdAt: number;
  updatedAt: number;
}

export interface Photo {
  id: string;
  /** Relative to the photo folder, since the iOS sandbox moves between app updates. */
  fileUri: string;
  width: number;
  height: number;
  takenAt: number | null;
}

export type RoutePoint = [lat: number, lon: number, t: number];
export type PulsePoint = [t: number, bpm: number];

export interface WorkoutSnapshot {
  workoutId: string;
  start: number;
  end: number;
  /** Time spent moving, where the health store tells it apart from pauses. */
  durationMin: number;
  distanceM: number | null;
  activeKcal: number | null;
  hrAvg: number | null;
  hrMax: number | null;
  route: RoutePoint[];
  heartRate: PulsePoint[];
}

export interface WholeAscent extends Ascent {
  photos: Photo[];
  workout: WorkoutSnapshot | null;
}

export const MAX_PHOTOS = 20;
