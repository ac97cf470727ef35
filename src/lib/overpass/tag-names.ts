import { cutName, tidyName } from '@/domain/names/names';

export type Tags = Record<string, unknown>;

const NAME_KEY =
  /^(?:(?:alt|old|official|loc|nat|int|reg|short)_)?name(?::[a-z]{2,3}(?:[-_][\w-]+)?)?$/;
const MAX_OTHER_NAMES = 300;

// OpenStreetMap's own limit.
const MAX_TAG_LENGTH = 255;

/** Some tools save a number as one. Anything else is no value. */
export const tagText = (value: unknown): string =>
  typeof value === 'string'
    ? value.slice(0, MAX_TAG_LENGTH)
    : typeof value === 'number'
      ? String(value)
      : '';

export const cleanName = (value: unknown): string =>
  typeof value === 'string' ? cutName(tidyName(value)) : '';

export interface Names {
  /** The one to show: `name`, else the English one, else any `name:*`. */
  name: string | null;
  otherNames: string[];
}

export function readNames(tags: Tags): Names {
  let name = cleanName(tags.name) || cleanName(tags['name:en']);
  const others: string[] = [];
  for (const key in tags) {
    const value = tags[key];
    if (value === name || !key.includes('name') || key === 'name') continue;
    if (typeof value !== 'string' || !NAME_KEY.test(key)) continue;
    if (!name && key.startsWith('name:')) {
      name = cleanName(value);
      if (others.includes(name)) others.splice(others.indexOf(name), 1);
    }
    for (const part of value.split(';', MAX_OTHER_NAMES - others.length)) {
      const other = cleanName(part);
      if (other && other !== name && !others.includes(other)) others.push(other);
    }
  }
  return { name: name || null, otherNames: others };
}
