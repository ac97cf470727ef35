import type { ReactNode } from 'react';
import { Touchable } from '../../ui/Button';
import { useDepth } from '../../ui/depth';

interface RoundButtonProps {
  name: string;
  /** Read aloud after the name. */
  hint?: string;
  isOn?: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function RoundButton({ hint, isOn, ...rest }: RoundButtonProps): ReactNode {
  return (
    <Touchable
      accessibilityHint={hint}
      className={`items-center justify-center rounded-full ${isOn ? 'bg-position' : 'bg-card'}`}
      style={useDepth('floating')}
      {...rest}
    />
  );
}
