import { Linking, Platform } from 'react-native';
import type { LatLon } from '@/domain/geo/geo';
import { Problem } from '../problems';

/** Hands a destination to the phone's own maps app. */
export async function openInMapsApp({ lat, lon }: LatLon): Promise<void> {
  const place = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  const url = Platform.OS === 'ios' ? `maps://?daddr=${place}&dirflg=d` : `geo:${place}?q=${place}`;
  await Linking.openURL(url).catch(() => {
    throw new Problem('No app on this phone shows maps. Copy the start’s coordinates instead.');
  });
}
