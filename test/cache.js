import { join } from 'node:path';
import { cellsIn, rangeAround } from '@/domain/geo/grid';
import { areaCache } from '@/lib/area-cache/database';
import { fetchArea } from '@/lib/area-cache/fetch-area';
import { inRange, rangeParams } from '@/lib/area-cache/in-range';
import { readPlaces } from '@/lib/area-cache/places';
import { readPathLines, readTrailLines } from '@/lib/area-cache/read-lines';
import { readNames, readPaths } from '@/lib/area-cache/read-paths';
import { readPeaks } from '@/lib/area-cache/read-peaks';
import { selectTrails } from '@/lib/area-cache/trail-rows';
import { selectWays, WAYS_IN_RANGE } from '@/lib/area-cache/way-rows';
import { readWaysUp } from '@/lib/walks/read-ways-up';
import { createStandIn } from '@tools/demo/stand-in';
import { sqliteTwin } from '@tools/node-twins/expo-sqlite';
import { node } from './osm';
import { sharedJson, sharedText } from './shared-data';

export const range = (south, west, north, east) => rangeAround({ south, west, north, east });
export const VALLEY = range(46.4, 7.9, 46.6, 8.1);

export const search = (elements, cells = VALLEY, kind = 'wide', options = {}) =>
  fetchArea(createStandIn(elements).answer, cells, kind, new AbortController().signal, options);

export const searchClose = (elements, cells = VALLEY, options = {}) =>
  search(elements, cells, 'close', options);

/** Stores the whole of a real region's reply. */
export async function storeRegion(region, kind = 'wide') {
  const expected = sharedJson(`${region}/expected.json`);
  const cells = rangeAround(expected.box);
  const reply = sharedText(`${region}/${kind === 'wide' ? 'overpass' : 'paths'}.json`);
  await fetchArea(async () => reply, cells, kind, new AbortController().signal);
  return { expected, cells };
}

export async function cachedIn(cells = range(46, 7.5, 47, 8.5)) {
  const peaks = await readPeaks({ ...cells, step: 1 });
  const ways = await areaCache.read((sql) => selectWays(sql, WAYS_IN_RANGE, rangeParams(cells)));
  const inCells = `trails WHERE id IN (SELECT trail FROM ${inRange('trail_lines')})`;
  const trails = await areaCache.read((sql) => selectTrails(sql, inCells, rangeParams(cells)));
  return {
    peaks: peaks.sort((a, b) => a.osmId - b.osmId),
    ways: ways.map(({ id, ...way }) => way).sort((a, b) => a.osmId - b.osmId),
    trails: trails
      .map(({ trail }) => trail)
      .sort((a, b) => a.key.localeCompare(b.key, 'en', { numeric: true })),
  };
}

/** All that walks are made and named from. */
export async function networkIn(area) {
  const paths = await readPaths(cellsIn(area), []);
  const routeIds = paths.ways.flatMap((way) => way.routeIds);
  return { ...paths, ...(await readNames(cellsIn(area), [], routeIds)) };
}

const drawn = ({ features }) =>
  features
    .flatMap(({ properties: { line, wayClass }, geometry }) =>
      geometry.coordinates.map((points) => `${line} ${wayClass} ${points}`),
    )
    .sort();

/** All that can be read of a range, in an order that does not depend on how it was stored. */
export async function wholeCache(cells = range(46.32, 7.84, 46.72, 8.16)) {
  const { peaks, ways, trails } = await cachedIn(cells);
  const window = (detail) => ({
    zoom: 11,
    full: [],
    medium: [],
    coarse: [],
    [detail]: cellsIn(cells),
  });
  const trailLines = [];
  for (const { key } of trails) trailLines.push(drawn(await readTrailLines(key, null)));
  return {
    peaks,
    ways: ways.map((way) => ({ ...way, routeIds: [...way.routeIds].sort() })),
    trails: trails.map((trail) => ({
      ...trail,
      lengthM: Math.round(trail.lengthM),
      parts: trail.parts
        .map(({ traits, lengthM }) => JSON.stringify([traits, Math.round(lengthM)]))
        .sort(),
    })),
    trailLines,
    lines: drawn(await readPathLines(window('coarse'))),
    finerLines: drawn(await readPathLines(window('medium'))),
    tops: await readPeaks({ ...cells, step: 4 }),
    places: await readPlaces(cells),
    junctions: await areaCache.read((sql) => sql.all('SELECT * FROM road_junctions')),
    obstacles: await areaCache.read((sql) => sql.all('SELECT * FROM obstacles')),
  };
}

/** The length of a peak's best way up, or null if the cache offers none. */
export async function wayUpM({ lat, lon }) {
  const { walks } = await readWaysUp({
    kind: 'peak',
    key: 'peak',
    name: 'Peak',
    lat,
    lon,
    elevationM: null,
  });
  return walks[0]?.lengthM ?? null;
}

export const cacheFile = () => join(sqliteTwin.folder, 'area-cache.db');

export const crowd = (count) =>
  Array.from({ length: count }, (_, i) =>
    node(100 + i, 46.41 + i / 1e5, 8, { name: `Tower ${i}` }),
  );
