import type { ComponentProps, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

export type Movement = ComponentProps<typeof Animated.View>['style'];

interface MotionProps {
  animation: Movement;
  style?: ViewStyle;
  children?: ReactNode;
}

/** Animates off the JavaScript thread, and stands still for those who asked for less motion. */
export const Motion = ({ animation, style, children }: MotionProps): ReactNode => (
  <Animated.View style={[style, !useReducedMotion() && animation]}>{children}</Animated.View>
);
