import type { Milestone } from '../geo/line';
import { heightAt } from './profile';
import type { Walk } from './walk';

// XML has no way to write most control characters, or half of a surrogate pair.
const NOT_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const escaped = (text: string): string =>
  text.replace(NOT_XML, '').replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);

/** A walk as GPX 1.1: one track, and its two ends as waypoints. */
export function gpxOf(
  { line, profile }: Walk,
  names: Record<'title' | 'start' | 'end', string>,
): string {
  const named = (text: string): string => `<name>${escaped(text)}</name>`;
  const point = (tag: string, { lat, lon, atM }: Milestone, rest = ''): string => {
    const height = profile ? `<ele>${heightAt(profile, atM).toFixed(1)}</ele>` : '';
    return `<${tag} lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${height}${rest}</${tag}>`;
  };
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Hiking Summit Journal" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${named(names.title)}<copyright author="OpenStreetMap contributors">`,
    '<license>https://opendatacommons.org/licenses/odbl/1-0/</license></copyright></metadata>',
    point('wpt', line[0]!, named(names.start)),
    point('wpt', line[line.length - 1]!, named(names.end)),
    `<trk>${named(names.title)}<trkseg>`,
    ...line.map((each) => point('trkpt', each)),
    '</trkseg></trk></gpx>',
  ].join('\n');
}
