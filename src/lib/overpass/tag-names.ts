import { cutName, tidyName } from '@/domain/names/names';

export type Tags = Record<string, unknown>;

const NAME_KEY =
  /^(?:(?:alt|old|official|loc|nat|int|reg|short)_)?name(?::[a-z]{2,3}(?:[-_][\w-]+)?)?$/;
const MAX_OTHER_NAMES = 300;

export const cleanName = (value: unknown): string =>
  typeof value === 'string' ? cutName(tidyName(value)) : '';

/** The name to show: `name`, else the English one, else any `name:*`. */
export function shownName(tags: Tags): string | null {
  const name = cleanName(tags.name) || cleanName(tags['name:en']);
  if (name) return name;
  for (const key in tags) {
    const translated = key.startsWith('name:') && NAME_KEY.test(key) && cleanName(tags[key]);
    if (translated) return translated;
  }
  return null;
}

export function otherNames(tags: Tags, shown: string | null): string[] {
  const names: string[] = [];
  for (const key in tags) {
    if (key === 'name' || !key.includes('name')) continue;
    const value = tags[key];
    if (typeof value !== 'string' || !NAME_KEY.test(key)) continue;
    for (const part of value.split(';', MAX_OTHER_NAMES - names.length)) {
      const name = cleanName(part);
      if (name && name !== shown && !names.includes(name)) names.push(name);
    }
  }
  return names;
}
