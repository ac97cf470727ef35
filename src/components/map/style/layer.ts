import type { ExpressionSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { Units } from '@/domain/quantities/units';
import type { Scheme } from '@/theme/tokens';

export type Layer = LayerSpecification;
export type Expression = ExpressionSpecification;

/** All that the style depends on. */
export interface Look {
  scheme: Scheme;
  units: Units;
  fonts: Record<'plain' | 'strong' | 'slanted', string[]>;
}

/** Takes pairs of a zoom and the value there. */
export const byZoom = (...stops: (number | Expression)[]): Expression =>
  ['interpolate', ['linear'], ['zoom'], ...stops] as Expression;

export const isAmong = (field: string, ...values: string[] | number[]): Expression => [
  'match',
  ['get', field],
  values,
  true,
  false,
];

export const isTrue = (field: string): Expression => ['==', ['get', field], true];

export const lettering = (colour: string, halo: string, haloWidth = 1.5) =>
  ({ 'text-color': colour, 'text-halo-color': halo, 'text-halo-width': haloWidth }) as const;
