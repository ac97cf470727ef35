import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';
import { StyledText } from './StyledText';

interface EmptyMessageProps {
  title: string;
  detail?: string;
  children?: ReactNode;
}

/** Stands where there is nothing to show, and says what to do next. */
export function EmptyMessage({ title, detail, children }: EmptyMessageProps): ReactNode {
  const { contour, edge } = usePalette();
  return (
    <View className="items-center gap-3 px-6 py-10">
      <View aria-hidden>
        <Svg width={168} height={64}>
          <Path d="M30 64L74 22L90 36L116 8L168 64Z" fill={contour} opacity={0.45} />
          <Path d="M0 64L46 18L62 36L76 28L122 64Z" fill={edge} opacity={0.7} />
        </Svg>
      </View>
      <StyledText as="heading" className="text-center">
        {title}
      </StyledText>
      {detail && (
        <StyledText tone="muted" className="text-center">
          {detail}
        </StyledText>
      )}
      {children}
    </View>
  );
}
