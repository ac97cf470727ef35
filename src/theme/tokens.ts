const light = {
  ground: '#EDE5D8',
  card: '#F7F2E8',
  quiet: '#E0D9CE',
  ink: '#3D3428',
  muted: '#62594B',
  action: '#03674B',
  onAction: '#FFFFFF',
  accent: '#86501A',
  danger: '#A72F22',
  edge: '#857B6B',
  contour: '#B6AB9B',
  star: '#B06A10',
  peak: '#6B655C',
  position: '#1C62B9',
};

export type Palette = typeof light;
export type ColourRole = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  ground: '#1A1816',
  card: '#25221E',
  quiet: '#2D2A26',
  ink: '#F5F0E6',
  muted: '#B8AFA3',
  action: '#2FBF66',
  onAction: '#0F1F17',
  accent: '#F59E0B',
  danger: '#F87171',
  edge: '#82796C',
  contour: '#C4B8A8',
  star: '#F59E0B',
  peak: '#B3ADA3',
  position: '#60A5FA',
};

export const palettes: Record<Scheme, Palette> = { light, dark };

export const fonts = {
  words: 'Fraunces_400Regular',
  strong: 'Fraunces_600SemiBold',
  figures: 'IBMPlexMono_500Medium',
} as const;
