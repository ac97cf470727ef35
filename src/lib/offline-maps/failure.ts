import { isOutOfSpace, messageOf, OUT_OF_SPACE, Problem } from '../problems';

export const CAUSES = {
  offline: 'You have no connection. Resume when you have signal.',
  stalled: 'The map stopped arriving. Check your signal, then resume.',
  incomplete: 'Part of the map did not arrive. Resume to fetch the rest.',
  busy: 'The map server is busy. Resume in a moment.',
  tooHeavy: 'The paths here were too much to load at once. Resume to load them in smaller pieces.',
  packLimit:
    'Mapbox allows 750 tile packs on a phone, and this area would pass that. Delete a saved area in Settings, then resume.',
};

/** Neither Mapbox nor a browser gives a code, so the cause is read from the message. */
export function mapFailure(error: unknown): Problem {
  if (error instanceof Problem) return error;
  const message = messageOf(error);
  if (/maximum allowed|tile count/i.test(message)) return new Problem(CAUSES.packLimit);
  if (isOutOfSpace(error) || /disk.?full/i.test(message)) return new Problem(OUT_OF_SPACE);
  return new Problem(`The map could not be downloaded: ${message}`);
}
