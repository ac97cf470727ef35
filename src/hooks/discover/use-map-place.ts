import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { distanceM } from '@/domain/geo/geo';
import type { Screen } from '@/domain/map/aim';
import type { Destination, MapPlace } from '@/domain/map/camera';
import { readMapLink, type LinkParams } from '@/domain/map/link';
import type { MapSession } from '@/domain/map/session';
import { demo } from '@/lib/demo/demo';
import { ask } from '@/lib/device/ask';
import { dispatch, FIRST_PLACE, useMapSession } from '@/store/map-session';
import { changeSettings, useSettings } from '@/store/settings';

const DEMO_REACH_M = 100_000;
const NO_LINK: LinkParams = { lat: undefined, lon: undefined, zoom: undefined };

function lastOrFirstPlace(): Destination {
  const last = useSettings.getState().lastMapCenter;
  // The last place may belong to other data that the demo once served.
  return last && !(demo && distanceM(last, FIRST_PLACE) > DEMO_REACH_M) ? last : FIRST_PLACE;
}

const placeOf = ({ view: { lat, lon, zoom }, steering }: MapSession): MapPlace | null =>
  steering === 'nobody' ? null : { lat, lon, zoom };

function rememberPlace(session: MapSession, before: MapSession): void {
  const place = placeOf(session);
  if (place && !shallow(place, placeOf(before))) changeSettings({ lastMapCenter: place });
}

/** Opens the map at a link or the last place, and remembers where it is. True once it is placed. */
export function useMapPlace(screen: Screen | null): boolean {
  // Outside React, or each step of a walk would render the whole tab.
  useEffect(() => useMapSession.subscribe(rememberPlace), []);
  useEffect(() => {
    if (screen) dispatch({ type: 'measured', screen, lastPlace: lastOrFirstPlace() });
  }, [screen]);

  const { lat, lon, zoom } = useLocalSearchParams<LinkParams>();
  const navigation = useNavigation<{ setParams: (params: LinkParams) => void }>();
  const isMeasured = screen !== null;
  useEffect(() => {
    const link = isMeasured && readMapLink({ lat, lon, zoom });
    if (!link) return;
    // Left in the route, the same link would be no change the next time that it is opened.
    navigation.setParams(NO_LINK);
    if ('error' in link) void ask({ title: 'That link has no place', message: link.error });
    else dispatch({ type: 'went', to: link.place });
  }, [isMeasured, lat, lon, zoom, navigation]);

  const [isPlaced, setIsPlaced] = useState(false);
  const hasScreen = useMapSession((session) => session.screen === screen);
  if (hasScreen && !isPlaced) setIsPlaced(true);
  return isPlaced;
}
