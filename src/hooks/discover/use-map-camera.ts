import { useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import {
  OPENING_PITCH,
  OPENING_ZOOM,
  type Camera,
  type MapPlace,
  type Size,
} from '@/domain/map/camera';
import { distanceM, wrapLon } from '@/domain/geo/geo';
import { readMapLink, type LinkParams } from '@/domain/map/link';
import { demo } from '@/lib/demo/demo';
import { ask } from '@/lib/device/ask';
import { changeSettings, useSettings } from '@/store/settings';
import { moveCamera, select, settleView, takeMap, useViewport } from '@/store/viewport';

const BERNESE_ALPS: MapPlace = { lat: 46.56, lon: 7.96, zoom: OPENING_ZOOM };
const DEMO_REACH_M = 100_000;

function lastOrFirstPlace(): MapPlace {
  const last = useSettings.getState().lastMapCenter;
  if (!demo) return last ?? BERNESE_ALPS;
  // The last place may belong to other data that the demo once served.
  return last && distanceM(last, demo.opening) < DEMO_REACH_M ? last : demo.opening;
}

/** Opens the map at a link or the last place, and turns each rest of the camera into the view. */
export function useMapCamera(size: Size | null): {
  opening: Camera;
  onCameraRest: (camera: Camera) => void;
} {
  const { lat, lon, zoom } = useLocalSearchParams<LinkParams>();
  const link = useMemo(() => readMapLink({ lat, lon, zoom }), [lat, lon, zoom]);
  // After "Delete all data" the old link is still in the route, and must not bring its place back.
  const [spentLink] = useState(() => (useViewport.getState().visit > 0 ? link : null));
  const [opening] = useState<Camera>(() => ({
    ...(link !== spentLink && link && 'place' in link ? link.place : lastOrFirstPlace()),
    bearing: 0,
    pitch: OPENING_PITCH,
  }));
  const [camera, setCamera] = useState(opening);

  const openingLink = useRef(link);
  useEffect(() => {
    if (link === null || link === spentLink) return;
    if ('error' in link) return void ask({ title: 'That link has no place', message: link.error });
    select(null);
    takeMap();
    if (link !== openingLink.current) moveCamera({ ...link.place, lift: 0 });
  }, [link, spentLink]);

  useEffect(() => {
    if (size) settleView({ ...camera, ...size });
  }, [camera, size]);

  useEffect(() => {
    const { isPlaceChosen, move } = useViewport.getState();
    if (!isPlaceChosen && !move) return;
    changeSettings({ lastMapCenter: { lat: camera.lat, lon: camera.lon, zoom: camera.zoom } });
  }, [camera]);

  const onCameraRest = useCallback(
    (rest: Camera) => setCamera({ ...rest, lon: wrapLon(rest.lon) }),
    [],
  );
  return { opening, onCameraRest };
}
