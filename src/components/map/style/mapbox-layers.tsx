import Mapbox from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import { memo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import type { Scheme } from '@/theme/tokens';
import { baseMap, TERRAIN_URL, type TileLayers } from './base-style';
import { MARKER_SCALE, markerImages } from './marker-images';
import { groundLayers, type Layer, type Overlay } from './overlays';

interface LayerProps {
  id: string;
  sourceLayerID?: string;
  filter?: unknown;
  style: Record<string, unknown>;
}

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
  const Component = COMPONENTS[layer.type] as ComponentType<LayerProps>;
  const properties = Object.entries({ ...layer.layout, ...layer.paint });
  return (
    <Component
      key={layer.id}
      id={layer.id}
      sourceLayerID={'source-layer' in layer ? layer['source-layer'] : undefined}
      filter={'filter' in layer ? layer.filter : undefined}
      style={Object.fromEntries(properties.map(([name, value]) => [camelCase(name), value]))}
    />
  );
}

const tiles = ({ id, url, layers }: TileLayers): ReactNode => (
  <Mapbox.VectorSource id={id} url={url}>
    {layers.map(toElement)}
  </Mapbox.VectorSource>
);

const IMAGES = Object.fromEntries(
  Object.entries(markerImages).map(([name, image]) => [name, { image, scale: MARKER_SCALE }]),
);
const TRUE_HEIGHT = { exaggeration: 1 };

export const Ground = memo(function Ground({ scheme }: { scheme: Scheme }) {
  const { background, hillshade } = groundLayers(scheme);
  const { land, streets } = baseMap(scheme);
  return (
    <>
      <Mapbox.Images images={IMAGES} />
      {toElement(background)}
      {tiles(land)}
      <Mapbox.RasterDemSource id="terrain" url={TERRAIN_URL} tileSize={514} maxZoomLevel={14}>
        <Mapbox.Terrain style={TRUE_HEIGHT} />
        {toElement(hillshade)}
      </Mapbox.RasterDemSource>
      {tiles(streets)}
    </>
  );
});

/** Memoised, since a ShapeSource serialises its shape whenever it renders. */
export const OverlaySource = memo(function OverlaySource(props: {
  overlay: Overlay;
  shape: FeatureCollection;
}) {
  return (
    <Mapbox.ShapeSource id={props.overlay.id} shape={props.shape}>
      {props.overlay.layers.map(toElement)}
    </Mapbox.ShapeSource>
  );
});
