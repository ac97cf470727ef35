import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyledText } from '../ui/StyledText';
import { Credits } from './Credits';

/** Stands in the map's place. Searching and the lists work without it. */
export function NoMap({ reason, covered }: { reason: string; covered?: number }): ReactNode {
  return (
    <View className="flex-1 items-center justify-center gap-1 bg-quiet px-8">
      <StyledText as="strong">The map cannot be drawn</StyledText>
      <StyledText as="small" className="text-center">
        {reason}
      </StyledText>
      <Credits covered={covered} />
    </View>
  );
}
