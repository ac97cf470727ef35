import { create } from 'zustand';
import type { HeightsAt } from '@/lib/walks/heights';

interface Terrain {
  /** Null while the Map tab has no renderer. */
  heightsAt: HeightsAt | null;
  /** Rises whenever the map may know heights that it did not. */
  revision: number;
}

export const useTerrain = create<Terrain>(() => ({ heightsAt: null, revision: 0 }));

export const reportTerrain = (heightsAt: HeightsAt | null): void =>
  useTerrain.setState(({ revision }) => ({ heightsAt, revision: revision + 1 }));
