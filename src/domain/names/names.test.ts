import { isMatch, nameKeys, nameQuery } from './name-search';
import { cutName } from './names';

const finds = (typed, ...names) => isMatch(nameKeys(names), nameQuery(typed));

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
  ['pic comapedrosa', 'Pic de Comapedrosa'],
  ['pic comapedrosa', 'Alt de Comapedrosa'],
  ['comapedrosa, pic de', 'Pic de Coma Pedrosa'],
  ['pic de la serrera', 'Serrera'],
  ['mt algonquin', 'Algonquin Peak'],
  ['cerro aconcagua', 'Aconcagua'],
  ['zinne grosse', 'Große Zinne'],
  ['gr11', 'GR 11'],
  ['pic de', 'Pic de Ransol'],
])('%j finds %j', (typed, name) => expect(finds(typed, name)).toBe(true));

test.each([
  ['pic negre', 'Pic Blanc'],
  ['kleine zinne', 'Große Zinne'],
  ['mount', 'Algonquin Peak'],
  ['pic de', 'Roc de Castell'],
])('%j does not find %j', (typed, name) => expect(finds(typed, name)).toBe(false));

test('a word never spans two names, and punctuation alone is no query', () => {
  expect(finds('habe', 'Alpha', 'Beta')).toBe(false);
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
