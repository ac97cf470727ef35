import { difficultyColours } from '@/theme/difficulty';
import { trailLines } from '@/theme/trail-lines';
import { difficultyOf } from './difficulty';
import { lineOf, markOf } from './trail-line';
import { CAUTION, WAY_WORDS } from './traits';

test.each([
  ['path', 0, null, 'T1', 'none'],
  ['path', 2, 'ford', 'T2', 'none'],
  ['path', 3, 'faint', 'T3', 'faint'],
  ['path', 4, null, 'alpine', 'none'],
  ['path', null, 'informal', 'unknown', 'faint'],
  ['path', 1, 'glacier', 'alpine', 'warning'],
  ['path', 1, 'aided', 'T1', 'warning'],
  ['path', 5, 'closed', 'closed', 'none'],
  ['track', null, null, 'track', 'none'],
  ['track', 1, 'permit', 'track', 'warning'],
  ['track', 3, null, 'T3', 'none'],
  ['track', null, 'bikeRun', 'bikeRun', 'none'],
])(
  'a %s of grade %s with the caution %s is drawn as %s, marked %s',
  (kind, grade, name, ...look) => {
    const traits = { kind, grade, flags: CAUTION[name] ?? 0 };
    expect([lineOf(traits), markOf(traits)]).toEqual(look);
  },
);

test('every caution but a ford, and a gap that no way has, changes how an easy path looks', () => {
  const unseen = Object.entries(CAUTION).filter(
    ([, flags]) =>
      lineOf({ kind: 'path', grade: 1, flags }) === 'T1' && markOf({ flags }) === 'none',
  );
  expect(unseen.map(([name]) => name)).toEqual(['ford', 'gap']);
});

test.each(['light', 'dark'])('a way open to walkers has its difficulty’s %s colour', (scheme) => {
  const { closed, bikeRun, ...open } = CAUTION;
  for (const kind of Object.keys(WAY_WORDS))
    for (const grade of [null, 0, 1, 2, 3, 4, 5, 6])
      for (const flags of [0, ...Object.values(open)]) {
        const traits = { kind, grade, flags };
        expect(trailLines[scheme][lineOf(traits)].colour).toBe(
          difficultyColours[scheme][difficultyOf(traits)],
        );
      }
});
