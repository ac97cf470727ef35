import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyledText } from '../ui/StyledText';
import { Credits } from './Credits';
import { CORNER_CREDITS, type TerrainMapProps } from './types';

/** Stands in the map's place. It still follows the camera, so searching and the lists work. */
export function NoMap({
  reason,
  opening,
  move,
  credits = CORNER_CREDITS,
  onCameraRest,
}: TerrainMapProps & { reason: string }): ReactNode {
  const camera = useRef(opening);
  useEffect(() => {
    if (move) onCameraRest?.((camera.current = { ...camera.current, ...move }));
  }, [move, onCameraRest]);
  return (
    <View className="flex-1 items-center justify-center gap-1 bg-quiet px-8">
      <StyledText as="strong">The map cannot be drawn</StyledText>
      <StyledText as="small" className="text-center">
        {reason}
      </StyledText>
      <Credits top={credits.safeTop + credits.offset} />
    </View>
  );
}
