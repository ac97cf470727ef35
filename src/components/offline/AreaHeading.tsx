import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SavedArea } from '@/domain/offline/saved-area';
import { formatSides, titleOfArea } from '@/domain/offline/words';
import { useUnits } from '@/hooks/use-units';
import { StyledText } from '../ui/StyledText';

interface AreaHeadingProps {
  area: Pick<SavedArea, 'name' | 'range'>;
  size: string | null;
  /** A button at the right. */
  children?: ReactNode;
}

export function AreaHeading({ area, size, children }: AreaHeadingProps): ReactNode {
  const sides = formatSides(area.range, useUnits());
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <StyledText as="strong">{titleOfArea(area)}</StyledText>
        <StyledText as="smallFigure" tone="muted">
          {size ? `${sides} · ${size}` : sides}
        </StyledText>
      </View>
      {children}
    </View>
  );
}
