import Mapbox from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import { memo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { NO_FEATURES, type MapSources } from '@/domain/map/features';
import { BASE_MAP_URL, TERRAIN_URL, TOP_ZOOM } from '@/domain/offline/mapbox-sources';
import { useScheme } from '@/hooks/use-palette';
import { useUnits } from '@/hooks/use-units';
import { groundColours } from '@/theme/ground';
import { palettes } from '@/theme/tokens';
import type { Layer, Look } from './layer';
import { layersFor } from './layers';
import { markerImages } from './marker-images';
import { OVERLAY_SOURCES, SOURCE_OPTIONS } from './overlays';

/** A map's children appear only once its style's own sources have loaded, so this has none. */
export const STYLE_JSON = JSON.stringify({
  version: 8,
  glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
  sources: {},
  layers: [
    { id: 'paper', type: 'background', paint: { 'background-color': palettes.light.ground } },
  ],
});

/** Mapbox serves the glyphs. These are stacks of its Outdoors style, which an offline pack holds. */
const FONTS: Look['fonts'] = {
  plain: ['DIN Pro Medium', 'Arial Unicode MS Regular'],
  strong: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
  slanted: ['DIN Pro Italic', 'Arial Unicode MS Regular'],
};

const COMPONENTS: Record<string, unknown> = {
  background: Mapbox.BackgroundLayer,
  hillshade: Mapbox.HillshadeLayer,
  fill: Mapbox.FillLayer,
  line: Mapbox.LineLayer,
  circle: Mapbox.CircleLayer,
  symbol: Mapbox.SymbolLayer,
};

const camelCase = (name: string): string =>
  name.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());

/** A style-spec layer as the library's component, which takes paint and layout as one camelCase object. */
function toElement(layer: Layer): ReactElement {
  const Component = COMPONENTS[layer.type] as ComponentType<Record<string, unknown>>;
  const properties = Object.entries({ ...layer.layout, ...layer.paint });
  return (
    <Component
      key={layer.id}
      id={layer.id}
      {...(layer.type !== 'background' && {
        sourceID: layer.source,
        sourceLayerID: layer['source-layer'],
        filter: layer.filter,
      })}
      minZoomLevel={layer.minzoom}
      style={Object.fromEntries(properties.map(([name, value]) => [camelCase(name), value]))}
    />
  );
}

/** Memoised, since a ShapeSource serialises its shape whenever it renders. */
const Overlay = memo(function Overlay(props: { id: string; shape: FeatureCollection }) {
  return <Mapbox.ShapeSource {...props} {...SOURCE_OPTIONS[props.id]} />;
});

const TRUE_HEIGHT = { exaggeration: 1 };

const Drawing = memo(function Drawing() {
  const scheme = useScheme();
  const units = useUnits();
  const { sky, haze } = groundColours[scheme];
  return (
    <>
      <Mapbox.Images images={markerImages} />
      <Mapbox.VectorSource id="base" url={BASE_MAP_URL} maxZoomLevel={TOP_ZOOM} />
      <Mapbox.RasterDemSource id="shading" url={TERRAIN_URL} tileSize={514} maxZoomLevel={TOP_ZOOM}>
        <Mapbox.Terrain style={TRUE_HEIGHT} />
      </Mapbox.RasterDemSource>
      <Mapbox.Atmosphere
        style={{
          color: haze,
          highColor: sky,
          spaceColor: sky,
          horizonBlend: 0.08,
          range: [1, 12],
          starIntensity: 0,
        }}
      />
      {layersFor({ scheme, units, fonts: FONTS }).map(toElement)}
    </>
  );
});

/** All that a phone's map draws. Sources come first, since a layer needs its source to be there. */
export function MapLayers({ sources }: { sources: MapSources }): ReactNode {
  return (
    <>
      {Object.entries(OVERLAY_SOURCES).map(([id, data]) => (
        <Overlay key={id} id={id} shape={sources[data] ?? NO_FEATURES} />
      ))}
      <Drawing />
    </>
  );
}
