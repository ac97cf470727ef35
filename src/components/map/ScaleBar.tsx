import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { centreMetresPerPoint, type MapPlace } from '@/domain/map/camera';
import { roundDistance } from '@/domain/quantities/scale';
import { useUnits } from '@/hooks/use-units';
import { StyledText } from '../ui/StyledText';

const LONGEST = 92;

/** Tells the bar of each move of the camera, so that a pinch redraws nothing else. */
export type ShowScale = (place: MapPlace) => void;

// Rounded, so that a pan leaves it the same.
const scaleAt = (place: MapPlace): number => Number(centreMetresPerPoint(place).toPrecision(3));

export function ScaleBar({ opening, ref }: { opening: MapPlace; ref: Ref<ShowScale> }): ReactNode {
  const [metresPerPoint, setMetresPerPoint] = useState(scaleAt(opening));
  useImperativeHandle(ref, () => (place) => setMetresPerPoint(scaleAt(place)), []);
  const { metres, words } = roundDistance(LONGEST * metresPerPoint, useUnits());
  return (
    <View pointerEvents="none" className="mr-auto" style={{ width: LONGEST }}>
      <View
        accessible
        role="img"
        aria-label={`Scale: ${words}`}
        className="items-center rounded-t bg-card pb-0.5"
        style={{ width: metres / metresPerPoint }}
      >
        <View className="absolute inset-x-0 bottom-0 h-1.5 border-x-[1.5px] border-b-[1.5px] border-ink" />
        <StyledText as="credit" allowFontScaling={false}>
          {words}
        </StyledText>
      </View>
    </View>
  );
}
