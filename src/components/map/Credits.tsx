import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyledText } from '../ui/StyledText';

export const OSM_COPYRIGHT = 'https://www.openstreetmap.org/copyright';
export const CREDITS_HEIGHT = 28;
export const CREDITS_MARGIN = 4;

interface CreditsProps {
  covered?: number;
  also?: string;
  /** Room to leave for a logo. */
  left?: number;
  /** What shares the strip at the map's foot. The credits take a second line to make room. */
  children?: ReactNode;
}

export function Credits({ covered = 0, also, left = 16, children }: CreditsProps): ReactNode {
  return (
    <View
      pointerEvents="box-none"
      className="absolute right-2 flex-row items-end justify-end gap-1"
      style={{ left, bottom: covered + CREDITS_MARGIN }}
    >
      {children}
      <Pressable
        role="link"
        hitSlop={{ left: 12, right: 12, top: 4, bottom: 4 }}
        onPress={() => openURL(OSM_COPYRIGHT)}
        className="shrink rounded bg-card px-1.5 active:opacity-60"
      >
        <StyledText as="credit" tone="muted" maxFontSizeMultiplier={1} className="leading-[12px]">
          © OpenStreetMap contributors{also ? ` · ${also}` : ''}
        </StyledText>
      </Pressable>
    </View>
  );
}
