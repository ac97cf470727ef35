// With fewer, nearly every name is one letter away.
const FEWEST_LETTERS = 4;

export const mayHaveTypo = (words: string[]): boolean =>
  words.some((word) => word.length >= FEWEST_LETTERS);

/** What a text was meant to be, had it one wrong, missing or extra letter. "?" is any letter. */
export function correctionsOf(text: string): string[] {
  const letters = Array.from(text);
  const corrections = letters.flatMap((letter, i) => {
    // "GR 12" is no slip for "GR 11".
    if (/\d/.test(letter)) return [];
    const [before, after] = [letters.slice(0, i).join(''), letters.slice(i + 1).join('')];
    const missing = i > 0 ? [`${before}?${letter}${after}`] : [];
    return /[ |]/.test(letter) ? missing : [...missing, `${before}?${after}`, before + after];
  });
  return [...new Set([text, ...corrections])];
}

/** One slip leaves one of the two halves whole, which is far quicker to look for. */
export function halvesOf(text: string): string[] {
  const letters = Array.from(text);
  return [letters.splice(0, letters.length >> 1).join(''), letters.join('')];
}
