import { formatNumber } from './format';
import { distanceUnit, heightUnit, type Units } from './units';

/** The longest round distance that is no longer than `mostM`, for a scale bar. */
export function roundDistance(mostM: number, units: Units): { metres: number; words: string } {
  const isLong = mostM * distanceUnit[units].perMetre >= 1;
  const { perMetre, symbol } = (isLong ? distanceUnit : heightUnit)[units];
  const most = mostM * perMetre;
  const power = 10 ** Math.floor(Math.log10(most));
  const round = power * ([5, 3, 2].find((multiple) => multiple * power <= most) ?? 1);
  return { metres: round / perMetre, words: `${formatNumber(round, 1)} ${symbol}` };
}
