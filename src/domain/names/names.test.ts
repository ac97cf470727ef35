import { matchRank, nameKeys, nameQuery } from './name-search';
import { cutName } from './names';

const rank = (typed, name) => matchRank(nameKeys([name]), nameQuery(typed));

test.each([
  ['gabarro', 'Punta de Gabarró'],
  ['d’estats', "Pica d'Estats"],
  ['destats', 'Pica d’Estats'],
  ['grosse zinne', 'Große Zinne'],
  ['tabletop', 'Table Top Mountain'],
  ['table top', 'Tabletop Mountain Trail'],
  ['mt marcy', 'Mount Marcy'],
  ['mount hood', 'Mt. Hood'],
  ['mt st helens', 'Mount Saint Helens'],
  ['moench', 'Mönch'],
  ['MONCH', 'Mo\u0308nch'],
  ['galdhopiggen', 'Galdhøpiggen'],
  ['lomnicky', 'Łomnický štít'],
  ['agri dagi', 'Ağrı Dağı'],
  ['haleakala', 'Haleʻakalā'],
  ['ολυμπος', 'ΌΛΥΜΠΟΣ'],
  ['эльбрус', 'Гора Эльбрус'],
  ['富士', '富士山'],
  ['한라', '한라산'],
])('%j finds %j', (typed, name) => expect(rank(typed, name)).not.toBeNull());

test('the whole name beats a word, a word’s start and the middle of one', () => {
  expect(
    ['Horn', 'Grosses Horn', 'Hornspitze', 'Matterhorn', 'Eiger'].map((name) => rank('horn', name)),
  ).toEqual([0, 1, 2, 3, null]);
});

test('a match never spans two names, and punctuation alone is no query', () => {
  expect(matchRank(nameKeys(['Alpha', 'Beta']), nameQuery('habe'))).toBeNull();
  expect(nameQuery(' %_| ')).toBeNull();
});

test.each(['🏔', 'e\u0301', '👩‍👩‍👧', '🇦🇩', '👍🏽'])(
  'a long name is cut between %s, never through one',
  (character) => {
    const cut = cutName(`x${character.repeat(200)}`);
    expect([...cut].length).toBeLessThanOrEqual(120);
    expect([...cut].length).toBeGreaterThan(114);
    expect(cut.replaceAll(character, '')).toBe('x');
  },
);
