import Mapbox from '@rnmapbox/maps';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { MAX_PITCH, MAX_ZOOM, type Camera } from '@/domain/map/camera';
import { MAPBOX_TOKEN } from '@/lib/build-settings';
import { prepareMapbox } from '@/lib/device/mapbox';
import { explain } from '@/lib/problems';
import { Credits } from './Credits';
import { lookAround } from './look-around';
import { MapLayers, STYLE_JSON } from './style/mapbox-layers';
import { NoMap } from './NoMap';
import { CORNER_CREDITS, MOVE_MS, type TerrainMapProps } from './types';
import { useMapboxEvents } from './use-mapbox-events';

const toStop = ({ lat, lon, zoom, bearing, pitch, lift }: Partial<Camera>): Mapbox.CameraStop => ({
  centerCoordinate: lat === undefined || lon === undefined ? undefined : [lon, lat],
  zoomLevel: zoom,
  heading: bearing,
  padding:
    lift === undefined
      ? undefined
      : { paddingTop: 0, paddingLeft: 0, paddingRight: 0, paddingBottom: 2 * lift },
  pitch,
});

function MapboxMap(props: TerrainMapProps): ReactNode {
  const { sources, move, isStill = false, credits = CORNER_CREDITS, onTap } = props;
  const [opening] = useState(() => toStop(props.opening));
  const map = useRef<Mapbox.MapView>(null);
  // The library mounts the camera only after its first layout, so a move may have to wait for it.
  const [camera, setCamera] = useState<Mapbox.Camera | null>(null);
  const sentMove = useRef<typeof move>(null);
  useEffect(() => {
    if (!camera || !move || move === sentMove.current) return;
    sentMove.current = move;
    camera.setCamera({ ...toStop(move), animationMode: 'easeTo', animationDuration: MOVE_MS });
  }, [camera, move]);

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
    onTap(await lookAround({ within, onScreen }, [x, y], { lat: lat!, lon: lon! }));
  };

  // iOS measures ornaments from the safe area, Android from the view's edge.
  const top = credits.offset + (Platform.OS === 'ios' ? 0 : credits.safeTop);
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
        logoPosition={{ top, left: 16 }}
        attributionPosition={{ top, left: 104 }}
        // A surface view is not clipped by rounded corners or a scroll view.
        surfaceView={!isStill}
        scrollEnabled={!isStill}
        zoomEnabled={!isStill}
        rotateEnabled={!isStill}
        pitchEnabled={!isStill}
        onPress={onPress}
        {...useMapboxEvents(props)}
      >
        <Mapbox.Camera ref={setCamera} defaultSettings={opening} maxZoomLevel={MAX_ZOOM} />
        <MapLayers sources={sources} />
      </Mapbox.MapView>
      <Credits top={credits.safeTop + credits.offset} />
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
        {...props}
        reason="Set EXPO_PUBLIC_MAPBOX_TOKEN to a public Mapbox token and build the app again."
      />
    );
  }
  if (error) return <NoMap {...props} reason={explain(error)} />;
  return isSuccess ? <MapboxMap {...props} /> : <View className="flex-1" />;
}
