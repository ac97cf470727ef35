import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

const STYLES = {
  title: 'font-strong text-2xl',
  heading: 'font-strong text-lg',
  strong: 'font-strong text-base',
  label: 'font-strong text-sm',
  body: 'font-words text-base',
  small: 'font-words text-sm',
  caption: 'font-words text-xs',
  credit: 'font-words text-[11px]',
  bigFigure: 'font-figures text-xl',
  figure: 'font-figures text-base',
  smallFigure: 'font-figures text-sm',
  tableFigure: 'font-figures text-[0.8125rem] leading-[1.25rem]',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  action: 'text-action',
  onAction: 'text-onAction',
  accent: 'text-accent',
  danger: 'text-danger',
  ground: 'text-ground',
};

export type Tone = keyof typeof TONES;

interface StyledTextProps extends TextProps {
  as?: keyof typeof STYLES;
  tone?: Tone;
}

export function StyledText({
  as = 'body',
  tone = 'ink',
  className = '',
  ...rest
}: StyledTextProps): ReactNode {
  const role = as === 'title' || as === 'heading' ? 'heading' : undefined;
  return (
    <Text
      role={role}
      className={`web:min-w-0 web:max-w-full ${STYLES[as]} ${TONES[tone]} ${className}`}
      {...rest}
    />
  );
}
