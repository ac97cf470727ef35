import type { Config } from 'tailwindcss';
// @ts-expect-error NativeWind ships an empty declaration file for its preset.
import nativewind from 'nativewind/preset';
import { fonts, palettes } from './src/theme/tokens';

export default {
  content: ['./app/**/*.tsx', './src/components/**/*.tsx', '!**/*.test.tsx'],
  presets: [nativewind],
  // No class depends on it, but with "media" NativeWind throws in the development server's page.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((role) => [role, `var(--${role})`])),
    },
    // In points, so that large text in a browser grows the words alone, as on a phone.
    spacing: Object.fromEntries(
      Array.from({ length: 97 }, (_, half) => [half / 2, `${half * 2}px`]),
    ),
    fontFamily: Object.fromEntries(Object.entries(fonts).map(([role, name]) => [role, [name]])),
    extend: { borderRadius: { button: '10px', card: '12px' } },
  },
} satisfies Config;
