import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Progress } from '@/domain/trails/ways-up/profile';
import { wordsOfProgress } from '@/domain/trails/ways-up/words';
import { useUnits } from '@/hooks/use-units';
import { StyledText } from '../../ui/StyledText';

/** What is left in each direction, for someone on the way. */
export const Remaining = ({ progress }: { progress: Progress }): ReactNode => {
  const lines = wordsOfProgress(progress, useUnits());
  return lines.map(([label, figures]) => (
    <View key={label} accessible role="group" aria-label={`${label}: ${figures.join(', ')}`}>
      <StyledText as="caption" tone="muted">
        {label}
      </StyledText>
      <StyledText as="smallFigure">{figures.join(' · ')}</StyledText>
    </View>
  ));
};
