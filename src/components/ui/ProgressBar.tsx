import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { Motion, type Movement } from './Motion';

const SWEEPING: Movement = {
  animationName: {
    from: { transform: [{ translateX: '-200%' }] },
    to: { transform: [{ translateX: '200%' }] },
  },
  animationDuration: 1300,
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

interface ProgressBarProps {
  /** What is under way, for a screen reader. */
  name: string;
  /** From 0 to 1. Without it the bar sweeps. */
  share?: number | null;
}

export function ProgressBar({ name, share = null }: ProgressBarProps): ReactNode {
  const percent = share === null ? undefined : Math.floor(100 * Math.min(1, share));
  const bar = <View className="h-1 rounded-full bg-action" />;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={name}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="self-stretch overflow-hidden rounded-full"
      style={{ backgroundColor: `${usePalette().edge}4D` }}
    >
      {percent === undefined ? (
        <Motion animation={SWEEPING} style={{ width: '33%', alignSelf: 'center' }}>
          {bar}
        </Motion>
      ) : (
        <View style={{ width: `${percent}%` }}>{bar}</View>
      )}
    </View>
  );
}
