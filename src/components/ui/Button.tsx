import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { Icon, type IconName } from './Icon';
import { StyledText } from './StyledText';

type Press = Omit<PressableProps, 'children' | 'aria-label'> & { className?: string };

/** Whatever can be tapped: it has a role and a name, fits a thumb and shows the press. */
export function Touchable({
  name,
  className = '',
  ...rest
}: Press & { name: string; children: ReactNode }): ReactNode {
  const state = rest.disabled ? 'opacity-60' : 'active:opacity-60';
  return (
    <Pressable
      role="button"
      aria-label={name}
      className={`min-h-11 min-w-11 ${state} ${className}`}
      {...rest}
    />
  );
}

const KINDS = {
  primary: { box: 'bg-action px-4', tone: 'onAction' },
  outline: { box: 'border border-edge px-4', tone: 'ink' },
  danger: { box: 'border border-danger px-4', tone: 'danger' },
  plain: { box: 'px-2', tone: 'action' },
} as const;

interface ButtonProps extends Press {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
}

export function Button({
  label,
  kind = 'outline',
  icon,
  className = '',
  ...rest
}: ButtonProps): ReactNode {
  const { box, tone } = KINDS[kind];
  return (
    <Touchable
      name={label}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-button py-2 ${box} ${className}`}
      {...rest}
    >
      {icon && <Icon name={icon} tone={tone} size={16} />}
      <StyledText
        as={kind === 'plain' ? 'label' : 'strong'}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </StyledText>
    </Touchable>
  );
}

export function IconButton({
  icon,
  className = '',
  ...rest
}: Press & { name: string; icon: IconName }): ReactNode {
  return (
    <Touchable className={`items-center justify-center rounded-full ${className}`} {...rest}>
      <Icon name={icon} />
    </Touchable>
  );
}
