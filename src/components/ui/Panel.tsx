import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Backdrop, Contours, Skyline } from './art/Scenery';
import { useDepth } from './depth';

/** A card. With a seed it leads its screen: contour lines in its corner, a skyline at its foot. */
export function Panel({
  seed,
  className = '',
  children,
  ...rest
}: Omit<ViewProps, 'style'> & { seed?: string }): ReactNode {
  return (
    <View
      className={`gap-3 rounded-card bg-card p-4 ${seed === undefined ? '' : 'pb-12'} ${className}`}
      style={useDepth('card')}
      {...rest}
    >
      {seed !== undefined && (
        <Backdrop>
          <Contours seed={seed} rings={8} />
          <View className="absolute inset-x-0 bottom-0 h-11">
            <Skyline seed={seed} />
          </View>
        </Backdrop>
      )}
      {children}
    </View>
  );
}
