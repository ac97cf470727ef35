import type { Difficulty } from '@/domain/trails/difficulty';
import type { Scheme } from './tokens';

const scale = (
  unknown: string,
  T1: string,
  T2: string,
  T3: string,
  alpine: string,
): Record<Difficulty, string> => ({
  unknown,
  T1,
  T2,
  T3,
  T4: alpine,
  T5: alpine,
  T6: alpine,
  ferrata: alpine,
  climbing: alpine,
  glacier: alpine,
});

/** A colour means the same difficulty on a path, a walk, a badge and a profile. */
export const difficultyColours: Record<Scheme, Record<Difficulty, string>> = {
  light: scale('#575757', '#17692E', '#875200', '#B8141F', '#7E1FA2'),
  dark: scale('#C2C2C2', '#6FDC8C', '#FFCB47', '#FF9585', '#E9A0FF'),
};
