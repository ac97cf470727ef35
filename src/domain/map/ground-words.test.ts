import { coverageOf } from '../geo/coverage';
import { holdsRange } from '../geo/grid';
import { searchBox } from './camera';
import { describeGround, rangeInSight, wouldFetch } from './ground-words';

const DAY = 86_400_000;
const NOW = new Date(2026, 5, 15, 12).getTime();
const box = { bottom: 100, left: 100, top: 110, right: 110 };
const area = (kind, more = {}) => ({ ...box, kind, searchedAt: NOW, hasObstacles: true, ...more });

test.each([
  [[], {}, /^Nothing saved here yet/, true],
  [
    [area('close', { top: 101 })],
    {},
    /^Only partly searched · Search to fill in the dimmed part$/,
    true,
  ],
  [
    [area('wide')],
    { kind: 'wide' },
    /^Peaks and named trails saved · Searched today · zoom in/,
    false,
  ],
  [[area('wide')], {}, /^Peaks and named trails saved · Searched today · search for every/, true],
  [[area('wide'), area('close', { top: 105 })], {}, /^Peaks and named trails saved/, true],
  [[area('close')], {}, /^Peaks and paths saved · Searched today · map needs signal$/, false],
  [[area('close')], { readyOffline: 'whole' }, /^Ready offline · Searched today$/, false],
  [[area('close')], { readyOffline: 'part' }, /map partly saved$/, false],
  [[area('close')], { lacksFarEdges: true }, /saved · Not the far edges/, false],
  [[area('close')], { readyOffline: 'whole', isEmpty: true }, /^No peaks or paths found/, false],
  [[], { readyOffline: 'whole' }, /^Nothing saved/, true],
  [[area('close', { searchedAt: NOW - 31 * DAY })], {}, /31 days ago · may be out of date/, true],
])('%#: the first line says what is saved, and no more', (areas, more, words, isWorthAPress) => {
  const ground = {
    searched: coverageOf(box, areas, NOW, 'wide'),
    closelySearched: coverageOf(box, areas, NOW, 'close'),
    kind: 'close',
    ...more,
  };
  const { headline, details } = describeGround(ground, NOW);
  expect([headline, ...details].join(' · ')).toMatch(words);
  expect(wouldFetch(ground)).toBe(isWorthAPress);
});

test('what the search pill hides does not count, and what is in sight does', () => {
  const view = { lat: 42.59, lon: 1.47, zoom: 12, pitch: 45, bearing: 0, width: 390, height: 784 };
  const saved = searchBox(view);
  expect(holdsRange(saved, searchBox({ ...view, lat: 42.599 }))).toBe(false);
  expect(holdsRange(saved, rangeInSight({ ...view, lat: 42.599 }))).toBe(true);
  expect(holdsRange(saved, rangeInSight({ ...view, lat: 42.62 }))).toBe(false);
});
