import { OVERPASS_URL } from '../build-settings';
import { demo } from '../demo/demo';
import { overpassAt, type OverpassSource } from './request';
import { inTurn } from './turns';

/** The app's server, behind its gate. */
export const overpass: OverpassSource = inTurn((...search) =>
  overpassAt(demo?.overpassUrl ?? OVERPASS_URL)(...search),
);
