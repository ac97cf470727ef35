import { ELEVATION_RANGE } from '../peaks/elevation';
import { checkForm, keepUntouched, type CheckedForm } from '../quantities/checked';
import {
  lengthAsTyped,
  readCoordinate,
  readLength,
  readName,
  splitCoordinates,
} from '../quantities/fields';
import type { Summit } from './records';
import { heightUnit, type Units } from '../quantities/units';

const ELEVATION = { label: 'Elevation', ...ELEVATION_RANGE, example: '2962' };

export type SummitValues = Pick<Summit, 'name' | 'elevationM' | 'lat' | 'lon'>;
export type SummitText = Record<keyof SummitValues, string>;

const degreesAsTyped = (degrees: number): string => degrees.toFixed(7).replace(/\.?0+$/, '');

export const summitAsText = (summit: SummitValues | null, units: Units): SummitText => ({
  name: summit?.name ?? '',
  elevationM: lengthAsTyped(summit?.elevationM ?? null, heightUnit[units]),
  lat: summit ? degreesAsTyped(summit.lat) : '',
  lon: summit ? degreesAsTyped(summit.lon) : '',
});

/** Both coordinates may have been pasted as one line, into either field or into each. */
function withPairSplit(text: SummitText): SummitText {
  const [line, ...others] = new Set([text.lat.trim(), text.lon.trim()].filter(Boolean));
  return line && others.length === 0 ? { ...text, ...splitCoordinates(line) } : text;
}

export function checkSummit(
  typed: SummitText,
  stored: SummitValues | null,
  units: Units,
): CheckedForm<SummitValues> {
  const text = withPairSplit(typed);
  const untouched = keepUntouched(stored, summitAsText(stored, units), text);
  return checkForm({
    name: readName(text.name),
    elevationM:
      untouched('elevationM') ?? readLength(text.elevationM, ELEVATION, heightUnit[units]),
    lat: untouched('lat') ?? readCoordinate(text.lat, 'lat'),
    lon: untouched('lon') ?? readCoordinate(text.lon, 'lon'),
  });
}
