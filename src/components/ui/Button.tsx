import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useDepth } from './depth';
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
  primary: { box: 'bg-action px-4', tone: 'onAction', depth: 'filledButton' },
  outline: { box: 'border border-edge bg-card px-4', tone: 'ink', depth: 'button' },
  danger: { box: 'border border-danger bg-card px-4', tone: 'danger', depth: 'button' },
  plain: { box: 'px-2', tone: 'action', depth: 'flat' },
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
  const { box, tone, depth } = KINDS[kind];
  return (
    <Touchable
      name={label}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-button py-2 active:top-[1px] ${box} ${className}`}
      style={useDepth(rest.disabled ? 'flat' : depth)}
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
