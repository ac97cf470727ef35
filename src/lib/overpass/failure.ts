import { OUT_OF_SPACE, Problem } from '../problems';

const CAUSES = {
  offline: 'You have no connection.',
  unreachable: 'The map server could not be reached. Check your signal.',
  slow: 'No full answer came in 20 seconds. Find better signal or zoom in.',
  timedOut: 'The map server ran out of time for this search. Zoom in.',
  cutShort: 'The answer broke off part way. Check your signal.',
  busy: 'The map server is busy. Wait a moment or zoom in.',
  tooMuch: 'There is too much here to load at once. Zoom in.',
  rateLimited: 'The map server asked for a short rest.',
  refused: 'The map server refused the search.',
  notOverpass: 'The answer was not map data. This network may want you to sign in.',
  removesMost:
    'The answer lacks most of what is saved here, so nothing was changed. The map server may not hold this region.',
  olderData: 'The map server’s data is older than what is saved here, so nothing was changed.',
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

  /** Whether asking for less may work, as the wide search does in place of a close one. */
  get isTooHeavy(): boolean {
    return this.reason === 'tooMuch' || this.reason === 'slow' || this.reason === 'timedOut';
  }
}
