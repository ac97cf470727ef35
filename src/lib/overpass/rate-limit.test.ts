import { SearchFailure } from './failure';
import { rateLimited, overpassRest } from './rate-limit';

let calls;
const overpass = rateLimited(
  (box, _, signal) =>
    new Promise((answer, fail) => {
      calls.push({ box, answer, fail: (reason) => fail(new SearchFailure(reason)) });
      signal.addEventListener('abort', () => fail(new Error('aborted')));
    }),
);
const ask = (box, cancel = new AbortController()) =>
  overpass(box, 'wide', cancel.signal).catch((error) => error.reason ?? 'cancelled');
const sentAfter = async (ms) => {
  await jest.advanceTimersByTimeAsync(ms);
  return calls.map(({ box }) => box);
};
const secondsLeft = () => overpassRest.getState().seconds;

beforeEach(() => {
  jest.useFakeTimers();
  calls = [];
});
afterEach(async () => {
  await jest.runAllTimersAsync();
  jest.useRealTimers();
});

test('calls go out one at a time, in order', async () => {
  const asked = [ask('a'), ask('b')];
  expect(await sentAfter(5000)).toEqual(['a']);
  calls[0].fail('unreachable');
  expect(await sentAfter(0)).toEqual(['a', 'b']);
  calls[1].answer('reply');
  expect(await Promise.all(asked)).toEqual(['unreachable', 'reply']);
});

test.each(['rateLimited', 'busy', 'slow', 'timedOut'])(
  'after %s nothing is sent for 30 s',
  async (reason) => {
    const first = ask('a');
    await sentAfter(0);
    calls[0].fail(reason);
    expect([await first, secondsLeft()]).toEqual([reason, 30]);
    const second = ask('b');
    expect([await sentAfter(29_500), secondsLeft()]).toEqual([['a'], 1]);
    expect([await sentAfter(500), secondsLeft()]).toEqual([['a', 'b'], 0]);
    calls[1].answer('reply');
    await second;
  },
);

test('a call that is cancelled in the queue fails at once, sends nothing and lets none overtake', async () => {
  const cancel = new AbortController();
  const asked = [ask('a'), ask('b', cancel), ask('c')];
  cancel.abort();
  expect([await asked[1], await sentAfter(0)]).toEqual(['cancelled', ['a']]);
  calls[0].answer('reply');
  expect(await sentAfter(0)).toEqual(['a', 'c']);
  calls[1].answer('reply');
});

test.each([
  ['time in the background counts', 60_000, 1000],
  ['a clock set back a day does not keep it up', -86_400_000, 31_000],
])('a rest goes by the clock: %s', async (_, jump, wait) => {
  void ask('a');
  await sentAfter(0);
  calls[0].fail('busy');
  await sentAfter(0);
  jest.setSystemTime(Date.now() + jump);
  await sentAfter(wait);
  expect(secondsLeft()).toBe(0);
});
