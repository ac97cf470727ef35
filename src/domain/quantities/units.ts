export type Units = 'metric' | 'imperial';

export interface LengthUnit {
  symbol: string;
  perMetre: number;
  spelling: RegExp;
}

export const METRE: LengthUnit = {
  symbol: 'm',
  perMetre: 1,
  spelling: /^(?:m|м|米|mts?|hm|met(?:er|re|ro)s?|metri|mètres?)$/,
};
const FOOT: LengthUnit = { symbol: 'ft', perMetre: 3.28084, spelling: /^(?:ft|feet|foot|')$/ };
const KILOMETRE: LengthUnit = {
  symbol: 'km',
  perMetre: 0.001,
  spelling: /^(?:kms?|kilomet(?:er|re)s?)$/,
};
const MILE: LengthUnit = { symbol: 'mi', perMetre: 0.621371e-3, spelling: /^(?:mi|miles?)$/ };

export const heightUnit: Record<Units, LengthUnit> = { metric: METRE, imperial: FOOT };
export const distanceUnit: Record<Units, LengthUnit> = { metric: KILOMETRE, imperial: MILE };

export const isShortUnit = (unit: LengthUnit): boolean => unit === METRE || unit === FOOT;

/** Splits tidy text such as "1 100 ft" into its number and its unit, if it ends in one. */
export function splitUnit(text: string): { number: string; unit: LengthUnit | undefined } {
  const [, number = text, suffix = ''] = /^(.*\d) ?(\D+?)\.?$/.exec(text) ?? [];
  const unit = [METRE, FOOT, KILOMETRE, MILE].find(({ spelling }) => spelling.test(suffix));
  return { number: unit ? number : text, unit };
}
