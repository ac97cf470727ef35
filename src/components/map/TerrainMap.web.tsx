import type { GeoJSONSource, Map as MapLibre } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { NO_FEATURES } from '@/domain/map/features';
import { useScheme } from '@/hooks/use-palette';
import { useUnits } from '@/hooks/use-units';
import { webTiles } from '@/lib/web-tiles';
import type { Scheme } from '@/theme/tokens';
import { Credits } from './Credits';
import { cameraOf, createMap, fly } from './maplibre-map';
import { showUnits } from './style/maplibre-style';
import { OVERLAY_SOURCES } from './style/overlays';
import { NoMap } from './NoMap';
import { ScaleBar, type ShowScale } from './ScaleBar';
import { type TerrainMapProps } from './types';

interface MapLibreMapProps extends TerrainMapProps {
  scheme: Scheme;
  /** The last move that was made, by this map or the one before it. */
  flownRef: RefObject<TerrainMapProps['command']>;
}

function MapLibreMap(props: MapLibreMapProps): ReactNode {
  const { sources, command, scheme, flownRef, covered } = props;
  const container = useRef<HTMLDivElement>(null);
  const showScale = useRef<ShowScale>(null);
  const [map, setMap] = useState<MapLibre | 'failed' | null>(null);
  const currentProps = useRef(props);
  useEffect(() => {
    currentProps.current = props;
  });

  useEffect(() => {
    let isCurrent = true;
    let made: MapLibre | undefined;
    const make = async (): Promise<MapLibre> => {
      const { map: created, ready } = createMap(
        container.current!,
        scheme,
        () => currentProps.current,
      );
      made = created;
      created.on('move', () => showScale.current?.(cameraOf(created)));
      await ready;
      // A canvas has no elements to inspect, so browser tests ask the map itself.
      if (isCurrent) Object.assign(container.current!, { map: created });
      return created;
    };
    void make()
      .catch(() => 'failed' as const)
      .then((result) => isCurrent && setMap(result));
    return () => {
      isCurrent = false;

      made?.remove();
    };
  }, [scheme]);

  const sent = useRef(new WeakMap<GeoJSONSource, unknown>());
  useEffect(() => {
    if (!map || map === 'failed') return;
    for (const [id, data] of Object.entries(OVERLAY_SOURCES)) {
      const source = map.getSource<GeoJSONSource>(id);
      const shape = sources[data] ?? NO_FEATURES;
      if (!source || (sent.current.get(source) ?? NO_FEATURES) === shape) continue;
      sent.current.set(source, shape);
      source.setData(shape);
    }
  }, [map, sources]);

  const units = useUnits();
  useEffect(() => {
    if (map && map !== 'failed') showUnits(map, units);
  }, [map, units]);

  useEffect(() => {
    if (!map || map === 'failed' || !command || command === flownRef.current) return;
    flownRef.current = command;
    fly(map, command);
  }, [map, command, flownRef]);

  if (map === 'failed')
    return <NoMap covered={covered} reason="This browser has WebGL turned off." />;
  return (
    <View className="flex-1">
      <div ref={container} data-testid="map" style={{ position: 'absolute', inset: 0 }} />
      <Credits covered={covered} also={webTiles?.credit}>
        {!props.isStill && <ScaleBar ref={showScale} opening={props.opening} />}
      </Credits>
    </View>
  );
}

/** A change of theme makes a new map, where the last one came to rest. */
export function TerrainMap(props: TerrainMapProps): ReactNode {
  const scheme = useScheme();
  const [camera, setCamera] = useState(props.opening);
  const flownRef = useRef<TerrainMapProps['command']>(null);
  return (
    <MapLibreMap
      {...props}
      key={scheme}
      scheme={scheme}
      flownRef={flownRef}
      opening={camera}
      onCameraRest={(rest) => {
        setCamera(rest);
        props.onCameraRest?.(rest);
      }}
    />
  );
}
