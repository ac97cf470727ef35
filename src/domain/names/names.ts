export const MAX_NAME_LENGTH = 120;

// A single plain space does not match, so a tidy name is not copied.
const BLANKS = /[\s\u0000-\u001f\u007f]{2,}|[^\S ]|[\u0000-\u001f\u007f]/g;
// Marks, joiners and emoji modifiers belong to the character before them.
const TRAILING = /^[\p{M}\u200d\u{1f3fb}-\u{1f3ff}]/u;
const FLAG_HALF = /^[\u{1f1e6}-\u{1f1ff}]/u;

export const tidyName = (name: string): string => name.replace(BLANKS, ' ').trim();

/** Cuts a name to the limit without splitting a character. */
export function cutName(name: string): string {
  if (name.length <= MAX_NAME_LENGTH) return name;
  const parts = Array.from(name.slice(0, 4 * MAX_NAME_LENGTH));
  if (parts.length <= MAX_NAME_LENGTH) return name;
  let end = MAX_NAME_LENGTH;
  while (end > 1 && (TRAILING.test(parts[end]!) || parts[end - 1] === '\u200d')) end--;
  if (parts.slice(0, end).filter((part) => FLAG_HALF.test(part)).length % 2 === 1) end--;
  return parts.slice(0, end).join('').trimEnd();
}

// Letters that Unicode does not take apart, as a plain keyboard spells them.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ħ: 'h',
  ŧ: 't',
  ŋ: 'n',
  ı: 'i',
  ə: 'e',
  ς: 'σ',
};
const WHOLE_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const ALREADY_PLAIN = /^[a-z0-9]+(?: [a-z0-9]+)*$/;

/** Lower-case words without accents or punctuation, in any script. */
export function foldName(name: string): string {
  const lower = name.toLowerCase();
  if (ALREADY_PLAIN.test(lower)) return lower;
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(WHOLE_LETTERS, (letter) => PLAIN_LETTERS[letter]!)
    .replace(/[\p{M}\u02b0-\u02ff]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
