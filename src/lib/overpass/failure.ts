import { OUT_OF_SPACE, Problem } from '../problems';

const CAUSES = {
  offline: 'You have no connection.',
  unreachable: 'The map server could not be reached. Check your signal.',
  slow: 'No full answer came in 20 seconds. Find better signal or zoom in.',
  cutShort: 'The answer broke off part way. Check your signal.',
  busy: 'The map server is busy. Wait a moment or zoom in.',
  tooMuch: 'There is too much here to load at once. Zoom in.',
  rateLimited: 'The map server asked for a short rest.',
  refused: 'The map server refused the search.',
  notOverpass: 'The answer was not map data. This network may want you to sign in.',
  outOfSpace: OUT_OF_SPACE,
  notSaved: 'The results could not be saved on this phone.',
};

export type FailureReason = keyof typeof CAUSES;

export class SearchFailure extends Problem {
  readonly reason: FailureReason;

  constructor(reason: FailureReason) {
    super(CAUSES[reason]);
    this.reason = reason;
  }
}
