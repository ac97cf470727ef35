import { rangeAround } from '@/domain/geo/grid';
import { fetchArea } from '@/lib/area-cache/fetch-area';
import { readPeaks } from '@/lib/area-cache/read-peaks';
import { readTrails } from '@/lib/area-cache/read-ways';
import { createStandIn } from '@tools/demo/stand-in';

export const range = (south, west, north, east) => rangeAround({ south, west, north, east });
export const VALLEY = range(46.4, 7.9, 46.6, 8.1);

export const search = (elements, cells = VALLEY) =>
  fetchArea(createStandIn(elements).answer, cells, new AbortController().signal);

export async function cachedIn(cells = range(46, 7.5, 47, 8.5)) {
  const peaks = await readPeaks({ ...cells, step: 1 });
  const trails = await readTrails(cells);
  return {
    peaks: peaks.sort((a, b) => a.osmId - b.osmId),
    trails: trails.sort((a, b) => a.id - b.id),
  };
}
