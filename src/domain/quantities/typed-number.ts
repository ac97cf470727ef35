const ONE_MARK = /^[1-9]\d{0,2}[.,]\d{3}$/;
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
 * The numbers that tidy text could mean. In "1,100" the comma groups thousands if that gives at most
 * `thousandsUpTo`, and is a decimal mark otherwise. A dot in that place gives both, the decimal first.
 */
export function readingsOf(text: string, thousandsUpTo: number): number[] {
  const signed = (value: number): number => (text.startsWith('-') ? 0 - value : value);
  const digits = text.replace(/^[-+] ?/, '').replace(/ ?([.,]) ?/g, '$1');
  const decimal = Number(digits.replace(',', '.'));
  const thousands = Number(digits.replace(/[.,]/, ''));
  if (ONE_MARK.test(digits) && thousands <= thousandsUpTo)
    return (digits.includes(',') ? [thousands] : [decimal, thousands]).map(signed);
  if (DECIMAL.test(digits)) return [signed(decimal)];
  const grouped = GROUPED.exec(digits);
  return grouped ? [signed(Number(`${grouped[1]!.replace(/\D/g, '')}.${grouped[3] ?? 0}`))] : [];
}
