import type { SearchFailure } from '../overpass/failure';
import { isOutOfSpace, messageOf, OUT_OF_SPACE, Problem } from '../problems';

export const CAUSES = {
  offline: 'You have no connection. Try again when you have signal.',
  connectionLost: 'The download stopped when the connection was lost.',
  stalled: 'The map stopped arriving. Check your signal, then try again.',
  incomplete: 'Part of the map did not arrive. Try again to fetch the rest.',
  busy: 'The map server is busy. Try again in a moment.',
  tooHeavy: 'The paths here were too much to load at once. The next try takes smaller pieces.',
  stillTooHeavy:
    'Even the smallest pieces were too much to load. Try later, or with better signal.',
  packLimit:
    'Mapbox allows 750 tile packs on a phone, and this area would pass that. Delete a saved area in Settings, then try again.',
  damaged:
    'A saved area is damaged, and the app cannot tell where it lies. Its map and paths are kept until you delete it under “Saved areas”.',
  missed: (count: number, total: number): string =>
    `The peaks and paths ${count < total ? `of ${count} of ${total} pieces ` : ''}were not loaded.`,
};

/** A search's own words would advise zooming in. */
export const pieceFailure = ({ reason, message }: SearchFailure): string =>
  reason === 'busy' || reason === 'slow' ? CAUSES.busy : message;

/** Neither Mapbox nor a browser gives a code, so the cause is read from the message. */
export function mapFailure(error: unknown): Problem {
  if (error instanceof Problem) return error;
  const message = messageOf(error);
  if (/maximum allowed|tile count/i.test(message)) return new Problem(CAUSES.packLimit);
  if (isOutOfSpace(error) || /disk.?full/i.test(message)) return new Problem(OUT_OF_SPACE);
  return new Problem(`The map could not be downloaded: ${message}`);
}
