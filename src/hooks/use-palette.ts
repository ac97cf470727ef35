import { useColorScheme } from 'react-native';
import { palettes, type Palette, type Scheme } from '@/theme/tokens';

export const useScheme = (): Scheme => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const usePalette = (): Palette => palettes[useScheme()];
