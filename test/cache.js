import { rangeAround } from '@/domain/geo/grid';
import { trailWindowFor } from '@/domain/map/windows';
import { areaCache } from '@/lib/area-cache/database';
import { fetchArea } from '@/lib/area-cache/fetch-area';
import { rangeParams } from '@/lib/area-cache/in-range';
import { readPeaks } from '@/lib/area-cache/read-peaks';
import { readTrails } from '@/lib/area-cache/read-trails';
import { selectWays, WAYS_IN_RANGE } from '@/lib/area-cache/way-rows';
import { createStandIn } from '@tools/demo/stand-in';
import { sharedJson, sharedText } from './shared-data';

export const range = (south, west, north, east) => rangeAround({ south, west, north, east });
export const VALLEY = range(46.4, 7.9, 46.6, 8.1);

export const search = (elements, cells = VALLEY, kind = 'wide') =>
  fetchArea(createStandIn(elements).answer, cells, kind, new AbortController().signal);

export const searchClose = (elements, cells = VALLEY) => search(elements, cells, 'close');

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
  const { trails } = await readTrails(trailWindowFor(cells, { lat: 46.5, lon: 8 }));
  return {
    peaks: peaks.sort((a, b) => a.osmId - b.osmId),
    ways: ways.map(({ id, ...way }) => way).sort((a, b) => a.osmId - b.osmId),
    trails: trails
      .map(({ trail }) => trail)
      .sort((a, b) => a.key.localeCompare(b.key, 'en', { numeric: true })),
  };
}
