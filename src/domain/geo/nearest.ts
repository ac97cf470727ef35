import { distanceM, RADIANS, wrapLon, type LatLon, type Points } from './geo';
import { CELL_DEGREES, middleOfCell } from './grid';

/** The point of some lines that is nearest to a place, found on a flat map around that place. */
export class NearestPoint {
  private readonly origin: LatLon;
  private readonly squeeze: number;
  /** In degrees of latitude, squared. */
  private least = Infinity;
  private east = 0;
  private north = 0;

  constructor(origin: LatLon) {
    this.origin = origin;
    this.squeeze = Math.max(1e-6, Math.cos(origin.lat * RADIANS));
  }

  /** Takes in the lon, lat pairs from `from` up to `to`. Says whether they came nearest so far. */
  tryLine(pairs: ArrayLike<number>, from = 0, to = pairs.length, perDegree = 1): boolean {
    const first = pairs[from]! / perDegree;
    // The short way round the earth.
    const lon = (first - wrapLon(first - this.origin.lon)) * perDegree;
    const lat = this.origin.lat * perDegree;
    const xScale = this.squeeze / perDegree;
    const before = this.least;
    let least = before;
    let x = (pairs[from]! - lon) * xScale;
    let y = (pairs[from + 1]! - lat) / perDegree;
    for (let i = to - from > 2 ? from + 2 : from; i < to; i += 2) {
      const dx = (pairs[i]! - lon) * xScale - x;
      const dy = (pairs[i + 1]! - lat) / perDegree - y;
      const along = -(x * dx + y * dy) / (dx * dx + dy * dy);
      const share = along > 0 ? (along < 1 ? along : 1) : 0;
      const east = x + share * dx;
      const north = y + share * dy;
      if (east * east + north * north < least) {
        least = east * east + north * north;
        this.east = east;
        this.north = north;
      }
      x += dx;
      y += dy;
    }
    this.least = least;
    return least < before;
  }

  /** How near a cell comes, in degrees of latitude. */
  gapTo(cell: number): number {
    const { lat, lon } = middleOfCell(cell);
    const east = Math.max(0, Math.abs(wrapLon(lon - this.origin.lon)) - CELL_DEGREES / 2);
    const north = Math.max(0, Math.abs(lat - this.origin.lat) - CELL_DEGREES / 2);
    return Math.hypot(east * this.squeeze, north);
  }

  isNearerThan(gap: number): boolean {
    return this.least <= gap * gap;
  }

  /** Meant for after the first line. */
  found(): { place: LatLon; metres: number } {
    const place = {
      lat: this.origin.lat + this.north,
      lon: wrapLon(this.origin.lon + this.east / this.squeeze),
    };
    return { place, metres: distanceM(this.origin, place) };
  }
}

export function distanceToLineM(place: LatLon, points: Points): number {
  const nearest = new NearestPoint(place);
  nearest.tryLine(points);
  return nearest.found().metres;
}
