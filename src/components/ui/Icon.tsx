import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactNode } from 'react';
import { usePalette } from '@/hooks/use-palette';
import type { ColourRole } from '@/theme/tokens';

export type IconName = ComponentProps<typeof Feather>['name'];

interface IconProps {
  name: IconName;
  tone?: ColourRole;
  size?: number;
}

export function Icon({ name, tone = 'ink', size = 20 }: IconProps): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
