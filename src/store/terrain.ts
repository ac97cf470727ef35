import { create } from 'zustand';
import type { LatLon } from '@/domain/geo/geo';

/** Null for ground that is out of view or not loaded. */
export type HeightsAt = (places: LatLon[]) => Promise<(number | null)[]>;

interface Terrain {
  /** Null while the Map tab has no renderer. */
  heightsAt: HeightsAt | null;
  /** Rises whenever the map may know heights that it did not. */
  revision: number;
}

export const useTerrain = create<Terrain>(() => ({ heightsAt: null, revision: 0 }));

export const reportTerrain = (heightsAt: HeightsAt | null): void =>
  useTerrain.setState(({ revision }) => ({ heightsAt, revision: revision + 1 }));
