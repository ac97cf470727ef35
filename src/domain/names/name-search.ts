import type { PlaceKind } from '../places/places';
import { isGeneric } from './generic-words';
import { placeKindsNamedBy } from './kind-words';
import { cutName, foldName } from './names';

/** Every spelling of a thing's names between bars: with spaces around each word, and with none. */
export interface NameKeys {
  words: string;
  letters: string;
}

const SHORT_FORMS: Record<string, string> = {
  mount: 'mt',
  mont: 'mt',
  monte: 'mt',
  mountain: 'mtn',
  saint: 'st',
  sankt: 'st',
  sainte: 'ste',
};
const LONG_FORMS: Record<string, string> = { mt: 'mount', mtn: 'mountain', st: 'saint' };
const TWO_LETTERS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

function respeller(forms: Record<string, string>, edge: string): (text: string) => string {
  const pattern = new RegExp(`${edge}(?:${Object.keys(forms).join('|')})${edge}`, 'g');
  const lookUp = (found: string): string => forms[found]!;
  return (text) => text.replace(pattern, lookUp);
}
const shorten = respeller(SHORT_FORMS, '\\b');
const lengthen = respeller(LONG_FORMS, '\\b');
const spellUmlauts = respeller(TWO_LETTERS, '');

export function nameKeys(names: string[]): NameKeys {
  const spellings = new Set<string>();
  for (const name of names) {
    const folded = foldName(name);
    spellings.add(folded).add(shorten(folded)).add(lengthen(folded));
    const lower = name.toLowerCase();
    if (lower === folded) continue;
    const spelled = spellUmlauts(lower.normalize());
    if (spelled !== lower) spellings.add(foldName(spelled));
  }
  spellings.delete('');
  const words = `| ${[...spellings].join(' | ')} |`;
  return { words, letters: words.replaceAll(' ', '') };
}

/** Texts that one of the keys must all hold. */
export type Tier = [key: keyof NameKeys, texts: string[]];

export interface NameQuery {
  isOneWord: boolean;
  /** A match holds all of these, anywhere and in any order. */
  needed: string[];
  /** The closest kinds of match first. The rest come after them all. */
  tiers: Tier[];
  /** Fewer, since each costs far more with a typo allowed. */
  typoTiers: Tier[];
  /** Places of these kinds match too, and before any name. */
  kinds: PlaceKind[];
}

/** The words that tell a name from others. In "Pic de la" there are none, so all count. */
export function distinctiveWords(words: string[]): string[] {
  const telling = words.filter((word) => !isGeneric(word));
  return telling.length > 0 ? telling : words;
}

/** Null when the text has no letter or digit to look for. */
export function nameQuery(text: string): NameQuery | null {
  const phrase = foldName(cutName(text.trim()));
  if (phrase === '') return null;
  const typed = phrase.split(' ');
  const needed = distinctiveWords(typed);
  const wholeName = (words: string[]): Tier => ['letters', [`|${words.join('')}|`]];
  const wholeWords = (words: string[]): Tier => ['words', words.map((word) => ` ${word} `)];
  const wordStarts = (words: string[]): Tier => ['words', words.map((word) => ` ${word}`)];
  const tiers = [wholeName(typed), wholeWords([phrase]), wordStarts([phrase])];
  if (typed.length > 1)
    tiers.push(wholeWords(typed), wordStarts(typed), ['letters', [typed.join('')]]);
  if (needed.length < typed.length)
    tiers.push(wholeName(needed), wholeWords(needed), wordStarts(needed));
  const typoTiers = [wholeName(typed), wholeWords([phrase]), wholeWords(needed)];
  return {
    needed,
    tiers,
    typoTiers,
    isOneWord: typed.length === 1,
    kinds: placeKindsNamedBy(phrase),
  };
}

export const isMatch = ({ letters }: NameKeys, { needed }: NameQuery): boolean =>
  needed.every((word) => letters.includes(word));

/** The other name that a match was found by, or null if the shown name says as much. */
export function otherNameMatched(
  shown: string | null,
  others: string[],
  query: NameQuery,
): string | null {
  if (others.length === 0) return null;
  const wordsHeld = (name: string): number => {
    const { letters } = nameKeys([name]);
    return query.needed.filter((word) => letters.includes(word)).length;
  };
  let best: string | null = null;
  let most = wordsHeld(shown ?? '');
  for (const name of others) {
    if (most === query.needed.length) break;
    const held = wordsHeld(name);
    if (held > most) [best, most] = [name, held];
  }
  return best;
}

const keysByThing = new WeakMap<object, NameKeys>();

/** The keys of a record's name, worked out once for as long as the record is in memory. */
export function keysOf(thing: { name: string }): NameKeys {
  let keys = keysByThing.get(thing);
  if (!keys) keysByThing.set(thing, (keys = nameKeys([thing.name])));
  return keys;
}

export function filterByName<T extends { name: string }>(things: T[], text: string): T[] {
  const query = nameQuery(text);
  if (query) return things.filter((thing) => isMatch(keysOf(thing), query));
  return things.filter((thing) => thing.name.includes(text.trim()));
}

export const sharesName = (letters: string, otherLetters: string): boolean =>
  otherLetters.split('|').some((name) => name !== '' && letters.includes(`|${name}|`));
