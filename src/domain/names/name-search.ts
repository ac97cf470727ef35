import { foldName } from './names';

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
    if (lower !== folded) spellings.add(foldName(spellUmlauts(lower.normalize())));
  }
  spellings.delete('');
  const words = `| ${[...spellings].join(' | ')} |`;
  return { words, letters: words.replaceAll(' ', '') };
}

export interface NameQuery {
  letters: string;
  /** What a match may hold, best first: the whole name, whole words, a word's start. */
  tiers: [key: keyof NameKeys, text: string][];
}

/** Null when the text has no letter or digit to look for. */
export function nameQuery(text: string): NameQuery | null {
  const words = foldName(text);
  const letters = words.replaceAll(' ', '');
  if (letters === '') return null;
  return {
    letters,
    tiers: [
      ['letters', `|${letters}|`],
      ['words', ` ${words} `],
      ['words', ` ${words}`],
    ],
  };
}

/** 0 is the best match; null is none. */
export function matchRank(keys: NameKeys, { letters, tiers }: NameQuery): number | null {
  if (!keys.letters.includes(letters)) return null;
  const tier = tiers.findIndex(([key, text]) => keys[key].includes(text));
  return tier < 0 ? tiers.length : tier;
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
  if (query) return things.filter((thing) => matchRank(keysOf(thing), query) !== null);
  return things.filter((thing) => thing.name.includes(text.trim()));
}

export const sharesName = (letters: string, other: NameKeys): boolean =>
  other.letters.split('|').some((name) => name !== '' && letters.includes(`|${name}|`));
