import type { Feature } from 'geojson';
import type { LatLon } from '@/domain/geo/geo';
import { between } from '../between';
import type { OsmElement } from '../stand-in';
import { baseMapOf } from './base-map';
import { elementsOf } from './elements';
import { SIDE, xyAt } from './grid';
import { shapeLand } from './landform';
import { layNetwork } from './network';

export interface MadeUpRange {
  heightAt: (place: LatLon) => number;
  elements: OsmElement[];
  base: Feature[];
}

/** A mountainous island, the same each time: first the land, then its roads and paths, then their maps. */
export function makeUpRange(): MadeUpRange {
  const land = shapeLand();
  const network = layNetwork(land);
  const at = (column: number, row: number): number => land.height[row * SIDE + column]!;
  return {
    heightAt(place) {
      const [x, y] = xyAt(place);
      return Math.min(x, y) < 0 || Math.max(x, y) >= SIDE - 1 ? 0 : Math.max(0, between(at, x, y));
    },
    elements: elementsOf(land, network),
    base: baseMapOf(land, network),
  };
}
