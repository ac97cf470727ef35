import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyledText } from './StyledText';

/** Labelled figures, two to a line where they fit. */
export function Readings({
  of,
}: {
  of: [label: string, figure: string, note?: string][];
}): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-y-3">
      {of.map(([label, figure, note]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${figure}${note ? `, ${note}` : ''}`}
          className="min-w-[50%] max-w-full pr-3"
        >
          <StyledText as="small" tone="muted">
            {label}
          </StyledText>
          <StyledText as="bigFigure">{figure}</StyledText>
          {note && <StyledText as="small">{note}</StyledText>}
        </View>
      ))}
    </View>
  );
}
