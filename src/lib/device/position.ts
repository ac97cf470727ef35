import * as Location from 'expo-location';
import type { Fix } from '@/domain/map/fix';

export type LocationAccess = `${Location.PermissionStatus}`;

const accessOf = ({ status }: Location.LocationPermissionResponse): LocationAccess => status;

export const locationAccess = async (): Promise<LocationAccess> =>
  accessOf(await Location.getForegroundPermissionsAsync());

export const askForLocation = async (): Promise<LocationAccess> =>
  accessOf(await Location.requestForegroundPermissionsAsync());

export const isLocationSwitchedOn = Location.hasServicesEnabledAsync;

/** Reports the last known fix and then each new one. Resolves to a function that stops it. */
export async function watchFixes(report: (fix: Fix) => void): Promise<() => void> {
  const take = (found: Location.LocationObject | null): void => {
    if (!found) return;
    const { latitude, longitude, accuracy, altitude, altitudeAccuracy } = found.coords;
    report({
      lat: latitude,
      lon: longitude,
      at: found.timestamp,
      accuracyM: accuracy,
      // With no altitude, both systems give 0 and an accuracy that is not positive.
      altitudeM: (altitudeAccuracy ?? 0) > 0 ? altitude : null,
    });
  };
  take(await Location.getLastKnownPositionAsync().catch(() => null));
  const watch = await Location.watchPositionAsync(
    // Lower accuracies lean on mobile masts, and a mountain has none.
    {
      accuracy: Location.Accuracy.High,
      timeInterval: 5000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    },
    take,
  );
  return () => watch.remove();
}
