import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Backdrop, Contours } from './art/Scenery';
import { Touchable } from './Button';
import { useDepth } from './depth';
import { StyledText } from './StyledText';

interface ListRowProps {
  title: string;
  /** Read aloud after the title. */
  spoken: (string | false)[];
  mark?: ReactNode;
  /** With a seed the row carries contour lines in its corner. */
  seed?: string;
  /** A last line in small print, as wide as the row. */
  note?: ReactNode;
  titleLines?: number;
  disabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function ListRow({
  title,
  spoken,
  mark,
  seed,
  note,
  titleLines,
  children,
  ...press
}: ListRowProps): ReactNode {
  return (
    <Touchable
      name={[title, ...spoken].filter(Boolean).join(', ')}
      className="justify-center rounded-card bg-card px-2.5 py-1.5"
      style={useDepth('row')}
      {...press}
    >
      {seed !== undefined && (
        <Backdrop>
          <Contours seed={seed} rings={5} />
        </Backdrop>
      )}
      <View className="flex-row items-center gap-2.5">
        {mark}
        <View className="flex-1">
          <StyledText as="strong" className="leading-tight" numberOfLines={titleLines}>
            {title}
          </StyledText>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            {children}
          </View>
        </View>
      </View>
      {note && (
        <StyledText as="caption" tone="muted">
          {note}
        </StyledText>
      )}
    </Touchable>
  );
}
