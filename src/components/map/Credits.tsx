import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { StyledText } from '../ui/StyledText';

export const OSM_COPYRIGHT = 'https://www.openstreetmap.org/copyright';
export const CREDITS_HEIGHT = 28;
export const CREDITS_MARGIN = 4;

export function Credits({ covered = 0, also }: { covered?: number; also?: string }): ReactNode {
  return (
    <Pressable
      role="link"
      hitSlop={{ left: 12, right: 12, top: 4, bottom: 4 }}
      onPress={() => openURL(OSM_COPYRIGHT)}
      style={{ bottom: covered + CREDITS_MARGIN }}
      className="absolute right-2 max-w-[96%] rounded bg-card px-1.5 active:opacity-60"
    >
      <StyledText as="credit" tone="muted" maxFontSizeMultiplier={1.1}>
        © OpenStreetMap contributors{also ? ` · ${also}` : ''}
      </StyledText>
    </Pressable>
  );
}
