import { OVERPASS_URL } from '../build-settings';
import { demo } from '../demo/demo';
import { noteServerTime } from '../device/clock';
import { overpassAt, type OverpassSource } from './request';
import { rateLimited } from './rate-limit';

/** The app's server, behind its gate. */
export const overpass: OverpassSource = rateLimited((...search) =>
  overpassAt(demo?.overpassUrl ?? OVERPASS_URL, { onServerTime: noteServerTime })(...search),
);
