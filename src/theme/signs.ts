import { groundColours } from './ground';
import { markerShapes, placeShapes } from './marker-shapes';
import { palettes, type Scheme } from './tokens';

export type SignName =
  keyof typeof markerShapes | keyof typeof placeShapes | 'heading' | 'plate' | 'blank';

export interface Sign {
  /** Its side, in points. */
  size: number;
  svg: string;
}

const sign = (size: number, body: string): Sign => ({
  size,
  svg: `<svg viewBox="0 0 24 24"><g stroke-linejoin="round" stroke-linecap="round">${body}</g></svg>`,
});

const pen = (path: string, colour: string, width = 2): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

/** The map's pictures. The key draws them as they are, and `npm run artwork` makes the map's images of them. */
export function signsFor(scheme: Scheme): Record<SignName, Sign> {
  const colours = palettes[scheme];
  const { card, edge, ink, muted, onAction, position } = colours;
  const badge = (fill: string, border: string, radius: number): string =>
    `<rect x="1.5" y="1.5" width="21" height="21" rx="${radius}" fill="${fill}" stroke="${border}"/>`;
  const signs: Record<string, Sign> = {
    // It fades with distance, since a phone's compass is never exact.
    heading: sign(
      96,
      `<defs><radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="12" cy="12" r="12">
        <stop offset="0.2" stop-color="${position}" stop-opacity="0.85"/>
        <stop offset="1" stop-color="${position}" stop-opacity="0"/>
      </radialGradient></defs><path d="M12 12L6 1.6A12 12 0 0 1 18 1.6Z" fill="url(#fade)"/>`,
    ),
    plate: sign(24, badge(ink, card, 2.5)),
    blank: sign(3, ''),
  };
  for (const [state, { outline, fill, tick }] of Object.entries(markerShapes)) {
    const shape = `${pen(outline, card, 3)}<path d="${outline}" fill="${colours[fill]}"/>`;
    signs[state] = sign(24, shape + (tick ? pen(tick, onAction) : ''));
  }
  for (const [kind, path] of Object.entries(placeShapes)) {
    const colour = kind === 'spring' || kind === 'water' ? groundColours[scheme].waterName : muted;
    signs[kind] = sign(18, badge(card, edge, 5.5) + pen(path, colour));
  }
  return signs;
}
