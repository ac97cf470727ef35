import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Peak } from '@/domain/peaks/peaks';
import { Portrait } from '../ui/art/Portrait';
import { StyledText } from '../ui/StyledText';
import { Star } from './Star';

/** A row's picture of its peak: a medal with the count once climbed, and starred if a favourite. */
export function PeakBadge({ peak }: { peak: Peak }): ReactNode {
  const isClimbed = peak.ascentCount > 0;
  return (
    <View aria-hidden className="items-center">
      <Portrait seed={peak.key} size={36} isMedal={isClimbed} />
      {isClimbed && (
        <View className="absolute -bottom-1 rounded-full border border-card bg-action px-1.5">
          <StyledText
            as="credit"
            tone="onAction"
            allowFontScaling={false}
            numberOfLines={1}
            className="leading-[14px]"
          >
            {`×${peak.ascentCount}`}
          </StyledText>
        </View>
      )}
      {peak.isFavourite && (
        <View className="absolute -right-1.5 -top-1">
          <Star size={20} isOn />
        </View>
      )}
    </View>
  );
}
