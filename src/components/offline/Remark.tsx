import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui/Icon';
import { StyledText } from '../ui/StyledText';

const KINDS = {
  good: { icon: 'check-circle', tone: 'action' },
  warning: { icon: 'alert-triangle', tone: 'accent' },
  failure: { icon: 'alert-circle', tone: 'danger' },
} as const;

export function Remark(props: { kind: keyof typeof KINDS; children: string }): ReactNode {
  const { icon, tone } = KINDS[props.kind];
  return (
    <View className="flex-row gap-2" aria-live="polite">
      <View className="pt-0.5">
        <Icon name={icon} tone={tone} size={16} />
      </View>
      <StyledText as={props.kind === 'good' ? 'label' : 'small'} className="flex-1">
        {props.children}
      </StyledText>
    </View>
  );
}
