import { baseLabels } from './base-labels';
import { baseLayers } from './base-layers';
import type { Layer, Look } from './layer';
import { lineLayers } from './line-layers';
import { markerLayers } from './marker-layers';
import { trailLabels } from './trail-labels';

/**
 * The whole map, bottom first, in the part of the style spec that both renderers know.
 * All that is draped on the terrain comes before all that stands on it, so it is draped in one pass.
 */
export const layersFor = (look: Look): Layer[] =>
  [baseLayers, lineLayers, baseLabels, trailLabels, markerLayers].flatMap((layers) => layers(look));
