import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from './Button';
import { StyledText } from './StyledText';

interface ListRowProps {
  title: string;
  /** Read aloud after the title. */
  spoken: (string | false)[];
  mark?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function ListRow({ title, spoken, mark, children, ...press }: ListRowProps): ReactNode {
  return (
    <Touchable
      name={[title, ...spoken].filter(Boolean).join(', ')}
      className="flex-row items-center gap-3 rounded-card bg-card px-3 py-2"
      {...press}
    >
      {mark}
      <View className="flex-1">
        <StyledText as="strong">{title}</StyledText>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          {children}
        </View>
      </View>
    </Touchable>
  );
}
