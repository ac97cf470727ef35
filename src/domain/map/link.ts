import { MAX_ZOOM, type Destination } from './camera';
import { readCoordinate, splitCoordinates } from '../quantities/fields';
import { clamp } from '../geo/geo';
import { readingsOf, tidyTyping } from '../quantities/typed-number';

export type LinkParams = Partial<Record<'lat' | 'lon' | 'zoom', string | string[]>>;

/** The place in a link, the reason why it has none, or null for a link that names no place. */
export function readMapLink(params: LinkParams): { place: Destination } | { error: string } | null {
  if (params.lat === undefined && params.lon === undefined) return null;
  const lat = readCoordinate(String(params.lat ?? ''), 'lat');
  const lon = readCoordinate(String(params.lon ?? ''), 'lon');
  if ('error' in lat) return lat;
  if ('error' in lon) return lon;
  const [zoom] = readingsOf(tidyTyping(String(params.zoom ?? '')), 0);
  return {
    place: {
      lat: lat.value,
      lon: lon.value,
      zoom: zoom && clamp(zoom, 0, MAX_ZOOM),
    },
  };
}

// Plainly meant as coordinates, so it gets a reason if it is no place.
const DECIMAL_PAIR = /^(-?\d+\.\d+)[ ,;]+(-?\d+\.\d+)$/;

/** The same for a line of text. Null unless it is a pair of coordinates. */
export function readPlace(text: string): ReturnType<typeof readMapLink> {
  const [, lat, lon] = DECIMAL_PAIR.exec(tidyTyping(text)) ?? [];
  return readMapLink(splitCoordinates(text) ?? { lat, lon });
}
