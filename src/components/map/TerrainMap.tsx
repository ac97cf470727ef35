import Mapbox from '@rnmapbox/maps';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_PITCH, MAX_ZOOM, type Camera } from '@/domain/map/camera';
import { MAPBOX_TOKEN } from '@/lib/build-settings';
import { prepareMapbox } from '@/lib/device/mapbox';
import { explain } from '@/lib/problems';
import { Credits, CREDITS_MARGIN } from './Credits';
import { hitTest } from './hit-test';
import { MapLayers, STYLE_JSON } from './style/mapbox-layers';
import { NoMap } from './NoMap';
import { ScaleBar, type ShowScale } from './ScaleBar';
import { MOVE_MS, type TerrainMapProps } from './types';
import { useMapboxEvents } from './use-mapbox-events';

// Mapbox's logo and its button, which its terms keep on screen.
const LOGO_ROOM = 136;

const toStop = ({ lat, lon, zoom, bearing, pitch, lift = 0 }: Camera): Mapbox.CameraStop => ({
  centerCoordinate: [lon, lat],
  zoomLevel: zoom,
  heading: bearing,
  padding: { paddingTop: 0, paddingLeft: 0, paddingRight: 0, paddingBottom: 2 * lift },
  pitch,
});

function MapboxMap(props: TerrainMapProps): ReactNode {
  const { sources, command, isStill = false, covered = 0, onTap } = props;
  const [opening] = useState(() => toStop(props.opening));
  const map = useRef<Mapbox.MapView>(null);
  const showScale = useRef<ShowScale>(null);
  // The library mounts the camera only after its first layout, so a move may have to wait for it.
  const [camera, setCamera] = useState<Mapbox.Camera | null>(null);
  const sent = useRef<typeof command>(null);
  useEffect(() => {
    if (!camera || !command || command === sent.current) return;
    sent.current = command;
    camera.setCamera({ ...toStop(command), animationMode: 'easeTo', animationDuration: MOVE_MS });
  }, [camera, command]);

  const onPress: ComponentProps<typeof Mapbox.MapView>['onPress'] = async (press) => {
    const view = map.current;
    if (!view || !onTap) return;
    const { screenPointX: x, screenPointY: y } = press.properties;
    const [lon, lat] = press.geometry.coordinates;
    // A source's own hit box is in pixels on Android; these two calls are in points on both systems.
    const within = async (reach: number, layers: string[]): Promise<GeoJSON.Feature[]> =>
      (
        await view.queryRenderedFeaturesInRect(
          [y - reach, x - reach, y + reach, x + reach],
          [],
          layers,
        )
      )?.features ?? [];
    const onScreen = view.getPointInView.bind(view);
    onTap(await hitTest({ within, onScreen }, [x, y], { lat: lat!, lon: lon! }));
  };

  const bottom = covered + CREDITS_MARGIN;
  return (
    <View className="flex-1">
      <Mapbox.MapView
        ref={map}
        testID="map"
        style={{ flex: 1 }}
        styleJSON={STYLE_JSON}
        projection="mercator"
        maxPitch={MAX_PITCH}
        scaleBarEnabled={false}
        logoPosition={{ bottom, left: 8 }}
        attributionPosition={{ bottom, left: 96 }}
        // A surface view is not clipped by rounded corners or a scroll view.
        surfaceView={!isStill}
        scrollEnabled={!isStill}
        zoomEnabled={!isStill}
        rotateEnabled={!isStill}
        pitchEnabled={!isStill}
        onPress={onPress}
        {...useMapboxEvents(props, map, showScale)}
      >
        <Mapbox.Camera ref={setCamera} defaultSettings={opening} maxZoomLevel={MAX_ZOOM} />
        <MapLayers sources={sources} />
      </Mapbox.MapView>
      <Credits covered={covered} left={LOGO_ROOM}>
        {!isStill && <ScaleBar ref={showScale} opening={props.opening} />}
      </Credits>
    </View>
  );
}

export function TerrainMap(props: TerrainMapProps): ReactNode {
  const { isSuccess, error } = useQuery({
    queryKey: ['start-up', 'mapbox'],
    queryFn: () => prepareMapbox().then(() => true),
    enabled: MAPBOX_TOKEN !== '',
  });
  if (MAPBOX_TOKEN === '') {
    return (
      <NoMap
        covered={props.covered}
        reason="Set EXPO_PUBLIC_MAPBOX_TOKEN to a public Mapbox token and build the app again."
      />
    );
  }
  if (error) return <NoMap covered={props.covered} reason={explain(error)} />;
  return isSuccess ? <MapboxMap {...props} /> : <View className="flex-1" />;
}
