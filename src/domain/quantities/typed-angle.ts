export interface Angle {
  hasMinus: boolean;
  /** The hemisphere's letter in lower case, or '' without one. */
  side: string;
  degrees: number;
  minutes: number;
  seconds: number;
}

const NUMBER = '(\\d{1,3}(?:\\.\\d*)?|\\.\\d+)';
const SIDE = '([nsewo]?)';
const ANGLE = new RegExp(
  `^${SIDE} ?([-+]?) ?${NUMBER}(?:(?: ?[°:-] ?| )${NUMBER}(?:(?: ?[':-] ?| )${NUMBER}(?: ?")?|(?: ?')?)|(?: ?°)?) ?${SIDE}$`,
);

/** Respells what guidebooks and GPS units print as `46°33'31.5" n`. */
const respell = (tidy: string): string =>
  tidy
    .replace(/^(?:lat(?:itude)?|lon(?:g|gitude)?|lng)\b[ .:=]*/, '')
    .replace(/ ?[.,;]$/, '')
    .replace(/north|south|east|west/, (word) => word[0]!)
    .replace(/ ?[.,] ?/g, '.')
    .replace(
      /(\d) ?d ?([\d.]+) ?m ?(?:([\d.]+)s)?/,
      (_, last: string, minutes: string, seconds = '') => `${last}°${minutes}'${seconds}`,
    )
    // An o at the end is left alone: it may be a hemisphere.
    .replace(/(\d) ?(?:deg(?:rees?)?|[do](?= ?[\dnsew]))/, '$1°')
    .replace("''", '"')
    // Charts put the mark before the decimals.
    .replace(/(\d)[°'"](\.\d+)/, '$1$2');

/** Degrees, with minutes and seconds or without, from tidy text. Null where it is not clearly that. */
export function readAngle(tidy: string): Angle | null {
  const text = respell(tidy);
  const [, before = '', sign, degrees, minutes, seconds, after = ''] = ANGLE.exec(text) ?? [];
  const parts = [degrees, minutes, seconds].filter((part) => part !== undefined);
  const hasEarlyFraction = parts.slice(0, -1).some((part) => part.includes('.'));
  // "46 33" may have lost its decimal mark.
  const isBare = /^[-+]?\d+[ -]\d+$/.test(text);
  // In "32d39m00s" the s may be seconds or south.
  const isSideUnclear = before ? after !== '' : !sign && /m ?[\d.,]+s$/.test(tidy);
  if (parts.length === 0 || hasEarlyFraction || isBare || isSideUnclear) return null;
  return {
    hasMinus: sign === '-',
    side: before || after,
    degrees: Number(degrees),
    minutes: Number(minutes ?? 0),
    seconds: Number(seconds ?? 0),
  };
}
