import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { StyledText } from '../ui/StyledText';

export const OSM_COPYRIGHT = 'https://www.openstreetmap.org/copyright';
export const CREDITS_HEIGHT = 28;

export function Credits({ top, also }: { top: number; also?: string }): ReactNode {
  return (
    <Pressable
      role="link"
      hitSlop={12}
      onPress={() => openURL(OSM_COPYRIGHT)}
      style={{ top }}
      className="absolute right-4 rounded bg-card px-1.5 py-0.5 active:opacity-60"
    >
      <StyledText as="credit" tone="muted" maxFontSizeMultiplier={1.1}>
        © OpenStreetMap contributors{also ? ` · ${also}` : ''}
      </StyledText>
    </Pressable>
  );
}
