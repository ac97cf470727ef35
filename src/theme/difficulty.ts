import type { Scheme } from './tokens';

const scale = (unknown: string, T1: string, T2: string, T3: string, alpine: string) => ({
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
export const difficultyColours: Record<Scheme, ReturnType<typeof scale>> = {
  light: scale('#5F6672', '#1E7A3C', '#A85A00', '#CF2A1E', '#8E1A9A'),
  dark: scale('#AEB6C2', '#5BD47F', '#FFB84D', '#FF6B61', '#F58AE6'),
};
