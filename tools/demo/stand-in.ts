import { boxHolds, type Box, type LatLon } from '@/domain/geo/geo';
import { SearchFailure, type FailureReason } from '@/lib/overpass/failure';
import type { OverpassSource } from '@/lib/overpass/request';

export type OsmElement = { id: number; tags: Record<string, string> } & (
  ({ type: 'node' } & LatLon) | { type: 'way'; geometry: LatLon[] }
);

function crosses(box: Box, from: LatLon, to: LatLon): boolean {
  let [enter, leave] = [0, 1];
  for (const [start, step, min, max] of [
    [from.lat, to.lat - from.lat, box.south, box.north],
    [from.lon, to.lon - from.lon, box.west, box.east],
  ] as const) {
    if (step === 0 && (start < min || start > max)) return false;
    if (step === 0) continue;
    const shares = [(min - start) / step, (max - start) / step];
    enter = Math.max(enter, Math.min(...shares));
    leave = Math.min(leave, Math.max(...shares));
  }
  return enter <= leave;
}

/** As on the real engine, a way comes back whole, even with no point inside the box. */
const touches = (box: Box, element: OsmElement): boolean =>
  element.type === 'node'
    ? boxHolds(box, element)
    : element.geometry.some((point, i, all) => crosses(box, all[i - 1] ?? point, point));

/** Laid out as the real engine does, so that sizes and parsing costs compare. */
export function replyText(elements: OsmElement[]): string {
  const point = ({ lat, lon }: LatLon): string =>
    `    { "lat": ${lat.toFixed(7)}, "lon": ${lon.toFixed(7)} }`;
  const print = (element: OsmElement): string =>
    element.type === 'node'
      ? JSON.stringify(element, null, 2)
      : JSON.stringify({ ...element, geometry: 0 }, null, 2).replace(
          '"geometry": 0',
          `"geometry": [\n${element.geometry.map(point).join(',\n')}\n  ]`,
        );
  return `{\n  "version": 0.6,\n  "generator": "stand-in",\n  "elements": [\n\n${elements.map(print).join(',\n')}\n\n  ]\n}\n`;
}

export interface StandIn {
  answer: OverpassSource;
  /** Both can be changed between calls. */
  elements: OsmElement[];
  failure: FailureReason | null;
}

/** Overpass as a local function, which fails on demand. */
export function createStandIn(elements: OsmElement[]): StandIn {
  const standIn: StandIn = {
    elements,
    failure: null,
    async answer(box) {
      if (standIn.failure) throw new SearchFailure(standIn.failure);
      const parts =
        box.west > box.east
          ? [
              { ...box, east: 180 },
              { ...box, west: -180 },
            ]
          : [box];
      return replyText(
        standIn.elements.filter((element) => parts.some((part) => touches(part, element))),
      );
    },
  };
  return standIn;
}
