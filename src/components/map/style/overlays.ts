import type { MapSources } from '@/domain/map/features';

/**
 * Each GeoJSON source of the style, and the data that it takes. A source waits for its glyphs,
 * which need the network, so labels have sources of their own and markers never wait.
 */
export const OVERLAY_SOURCES: Record<string, keyof MapSources> = {
  veil: 'veil',
  outline: 'outline',
  trails: 'trails',
  'trail-labels': 'trailLabels',
  'chosen-trail': 'chosenTrail',
  'way-up': 'wayUp',
  route: 'route',
  places: 'places',
  'place-labels': 'places',
  'chosen-place': 'chosenPlace',
  'chosen-place-label': 'chosenPlace',
  peaks: 'peaks',
  labels: 'peaks',
  'chosen-peak': 'chosenPeak',
  'chosen-label': 'chosenPeak',
  accuracy: 'accuracy',
  position: 'position',
};

/** Lettering cannot follow a path's every bend, so its line may stray by so many points. */
export const SOURCE_OPTIONS: Record<string, { tolerance: number }> = {
  'trail-labels': { tolerance: 5 },
};

/** The layers that a tap is looked up in. */
export const TAPPABLE = {
  markers: [
    'peak-markers',
    'saved-markers',
    'chosen-marker',
    'place-markers',
    'hut-markers',
    'chosen-place-ring',
    'chosen-place-dot',
    'position',
    'old-position',
  ],
  labels: [
    'peak-labels',
    'chosen-label',
    'place-labels',
    'hut-labels',
    'village-labels',
    'chosen-place-label',
  ],
  dots: ['peak-dots'],
};
