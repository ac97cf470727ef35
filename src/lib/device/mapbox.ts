import Mapbox from '@rnmapbox/maps';
import { MAPBOX_TOKEN } from '../build-settings';

let prepared: Promise<void> | undefined;

/** Must finish before the first map mounts. With a blank token any call crashes Android. */
export const prepareMapbox = (): Promise<void> =>
  (prepared ??= (async () => {
    await Mapbox.setAccessToken(MAPBOX_TOKEN);
    Mapbox.setTelemetryEnabled(false);
  })());

/** The tile cache tells where the user has looked. */
export async function clearTileCache(): Promise<void> {
  if (!MAPBOX_TOKEN) return;
  await prepareMapbox();
  await Mapbox.clearData();
}
