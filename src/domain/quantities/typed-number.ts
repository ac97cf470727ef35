export type Reading =
  | { kind: 'number'; value: number }
  | { kind: 'ambiguous'; readings: [number, number] }
  | { kind: 'unreadable' };

const UNREADABLE: Reading = { kind: 'unreadable' };
const ONE_MARK = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([1-9]\d{0,2}([ ',.])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

const FRACTIONS: Record<string, string> = { '¼': '.25', '½': '.5', '¾': '.75' };

/** Lower case, with single plain spaces, and one kind each of minus sign, quote and degree sign. */
export const tidyTyping = (text: string): string =>
  text
    .replace(/[″“”„]/g, '"')
    .replace(/[‘’‚′´`ʼ]/g, "'")
    .replace(/[º˚]/g, '°')
    .replace(/ 1\/2\b/, '½')
    .replace(/ ?([¼½¾])/, (_, fraction: string) => FRACTIONS[fraction]!)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[−–]/g, '-')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/\s+/g, ' ')
    .trim();

/**
 * Reads a number from tidy text. In "1,100" the comma groups thousands if that gives at most
 * `thousandsUpTo`, and is a decimal mark otherwise. A dot in that place could be either.
 */
export function readNumber(text: string, thousandsUpTo: number): Reading {
  const sign = text.startsWith('-') ? -1 : 1;
  const digits = text.replace(/^[-+] ?/, '').replace(/ ?([.,]) ?/g, '$1');
  const found = (value: number): Reading => ({ kind: 'number', value: sign * value + 0 });
  const decimal = Number(digits.replace(',', '.'));
  const oneMark = ONE_MARK.exec(digits);
  if (oneMark) {
    const thousands = Number(oneMark[1]! + oneMark[3]!);
    if (thousands > thousandsUpTo) return found(decimal);
    if (oneMark[2] === ',') return found(thousands);
    return { kind: 'ambiguous', readings: [sign * thousands, sign * decimal] };
  }
  if (DECIMAL.test(digits)) return found(decimal);
  const grouped = GROUPED.exec(digits);
  if (!grouped) return UNREADABLE;
  return found(Number(`${grouped[1]!.replace(/\D/g, '')}.${grouped[3] ?? 0}`));
}
