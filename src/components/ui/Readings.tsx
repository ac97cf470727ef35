import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Words } from './Words';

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
          <Words as="small" tone="muted">
            {label}
          </Words>
          <Words as="bigFigure">{figure}</Words>
          {note && <Words as="small">{note}</Words>}
        </View>
      ))}
    </View>
  );
}
