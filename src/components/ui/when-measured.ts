import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '@/domain/map/camera';

/** An `onLayout` handler. In a browser a covered screen measures 0, which is left out. */
export const whenMeasured =
  (take: (size: Size) => void) =>
  ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.height > 0) take({ width: layout.width, height: layout.height });
  };
