import { createNoise2D } from 'simplex-noise';
import { degreeSize, type LatLon } from '@/domain/geo/geo';
import { seededRandom } from '../random';
import type { OsmElement } from './stand-in';

/** In mid-Atlantic, where nobody will take it for a real range. */
export const RANGE_CENTRE: LatLon = { lat: 45, lon: -30 };

const SPACING_M = 3600;
const REACH = 7;
const LOWLAND_M = 300;
const FIRST =
  'Fable Riddle Daydream Moonshine Fiction Mirage Whimsy Legend Pretend Figment Folly Rumour Fancy'.split(
    ' ',
  );
const SECOND = 'Peak Horn Crag Dome Pike Spire Knoll Tor Fell Ridge Tooth Head Top Needle'.split(
  ' ',
);
const PATH_TAGS: Record<string, string>[] = [
  { sac_scale: 'hiking' },
  { sac_scale: 'mountain_hiking' },
  {},
  { sac_scale: 'mountain_hiking' },
  { sac_scale: 'demanding_mountain_hiking' },
  { sac_scale: 'alpine_hiking' },
  { sac_scale: 'mountain_hiking', trail_visibility: 'bad' },
];

const degree = degreeSize(RANGE_CENTRE.lat);
const noise = createNoise2D(seededRandom(2));
const toPlace = (x: number, y: number): LatLon => ({
  lat: Number((RANGE_CENTRE.lat + y / degree.north).toFixed(7)),
  lon: Number((RANGE_CENTRE.lon + x / degree.east).toFixed(7)),
});

interface Top {
  x: number;
  y: number;
  height: number;
}

const random = seededRandom(1);
const tops: Top[] = [];
for (let row = -REACH; row <= REACH; row++) {
  for (let column = -REACH; column <= REACH; column++) {
    const inward = 1 - (Math.hypot(row, column) / REACH) ** 2;
    const x = (column + 0.7 * (random() - 0.5)) * SPACING_M;
    const y = (row + 0.7 * (random() - 0.5)) * SPACING_M;
    if (inward > 0) tops.push({ x, y, height: Math.round(1100 + 1600 * inward + 600 * random()) });
  }
}

/** Each summit is a rough cone, and the ground is the highest cone, so every peak is a true top. */
export function heightAt({ lat, lon }: LatLon): number {
  const x = (lon - RANGE_CENTRE.lon) * degree.east;
  const y = (lat - RANGE_CENTRE.lat) * degree.north;
  if (Math.hypot(x, y) > (REACH + 4) * SPACING_M) return LOWLAND_M;
  const slope =
    0.5 + 0.32 * Math.abs(noise(x / 2600, y / 2600)) + 0.08 * Math.abs(noise(x / 800, y / 800));
  let height = LOWLAND_M;
  for (const top of tops) {
    const [dx, dy] = [x - top.x, y - top.y];
    if (Math.abs(dx) > 7000 || Math.abs(dy) > 7000) continue;
    height = Math.max(height, top.height - slope * Math.sqrt(dx * dx + dy * dy));
  }
  return height;
}

function switchbacksUp(top: Top, from: number): LatLon[] {
  return Array.from({ length: 61 }, (_, step) => {
    const out = (1 - step / 60) * 2100;
    const angle = from + 0.16 * Math.sin(step / 2.2) + 0.5 * noise(top.x, step / 45);
    return toPlace(top.x + out * Math.cos(angle), top.y + out * Math.sin(angle));
  });
}

export const madeUpElements: OsmElement[] = tops.flatMap((top, index): OsmElement[] => {
  const name = `${FIRST[index % FIRST.length]} ${SECOND[index % SECOND.length]}`;
  const tags = { natural: index % 40 === 7 ? 'volcano' : 'peak', name, ele: String(top.height) };
  const peak: OsmElement = { type: 'node', id: index + 1, ...toPlace(top.x, top.y), tags };
  if (index % 2 === 1) return [peak];
  const path = switchbacksUp(top, random() * 2 * Math.PI);
  const pathTags = {
    highway: 'path',
    name: `${name} Trail`,
    ...PATH_TAGS[index % PATH_TAGS.length],
  };
  return [
    peak,
    { type: 'way', id: index + 1, geometry: path.slice(0, 31), tags: pathTags },
    { type: 'way', id: index + 2, geometry: path.slice(30), tags: pathTags },
  ];
});
