import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Portrait } from './art/Portrait';
import { StyledText } from './StyledText';

interface EmptyMessageProps {
  title: string;
  detail?: string;
  children?: ReactNode;
}

/** Stands where there is nothing to show, and says what to do next. */
export function EmptyMessage({ title, detail, children }: EmptyMessageProps): ReactNode {
  return (
    <View className="items-center gap-3 px-6 py-10">
      <Portrait seed={title} size={88} />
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
