import { createStore } from 'zustand/vanilla';
import { createQueue } from '../sqlite/connection';
import { SearchFailure, type FailureReason } from './failure';
import type { OverpassSource } from './request';
import { untilAborted } from './until-aborted';

const REST_MS = 30_000;
// The server keeps the slot of a query that was given up, so a prompt retry would wait behind it.
const REST_AFTER = new Set<FailureReason>(['rateLimited', 'busy', 'slow', 'timedOut']);

/** How long the server is still to be left alone. */
export const overpassRest = createStore<{ seconds: number }>(() => ({ seconds: 0 }));

const isResting = (): boolean => overpassRest.getState().seconds > 0;

/** Counts down by the clock, since timers stop while the app is in the background. */
function restUntil(end: number): void {
  // A clock that is set back does not lengthen the rest.
  const left = Math.min(REST_MS, end - Date.now());
  const soonerEnd = Date.now() + left;
  if (left > 0) setTimeout(() => isResting() && restUntil(soonerEnd), Math.min(left, 1000));
  overpassRest.setState({ seconds: Math.max(0, Math.ceil(left / 1000)) });
}

const rested = (): Promise<void> =>
  new Promise((resume) => {
    if (!isResting()) return resume();
    const stop = overpassRest.subscribe(() => {
      if (isResting()) return;
      stop();
      resume();
    });
  });

function restAfter(error: unknown): never {
  if (error instanceof SearchFailure && REST_AFTER.has(error.reason))
    restUntil(Date.now() + REST_MS);
  throw error;
}

const enqueue = createQueue();

/**
 * The app's one gate to Overpass: calls go out one at a time, in order, and never during a rest.
 * A call that is cancelled while it waits fails at once and sends nothing.
 */
export const rateLimited =
  (overpass: OverpassSource): OverpassSource =>
  (box, kind, signal) => {
    const send = (): Promise<string> =>
      untilAborted(rested(), signal).then(() => overpass(box, kind, signal).catch(restAfter));
    return untilAborted(enqueue(send), signal);
  };
